/** A touch this soon after the view has changed, and this near the last tap, is that tap again. */
export const DOUBLE_TAP_MS = 450;
export const DOUBLE_TAP_PT = 64;
