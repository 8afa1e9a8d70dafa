import type { Session } from '@/models/session';

/** The nth of a run of flights, an hour apart. It is as large as a typical stored one. */
export function sessionNumber(number: number, changes: Partial<Session> = {}): Session {
  const startedMs = Date.UTC(2026, 0, 1, number);
  return {
    id: `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`,
    startedAt: new Date(startedMs).toISOString(),
    endedAt: new Date(startedMs + 95_000).toISOString(),
    durationSec: 95,
    prizes: 3,
    distancePc: 1234.56,
    topSpeedPc: 41.25,
    warpSec: 12.34,
    namedStarsPassed: [
      'Procyon',
      'Rigil Kentaurus',
      'Toliman',
      'Sirius',
      'Ran',
      "Bessel's Star",
      'Keid',
      'Tabit',
      'Alzirr',
      'Citalá',
      'Aldebaran',
      'Ain',
      'Prima Hyadum',
      'Chamukuy',
      'Tianguan',
      'Elnath',
    ],
    status: 'completed',
    ...changes,
  };
}

export const manySessions = (count: number): Session[] =>
  Array.from({ length: count }, (_, number) => sessionNumber(number));

/** The fewest flights that fill this share of the history's 1.8 MB. */
export function fullHistory(share = 1): Session[] {
  const bytesEach = Buffer.byteLength(JSON.stringify(sessionNumber(0))) + 1;
  return manySessions(Math.ceil((share * 1_800_000) / bytesEach));
}
