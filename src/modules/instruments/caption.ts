'worklet';

import { STAR_PASSED_PC } from '@/constants/flight';
import { CAPTION } from '@/constants/labels';
import type { NamedStar } from '@/models/star';
import { length } from '@/models/vec3';

/** Names a star just passed. */
export interface Caption {
  readonly star: NamedStar;
  /** How many others were passed with it, and go unnamed. */
  readonly others: number;
  readonly ageSec: number;
  /** Passed since it came up. */
  readonly waiting: readonly NamedStar[];
}

/** Those that are passed by merely leaving the Sun are no news. */
export function starsToAnnounce(names: readonly string[], all: readonly NamedStar[]): NamedStar[] {
  return all.filter((star) => names.includes(star.name) && length(star) > STAR_PASSED_PC);
}

/** All that wait share the next caption, under the brightest's name, so it never falls behind. */
export function advanceCaption(
  last: Caption | null,
  passed: readonly NamedStar[],
  elapsedSec: number,
): Caption | null {
  if (!last && passed.length === 0) return null;
  const waiting = last ? [...last.waiting, ...passed] : passed;
  const ageSec = last ? last.ageSec + elapsedSec : Infinity;
  if (waiting.length > 0 && ageSec >= CAPTION.leastSec) {
    const star = waiting.reduce((best, other) => (other.mag < best.mag ? other : best));
    return { star, others: waiting.length - 1, ageSec: 0, waiting: [] };
  }
  return last && ageSec < CAPTION.sec ? { ...last, ageSec, waiting } : null;
}
