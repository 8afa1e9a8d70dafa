/** The contents of the star atlas. Run `npm run build:images` after a change. */

export const TINTS = 12;

/** A faint star: one size, in steps of brightness. */
export const DOT = { levels: 32, texels: 16, sizePt: 5.2 } as const;

/** A bright star: two sprites that are scaled. */
export const CORE_TEXELS = 48;
export const GLARE_TEXELS = 96;

/** A transform cannot stretch a sprite, so streaks come in a range of lengths. */
export const STREAK = {
  levels: 8,
  shortestPt: 3,
  lengthRatio: 1.25,
  texelsPerPt: 2,
  heightTexels: 10,
} as const;
