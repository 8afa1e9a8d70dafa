/** Across the longer side of the screen. */
export const FIELD_OF_VIEW_DEG = 90;

/** Before exposure: stars fade out at the first, and start to swell at the second. */
export const FAINT_LIMIT_MAG = 8;
export const SWELL_MAG = 4;
export const GLOW_MAG = 2.6;

/** No frame draws more, on any screen. */
export const MAX_SPRITES = 2500;

/** Stars this far off the screen are still drawn, so that none pops at the edge. */
export const EDGE_MARGIN_PT = 6;

export const EXPOSURE = {
  /** With fewer stars than this in view, the exposure rises. */
  thinSkyStars: 400,
  /** It rests within this share of that count, so that a still sky settles. */
  tolerance: 0.1,
  maxMag: 2,
  magPerSec: 1,
  /** It slows as the ship turns, and holds from this rate up. */
  holdRadPerSec: 0.6,
} as const;

/** Points of streak for each parsec a second above the warp threshold. */
export const STREAK_PT_PER_SPEED = 6;
export const MAX_STREAK_PT = 120;
/** Nearer than this to the point that they stream from, streaks shorten in proportion. */
export const FULL_STREAK_RADIUS_PT = 200;

/** With Reduce Motion on, decoration moves this much as far. */
export const CALM_MOTION = 0.3;
