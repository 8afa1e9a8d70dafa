/** Sizes that the layout of the flight screen and the drawing share. */

export const RADAR_BACKING_MARGIN_PT = 8;
export const BORESIGHT_RADIUS_PT = 18;
export const MAX_BURST_RADIUS_PT = 260;
export const PILL = { width: 108, height: 24, gap: 6 } as const;
/** The throttle's track is at the right of a column that also holds the warp mark's caption. */
export const GAUGE = { columnWidth: 56, trackWidth: 6, knobRadius: 8 } as const;
export const HINT = { width: 124, height: 104 } as const;
