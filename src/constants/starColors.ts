export const STAR_COLORS = {
  blueWhite: [165, 190, 255],
  white: [255, 255, 255],
  paleYellow: [255, 243, 200],
  orange: [255, 190, 115],
  redOrange: [255, 130, 75],
} as const;

/** Colour against B−V: linear between the stops, and level beyond the ends. */
export const COLOR_INDEX_STOPS = [
  { ci: 0, color: STAR_COLORS.blueWhite },
  { ci: 0.3, color: STAR_COLORS.white },
  { ci: 0.6, color: STAR_COLORS.paleYellow },
  { ci: 1, color: STAR_COLORS.orange },
  { ci: 1.5, color: STAR_COLORS.redOrange },
] as const;

/** A typical B−V for each spectral class, for the stars with no measured one. */
export const SPECTRAL_CLASS_INDEX: Readonly<Record<string, number>> = {
  O: -0.3,
  B: -0.15,
  A: 0.15,
  F: 0.4,
  G: 0.65,
  K: 1.1,
  M: 1.6,
};
