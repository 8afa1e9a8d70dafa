export const NEBULA_COLORS = {
  purple: [74, 34, 128],
  midnightBlue: [20, 40, 122],
  teal: [8, 88, 96],
  crimson: [116, 16, 38],
  magenta: [112, 20, 104],
} as const;

/** How long each colour lasts, including its blend into the next. */
export const NEBULA_COLOR_SEC = 7;
export const NEBULA_BLEND_SEC = 4;

export const NEBULA_MAP_TEXELS = 512;
