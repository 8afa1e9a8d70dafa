export const SPAWN_RANGE_PC = { min: 40, max: 80 } as const;
export const SPAWN_CONE_DEG = 30;
export const COLLECT_PC = 1.5;
export const RESPAWN_PC = 300;

export const GEM = {
  /** Its true size, which is added to a least size that keeps it plain from afar. */
  halfHeightPc: 0.7,
  leastPt: 6,
  /** In half-heights. */
  ringRadius: 1.5,
  glowRadius: 3.4,
} as const;

export const BURST_PARTICLES = 16;
export const BURST_SEC = 0.8;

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
