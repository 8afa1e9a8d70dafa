/** After a tap changes the view, another on the same spot within this time is ignored. */
export const DOUBLE_TAP_MS = 450;
/** Taps this close together count as being on the same spot. */
export const SAME_SPOT_PT = 32;
/** In a panel that can scroll, a finger that moves farther than this is not tapping. */
export const MAX_TAP_TRAVEL_PT = 12;
export const MAX_TAP_DURATION_MS = 10_000;

/** Enough room for a dialog at the default text size. No dialog is wider. */
export const DIALOG_SIZE_PT = { width: 348, height: 300 } as const;
