/** Sizes that the layout of the flight screen and the drawing share. */

export const GAP_PT = 6;
/** The square around the aim point that stays clear, as a share of the screen's shorter side. */
export const CLEAR_MIDDLE = 1 / 4;
/** Thumbs and the hands behind them cover the screen from this far down. */
export const THUMBS_TOP = 0.55;
/** How far down the cue stands, where it is seen without looking away from the aim point. */
export const CUE_HEIGHT = 0.28;

export const RADAR_BACKING_MARGIN_PT = 7;
export const BORESIGHT_RADIUS_PT = 24;
export const PAUSE_BUTTON_PT = 50;
export const PILL = { width: 88, height: 24 } as const;
/** What a second line adds to a pill's height. */
export const PILL_LINE_PT = 14;
export const CUE_PILL = { width: 76, height: PILL.height + PILL_LINE_PT } as const;
/** The throttle's track is at the right of a column that also holds the word WARP. */
export const GAUGE = { width: 56, leastHeight: 64, trackWidth: 6, knobRadius: 8 } as const;
export const HINT = { width: 88, height: 88 } as const;
/** The room for a caption: the first of these that fits. */
export const CAPTION_SIZES = [
  { width: 204, height: 80 },
  { width: 120, height: 136 },
] as const;

export const POINTER = {
  /** Half the square that holds it. */
  halfPt: 13,
  /** The directions for which the layout measures the edge of the clear view. */
  rays: 120,
  /** How fast that edge may step in or out, so that the pointer glides around an instrument. */
  maxStepPt: 22,
} as const;
