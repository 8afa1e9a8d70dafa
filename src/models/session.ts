import { z } from 'zod';

import { MIN_SESSION_SEC } from '@/constants/storage';

import type { FlightStats } from './flightStats';

const fieldsSchema = z.object({
  id: z.string().min(1),
  startedAt: z.iso.datetime({ offset: true }),
  endedAt: z.iso.datetime({ offset: true }),
  durationSec: z.int().nonnegative(),
  prizes: z.int().nonnegative(),
  distancePc: z.number().nonnegative(),
  topSpeedPc: z.number().nonnegative(),
  warpSec: z.number().nonnegative(),
  namedStarsPassed: z.array(z.string()),
  status: z.enum(['active', 'completed']),
});

export type Session = Readonly<z.infer<typeof fieldsSchema>>;

/** Keeps the end from preceding the start, and warp time within the rounded-down duration. */
function reconciled(session: Session): Session {
  const { startedAt, endedAt, warpSec, durationSec } = session;
  return {
    ...session,
    endedAt: Date.parse(endedAt) < Date.parse(startedAt) ? startedAt : endedAt,
    warpSec: Math.min(warpSec, durationSec),
  };
}

export const sessionSchema = fieldsSchema.transform(reconciled);

export interface LifetimeStats {
  readonly totalSessions: number;
  readonly totalPrizes: number;
  readonly bestPrizes: number;
  readonly totalDistancePc: number;
}

/** More digits would only waste storage. */
const hundredths = (value: number): number => Math.round(value * 100) / 100;

export function sessionOf(
  identity: Pick<Session, 'id' | 'startedAt' | 'endedAt' | 'status'>,
  stats: FlightStats,
): Session {
  const durationSec = Math.floor(stats.elapsedSec);
  // The device's clock may have been set back during the flight.
  const earliestEndMs = Date.parse(identity.startedAt) + 1000 * durationSec;
  return reconciled({
    ...identity,
    endedAt: new Date(Math.max(Date.parse(identity.endedAt), earliestEndMs)).toISOString(),
    durationSec,
    prizes: stats.prizes,
    distancePc: hundredths(stats.distancePc),
    topSpeedPc: hundredths(stats.topSpeedPc),
    warpSec: hundredths(stats.warpSec),
    namedStarsPassed: [...stats.namedStarsPassed],
  });
}

export function isTooShort({
  durationSec,
  prizes,
}: Pick<Session, 'durationSec' | 'prizes'>): boolean {
  return durationSec < MIN_SESSION_SEC && prizes === 0;
}

/** Compares two saves of one flight. Duration comes first, since the clock can be set back. */
export function isLaterSave(save: Session, other: Session | undefined): boolean {
  if (!other) return true;
  if (save.durationSec !== other.durationSec) return save.durationSec > other.durationSec;
  return Date.parse(save.endedAt) > Date.parse(other.endedAt);
}

export function lifetimeStats(sessions: readonly Session[]): LifetimeStats {
  return {
    totalSessions: sessions.length,
    totalPrizes: sessions.reduce((sum, { prizes }) => sum + prizes, 0),
    bestPrizes: sessions.reduce((best, { prizes }) => Math.max(best, prizes), 0),
    totalDistancePc: sessions.reduce((sum, { distancePc }) => sum + distancePc, 0),
  };
}
