export const LABEL_RANGE_PC = 15;
export const MAX_LABELS = 8;
export const LABEL_FADE_SEC = 0.2;
/** A label that has to move closes on its new place at this rate, and never faster than this. */
export const LABEL_GLIDE = { perSec: 9, maxPtPerSec: 600 } as const;
/** A label needs this much more room to take a place than to keep it, so it never dithers. */
export const LABEL_SLACK_PT = 4;
/** It fades out over the last points before its star is hidden. */
export const LABEL_EDGE_FADE_PT = 6;

export const LABEL_FONT_PT = 12;
/** Every character of IBM Plex Mono is 0.6 em wide. */
export const LABEL_CHARACTER_PT = 0.6 * LABEL_FONT_PT;
export const LABEL_HEIGHT_PT = 18;
export const LABEL_PADDING_PT = 4;
/** The ring around a named star. */
export const STAR_MARK_PT = 7;
/** How far a label may stand from its star, across and down, nearest first. */
export const LABEL_GAPS_PT = [14, 38, 70] as const;
