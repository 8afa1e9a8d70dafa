export const COLORS = {
  background: '#05060f',
  surface: '#10131f',
  hairline: '#2a3044',
  text: '#e9edf7',
  muted: '#9aa4bd',
  gold: '#ffc94a',
  onGold: '#1a1200',
  danger: '#ff7a70',
  caution: '#ff9d4d',
  warp: '#8fd8ff',
  /** Behind instruments, so that they read on any nebula colour. */
  backing: 'rgba(3, 4, 10, 0.8)',
  /** Over the screen that a dialog or the pause overlay covers. */
  scrim: 'rgba(3, 4, 10, 0.75)',
} as const;

export const RADAR_COLORS = { far: '#ff5a4d', closer: '#ffe95c', near: '#2fd67b' } as const;

export const FONTS = {
  regular: 'IBMPlexMono_400Regular',
  semibold: 'IBMPlexMono_600SemiBold',
} as const;

export const FONT_SIZES = { caption: 12, body: 15, heading: 20, title: 23 } as const;
/** Titles and buttons stay in view, so at a larger size they would leave no room for the page. */
export const MAX_PINNED_TEXT_SCALE = 2;
export const SPACE = { xs: 4, s: 8, m: 16, l: 24, xl: 32 } as const;
export const CORNER_RADIUS_PT = 4;
export const MIN_TOUCH_PT = 44;
export const PRESSED_OPACITY = 0.6;

export const GOLD_SHADES = {
  shade: [190, 108, 6],
  plain: [255, 196, 56],
  glint: [255, 248, 214],
} as const;

export const MAX_COLUMN_PT = 520;
