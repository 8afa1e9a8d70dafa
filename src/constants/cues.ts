import { COLORS } from './theme';

const QUIET = { ground: COLORS.backing, ink: COLORS.text };
const GOOD = { ground: COLORS.text, ink: COLORS.background };
const WARNING = { ground: COLORS.caution, ink: COLORS.background };

/**
 * The radar's cues, each with the field of a reading that brings it on. The radar's label gives the
 * `words` of all that apply, in this order. The screen shows the `lines` of the last.
 */
export const CUES = [
  { when: 'isBehind', words: 'behind', lines: ['BEHIND'], ...QUIET },
  { when: 'isOnCourse', words: 'on course', lines: ['ON COURSE'], ...GOOD },
  { when: 'isTooSlow', words: 'speed up', lines: ['ON COURSE', 'SPEED UP'], ...GOOD },
  { when: 'hasMissed', words: 'slow down and turn', lines: ['SLOW DOWN', 'AND TURN'], ...WARNING },
] as const;

export type Cue = (typeof CUES)[number];

export const WARP_BADGE = 'WARP';

export const THIN_SKY_NOTICE = {
  lines: ['FEW STARS HERE', 'PRIZES LEAD HOME'],
  /** It shows when the ship is this far from the Sun. */
  beyondPc: 340,
  width: 126,
} as const;
