/** After this long the menus show in the system's font. */
export const FONT_PATIENCE_MS = 2000;
/** After this long a file that the game needs counts as missing, until it does arrive. */
export const ASSET_PATIENCE_MS = 8000;
