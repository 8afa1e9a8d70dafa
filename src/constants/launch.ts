/** After this long the menus show in the system's font. */
export const FONT_TIMEOUT_MS = 2000;
/** After this long a file that the game needs counts as missing, until it does arrive. */
export const ASSET_TIMEOUT_MS = 8000;
/** The time that a browser's GPU gets to restart before a lost canvas is replaced. */
export const CANVAS_RETRY_MS = 500;
/** How long Home shows its first warm-up frame, so that the canvas has surely drawn it. */
export const WARMUP_FRAME_MS = 400;
