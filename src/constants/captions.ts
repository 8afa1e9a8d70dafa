export const CAPTION = {
  /** Two seconds to read it, plus the time that a readout may take to bring it to the screen. */
  minSec: 2.2,
  /** It starts when its star is this distance and this much flying away. */
  lead: { pc: 8, sec: 1.8 },
  /** A star that would leave the view sooner than this, even at a cruise, gets only its label. */
  inViewSec: 1.2,
  cruisePcPerSec: 15,
  /** Until it has flown this far, a ship's speed says nothing of how long a star will stay in view. */
  takeOffPc: 0.5,
  /** A ship that turns more slowly than this is expected to fly straight on. */
  steadyRadPerSec: 0.1,
} as const;

/**
 * The spectral classes, hottest first. `ci` is the range of B−V that a star of the class can have.
 * Stars brighter than the absolute magnitude `brightestDwarf` must be giants. `faintest` gives the
 * faintest absolute magnitude of a subgiant, a giant and a supergiant.
 */
export const SPECTRAL_CLASSES = {
  O: { color: 'Blue', ci: [-0.4, 0.1], brightestDwarf: -6, faintest: [-2, -3, -4] },
  B: { color: 'Blue-white', ci: [-0.4, 0.1], brightestDwarf: -5, faintest: [0.5, -0.5, -3] },
  A: { color: 'White', ci: [-0.05, 0.35], brightestDwarf: -1, faintest: [2, 0.5, -3] },
  F: { color: 'Yellow-white', ci: [0.2, 0.7], brightestDwarf: 0.5, faintest: [3, 1.5, -3] },
  G: { color: 'Yellow', ci: [0.5, 1], brightestDwarf: 1.5, faintest: [4, 2, -3] },
  K: { color: 'Orange', ci: [0.75, 1.75], brightestDwarf: 2, faintest: [4.5, 2, -3] },
  M: { color: 'Red', ci: [1.4, 2.5], brightestDwarf: 2, faintest: [4.5, 2, -3] },
} as const;

/** The class that B−V alone gives: the first whose limit the star is under. */
export const CLASS_BY_COLOR_INDEX = [
  { under: -0.02, letter: 'B' },
  { under: 0.3, letter: 'A' },
  { under: 0.58, letter: 'F' },
  { under: 0.9, letter: 'G' },
  { under: 1.55, letter: 'K' },
  { under: Infinity, letter: 'M' },
] as const;

/** A B−V this far outside its class's range is not just a star on the border between two classes. */
export const CHANGED_COLOR_CI = 0.15;

/**
 * Beyond 100 pc, later catalogs often differ by over 15%, so the caption says "About".
 * A Hipparcos parallax is good to about 0.3 mas. That is a tenth of the distance at 300 pc, and a
 * fifth at 700 pc. Anything farther is only said to be over the lower bound.
 */
export const DISTANCE_PRECISION_PC = {
  exact: 100,
  twoFigures: 300,
  oneFigure: 700,
  lowerBound: 500,
} as const;
