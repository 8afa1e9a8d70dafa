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
