/** To the right and a little up: on screen in both orientations, and clear of Orion and the instruments. */
export const FIRST_PRIZE = {
  offCentreDeg: { min: 11.5, max: 14 },
  bearingDeg: { min: 8, max: 22 },
  rangePc: { min: 45, max: 60 },
} as const;

export const ROUTE = {
  /** Legal positions compared for each prize. */
  candidates: 64,
  /** A candidate is judged by where the ship would be this far beyond it, flying on. */
  lookAheadPc: 80,
  /** How much farther from the Sun the route will stray to pass one more named star. */
  detourPerStarPc: 25,
  /** Under the passing distance, since a pilot turns onto the line and so flies beside it. */
  corridorPc: 4,
} as const;
