import { COLORS } from './theme';

const QUIET = { background: COLORS.backing, textColor: COLORS.text };
const GOOD = { background: COLORS.text, textColor: COLORS.background };
const WARNING = { background: COLORS.caution, textColor: COLORS.background };

/** The radar's advice, of which the screen shows one at a time. */
export const CUES = {
  behind: { lines: ['BEHIND'], ...QUIET },
  onCourse: { lines: ['ON COURSE'], ...GOOD },
  speedUp: { lines: ['ON COURSE', 'SPEED UP'], ...GOOD },
  slowDown: { lines: ['SLOW DOWN', 'AND TURN'], ...WARNING },
  staySlow: { lines: ['STAY SLOW', 'AND TURN'], ...WARNING },
  onCourseStaySlow: { lines: ['ON COURSE,', 'STAY SLOW'], ...WARNING },
} as const;

export type CueName = keyof typeof CUES;

/** Words that the player no longer needs fade once the course has held for `afterSec`. */
export const CUE_FADE = {
  onCourse: { afterSec: 1, afterPrizes: 3 },
  speedUp: { afterSec: 2 },
  durationSec: 0.3,
} as const;

export const WARP_BADGE = 'WARP';

export const THIN_SKY_NOTICE = {
  lines: ['FEW STARS HERE', 'FOLLOW PRIZES'],
  width: 116,
} as const;
