/** After a tap changes the view, another on the same spot within this time is ignored. */
export const DOUBLE_TAP_MS = 300;
/** Taps this close together are on the same spot. A finger that slides farther is not tapping. */
export const SAME_SPOT_PT = 32;
export const MAX_TAP_DURATION_MS = 10_000;
/** A finger that lands this soon after its page last moved is only stopping the page. */
export const SCROLL_SETTLE_MS = 150;

/** A row follows a drag to the left after `start`, and is swiped if it then moves by `finish`. */
export const SWIPE_PT = { start: 10, finish: 40 } as const;

/** A usual dialog at the default text size. No dialog is wider. */
export const DIALOG_SIZE_PT = { width: 348, height: 260, buttonsHeight: 70 } as const;
