export const SPAWN_RANGE_PC = { min: 40, max: 80 } as const;
export const SPAWN_CONE_DEG = 30;
export const COLLECT_PC = 1.5;
export const RESPAWN_PC = 300;

export const GEM = {
  /** The half-height that it nears as the ship reaches it, in focal lengths. */
  largest: 0.17,
  /** A prize that will be hit within this distance and time is drawn easing onto the ship's path. */
  easesIn: { pc: 14, sec: 4 },
  /** The time that it takes to go from the ship's path back to its true place. */
  releaseSec: 0.6,
  arrivalSec: 0.5,
  /** A label any nearer would read as its name. */
  labelGapPt: 18,
} as const;

export const BURST_PARTICLES = 16;
export const BURST_SEC = 0.8;
export const BURST = {
  /** The least half-height of the gem that breaks, and how far its shards fly, in focal lengths. */
  leastSize: 0.1,
  spread: 0.42,
  /** Each shard's share of that way, and of the gem's half-height. */
  reach: { min: 0.45, max: 1 },
  shardSize: { min: 0.22, max: 0.5 },
  spinRad: { min: -7, max: 7 },
} as const;
