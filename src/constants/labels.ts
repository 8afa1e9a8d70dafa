export const LABEL_RANGE_PC = 15;
export const MAX_LABELS = 8;
export const LABEL_FADE_SEC = 0.3;
/** A label that was pushed aside stays there this long before it tries to go back. */
export const LABEL_SETTLE_SEC = 1;
/** A label needs this much more room to take a place than to keep it, so it never flickers. */
export const LABEL_SLACK_PT = 6;

export const LABEL_FONT_PT = 12;
/** Every character of IBM Plex Mono is 0.6 em wide. */
export const LABEL_CHARACTER_PT = 0.6 * LABEL_FONT_PT;
export const LABEL_HEIGHT_PT = 16;

/** Where a label's top may be, from its star, best first. */
export const LABEL_ROWS_PT = [10, -26, 33, -49, 56, -72] as const;
