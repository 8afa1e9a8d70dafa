import type { Session } from './session';

/** A first flight has nothing to beat, and a tie is not a new best. */
export function isNewBest(prizes: number, earlier: readonly Session[]): boolean {
  return earlier.length > 0 && earlier.every((session) => session.prizes < prizes);
}

export function starsEverPassed(sessions: readonly Session[]): ReadonlySet<string> {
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
