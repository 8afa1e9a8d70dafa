import { COLORS } from './theme';

/**
 * The radar's cues, each with the part of a reading that brings it on. The radar's label gives all
 * that apply, in this order. The screen has room for one, and shows the last.
 */
export const CUES = [
  { when: 'isBehind', words: 'behind', ground: COLORS.backing, ink: COLORS.text },
  { when: 'isOnCourse', words: 'on course', ground: COLORS.text, ink: COLORS.background },
  { when: 'isTooFast', words: 'slow down', ground: COLORS.caution, ink: COLORS.background },
] as const;

export type Cue = (typeof CUES)[number];

export const WARP_BADGE = 'WARP';
export const SLOW_MARK = 'SLOW';
export const THIN_SKY = 'FEW STARS HERE';
