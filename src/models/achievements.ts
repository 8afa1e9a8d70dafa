import { MIN_RATED_SEC } from '@/constants/flight';

import type { Session } from './session';

/** A first flight has nothing to beat, and a tie is not a new best. */
function beatsAll(value: number, earlier: readonly number[]): boolean {
  return earlier.length > 0 && earlier.every((other) => other < value);
}

export function isNewBest(prizes: number, earlier: readonly Session[]): boolean {
  return beatsAll(
    prizes,
    earlier.map((session) => session.prizes),
  );
}

/** To a tenth, as it is shown. Null for a flight too short to have a fair rate. */
export function prizesPerMinute({ prizes, durationSec }: Session): number | null {
  return durationSec < MIN_RATED_SEC ? null : Math.round((600 * prizes) / durationSec) / 10;
}

export function isBestRate(rate: number, earlier: readonly Session[]): boolean {
  return beatsAll(
    rate,
    earlier.map(prizesPerMinute).filter((other) => other !== null),
  );
}

export function starsEverPassed(
  sessions: readonly Pick<Session, 'namedStarsPassed'>[],
): ReadonlySet<string> {
  const names = new Set<string>();
  for (const { namedStarsPassed } of sessions) {
    for (const name of namedStarsPassed) names.add(name);
  }
  return names;
}

export function starsFirstPassed(session: Session, earlier: readonly Session[]): string[] {
  const known = starsEverPassed(earlier);
  return session.namedStarsPassed.filter((name) => !known.has(name));
}
