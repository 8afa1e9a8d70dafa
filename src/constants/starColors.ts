export const STAR_COLORS = {
  blueWhite: [165, 190, 255],
  white: [255, 255, 255],
  paleYellow: [255, 243, 200],
  orange: [255, 190, 115],
  redOrange: [255, 130, 75],
} as const;
