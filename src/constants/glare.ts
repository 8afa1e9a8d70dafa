/** The light around a star that is close. Sizes are in points on a screen of this focal length. */
export const GLARE_FOCAL_LENGTH_PT = 422;

/** The magnitudes at which a glare appears, and at which it stops growing. */
export const GLARE_MAG = { start: 0, full: -22 } as const;
/** The exponent of a glare's growth. Being under 1, it makes even an ordinary pass show. */
export const GLARE_CURVE = 0.8;

/** A glare stops growing when its star is this much flying time away, so a fast pass never flashes. */
export const GLARE_MIN_SEC = 0.04;
/** Scales a glare when Reduce Motion is on. */
export const REDUCED_GLARE_SCALE = 0.6;

/** Each layer appears when the glare's strength reaches `minStrength`, and grows evenly to `fullPt`. */
export const GLARE_LAYERS = [
  { sprite: 'halo', minStrength: 0, fullPt: 720, swirl: 0 },
  { sprite: 'corona', minStrength: 0.16, fullPt: 520, swirl: 0.35 },
  { sprite: 'corona', minStrength: 0.45, fullPt: 330, swirl: -0.5 },
  { sprite: 'glow', minStrength: 0.2, fullPt: 300, swirl: 0 },
  { sprite: 'disc', minStrength: 0.2, fullPt: 58, swirl: 0 },
] as const;

/** In order of appearance. The first are diagonal, so that no star looks like the boresight. */
export const GLARE_RAYS = [
  { count: 4, firstDeg: 45, minStrength: 0, fullPt: 250 },
  { count: 4, firstDeg: 0, minStrength: 0.35, fullPt: 150 },
] as const;

/** The stars that may glare are looked up again each time that the ship has flown this far. */
export const GLARE_SEARCH_PC = 4;
