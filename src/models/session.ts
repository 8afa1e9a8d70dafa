import { z } from 'zod';

import { MIN_SESSION_SEC } from '@/constants/storage';

import type { FlightStats } from './flightStats';

export const sessionSchema = z.object({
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

export type Session = Readonly<z.infer<typeof sessionSchema>>;

export interface LifetimeStats {
  readonly totalSessions: number;
  readonly totalPrizes: number;
  readonly bestPrizes: number;
  readonly totalDistancePc: number;
}

/** More digits would only use up the room for history. */
const hundredths = (value: number): number => Math.round(value * 100) / 100;

export function sessionOf(
  identity: Pick<Session, 'id' | 'startedAt' | 'endedAt' | 'status'>,
  stats: FlightStats,
): Session {
  return {
    ...identity,
    durationSec: Math.floor(stats.elapsedSec),
    prizes: stats.prizes,
    distancePc: hundredths(stats.distancePc),
    topSpeedPc: hundredths(stats.topSpeedPc),
    warpSec: hundredths(stats.warpSec),
    namedStarsPassed: [...stats.namedStarsPassed],
  };
}

export function isTooShort({ durationSec, prizes }: Session): boolean {
  return durationSec < MIN_SESSION_SEC && prizes === 0;
}

export function lifetimeStats(sessions: readonly Session[]): LifetimeStats {
  return {
    totalSessions: sessions.length,
    totalPrizes: sessions.reduce((sum, { prizes }) => sum + prizes, 0),
    bestPrizes: sessions.reduce((best, { prizes }) => Math.max(best, prizes), 0),
    totalDistancePc: sessions.reduce((sum, { distancePc }) => sum + distancePc, 0),
  };
}
