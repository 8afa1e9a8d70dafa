/** The contents of the star atlas. Run `npm run build:images` after a change. */

export const TINTS = 12;

/** A faint star: one size, in steps of brightness. */
export const DOT = { levels: 32, texels: 16, sizePt: 5.2 } as const;

/** The sizes of the round sprites. A bright star uses `core` and `glow`, and a glare adds the others. */
export const ROUND_TEXELS = { core: 48, glow: 96, halo: 112, corona: 126, disc: 80 } as const;

/** A transform cannot stretch a sprite, so streaks and rays come in a range of lengths. */
export const STREAK = {
  levels: 10,
  shortestPt: 3,
  lengthRatio: 1.25,
  texelsPerPt: 2,
  heightTexels: 10,
} as const;
