export const SPAWN_RANGE_PC = { min: 40, max: 80 } as const;
export const SPAWN_CONE_DEG = 30;
export const COLLECT_PC = 1.5;
export const RESPAWN_PC = 300;

export const GEM = {
  /** The limit of the gem's half-height on the screen, in focal lengths. */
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
  /** In focal lengths: the breaking gem's minimum half-height, and how far its shards fly. */
  minSize: 0.1,
  spread: 0.42,
  /** A shard's flight as a share of `spread`, and its size as a share of the gem's half-height. */
  reach: { min: 0.45, max: 1 },
  shardSize: { min: 0.22, max: 0.5 },
  spinRad: { min: -7, max: 7 },
} as const;
