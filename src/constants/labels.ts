export const LABEL_RANGE_PC = 15;
export const MAX_LABELS = 8;
export const LABEL_FADE_SEC = 0.2;
/** A label eases toward its new place at the rate `perSec`, up to a top speed. */
export const LABEL_GLIDE = { perSec: 9, maxPtPerSec: 600 } as const;
/** A label needs this much more space to take a place than to keep it, so that it does not jitter. */
export const LABEL_SLACK_PT = 4;
/** A label fades out over this distance before its star is hidden. */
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
