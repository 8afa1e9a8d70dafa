/** Sizes that the layout of the flight screen and the drawing share. */

export const GAP_PT = 6;
/** The square around the aim point that stays clear, as a share of the screen's shorter side. */
export const CLEAR_MIDDLE = 1 / 4;
/** Thumbs and the hands behind them cover the screen from this far down. */
export const THUMBS_TOP = 0.55;
/** The cue's place, as a share of the screen's height. It can be read there while aiming. */
export const CUE_Y_FRACTION = 0.28;

export const RADAR_BACKING_MARGIN_PT = 7;
export const BORESIGHT_RADIUS_PT = 24;
export const PAUSE_BUTTON_PT = 50;
export const PILL = { width: 88, height: 24 } as const;
/** What a second line adds to a pill's height. */
export const PILL_LINE_PT = 14;
export const CUE_PILL = { width: 84, height: PILL.height + PILL_LINE_PT } as const;
/** The throttle's track is at the right of a column that also holds the word WARP. */
export const GAUGE = { width: 56, minHeight: 64, trackWidth: 6, knobRadius: 8 } as const;
export const HINT = { width: 88, height: 88 } as const;

/** The caption and the destination grow with the system's text only as far as their room allows. */
export const OVERLAY_TEXT = { maxScale: 1.15, linePt: 14, nameLinePt: 18 } as const;
/** The room for a caption: the first of these that fits. */
export const CAPTION_SIZES = [
  { width: 224, height: 62 },
  { width: 120, height: 120 },
] as const;
/** Where it has under `oneLineWidth`, the destination gets room for two lines. */
export const DESTINATION_BOX = {
  width: { min: 120, max: 296 },
  oneLineWidth: 230,
  height: { oneLine: 24, twoLines: 36 },
} as const;

export const POINTER = {
  /** Half the side of the pointer's bounding square. */
  halfPt: 13,
  /** How many directions the pointer's track is measured in. */
  rays: 120,
  /** The most that the track moves in or out from one ray to the next, so that it has no jumps. */
  maxStepPt: 22,
} as const;
