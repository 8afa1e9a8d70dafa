/** Across the longer side of the screen. */
export const FIELD_OF_VIEW_DEG = 90;

/** The magnitudes, before exposure, at which a star fades out, outgrows a dot, and starts to glow. */
export const FAINT_LIMIT_MAG = 8;
export const ENLARGE_MAG = 4;
export const GLOW_MAG = 2.6;

/** No frame draws more, on any screen. */
export const MAX_SPRITES = 2500;

/** Stars this far off the screen are still drawn, so that none pops at the edge. */
export const EDGE_MARGIN_PT = 6;

/** How far a search goes beyond the view. More means fewer searches, but more stars to project. */
export const VIEW_SEARCH_MARGIN = { edgePt: 45, travelPc: 6, mag: 0.05 } as const;

export const EXPOSURE = {
  /** With fewer stars than this in view, the exposure rises. */
  thinSkyStars: 400,
  /** The exposure holds while the count is within this share of that, so a still sky settles. */
  tolerance: 0.1,
  maxMag: 2,
  magPerSec: 1,
  /** The exposure changes more slowly in a turn, and not at all from this turn rate up. */
  holdRadPerSec: 0.6,
} as const;

/** Points of streak for each parsec a second above the warp threshold. */
export const STREAK_PT_PER_SPEED = 6;
export const MAX_STREAK_PT = 120;
/** Within this distance of the vanishing point, streaks shorten in proportion. */
export const FULL_STREAK_RADIUS_PT = 200;

/** Scales decorative movement when Reduce Motion is on. */
export const REDUCED_MOTION_SCALE = 0.3;
