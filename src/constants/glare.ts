/** The light around a star that is close. Sizes are in points on a screen of this focal length. */
export const GLARE_FOCAL_LENGTH_PT = 422;

/** A glare starts at the first magnitude, and stops growing at the second. */
export const GLARE_MAG = { start: 0, full: -22 } as const;
/** Strength runs from 0 to 1 between those, as this power, so that an ordinary pass pays too. */
export const GLARE_CURVE = 0.8;

/** A star counts as no nearer than the ship flies in this time, so a fast pass is no flash. */
export const GLARE_LEAST_SEC = 0.04;
/** With Reduce Motion a glare is this much the size. */
export const CALM_GLARE = 0.6;

/** Each part appears at a strength, and grows evenly from nothing to its full size. */
export const GLARE_ROUNDS = [
  { sprite: 'halo', from: 0, fullPt: 720, swirl: 0 },
  { sprite: 'corona', from: 0.16, fullPt: 520, swirl: 0.35 },
  { sprite: 'corona', from: 0.45, fullPt: 330, swirl: -0.5 },
  { sprite: 'glow', from: 0.2, fullPt: 300, swirl: 0 },
  { sprite: 'disc', from: 0.2, fullPt: 58, swirl: 0 },
] as const;

/** In order of appearance. The first are diagonal, so that no star looks like the boresight. */
export const GLARE_RAYS = [
  { count: 4, firstDeg: 45, from: 0, fullPt: 250 },
  { count: 4, firstDeg: 0, from: 0.35, fullPt: 150 },
] as const;

/** The stars that may glare are looked up again each time that the ship has flown this far. */
export const NEAR_SEARCH_PC = 4;
