export const SPAWN_RANGE_PC = { min: 40, max: 80 } as const;
export const SPAWN_CONE_DEG = 30;
export const COLLECT_PC = 1.5;
export const RESPAWN_PC = 300;

export const BURST_PARTICLES = 16;
export const BURST_SEC = 0.8;

/** Up and to the right: on screen in both orientations, and clear of Orion and the instruments. */
export const FIRST_PRIZE = {
  offCentreDeg: { min: 13, max: 16 },
  bearingDeg: { min: 35, max: 65 },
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
