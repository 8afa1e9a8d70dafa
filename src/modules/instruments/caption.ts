'worklet';

import { MIN_CAPTION_SEC } from '@/constants/captions';
import { STAR_PASSED_PC } from '@/constants/flight';
import { toCameraFrame } from '@/models/camera';
import type { NamedStar } from '@/models/star';
import { length } from '@/models/vec3';
import type { Viewpoint } from '@/models/viewpoint';

/** Names a star just passed. */
export interface Caption {
  readonly star: NamedStar;
  /** How many other stars share this caption without being named. */
  readonly others: number;
  readonly ageSec: number;
  /** The stars passed since this caption appeared. */
  readonly waiting: readonly NamedStar[];
}

function isCloseAhead(star: NamedStar, { position, axes }: Viewpoint): boolean {
  const local = toCameraFrame(star, position, axes);
  return local.z > 0 && length(local) <= STAR_PASSED_PC;
}

/** Names the brightest of the stars still close ahead, or of them all if none is. */
function captionFor(stars: readonly NamedStar[], viewpoint: Viewpoint): Caption {
  const ahead = stars.filter((star) => isCloseAhead(star, viewpoint));
  const candidates = ahead.length > 0 ? ahead : stars;
  const star = candidates.reduce((best, other) => (other.mag < best.mag ? other : best));
  return { star, others: stars.length - 1, ageSec: 0, waiting: [] };
}

/**
 * A caption stays long enough to be read, and then for as long as its star is close ahead. All the
 * stars passed meanwhile share the next one, so no queue builds up.
 */
export function advanceCaption(
  last: Caption | null,
  passed: readonly NamedStar[],
  viewpoint: Viewpoint,
  elapsedSec: number,
): Caption | null {
  const waiting = last ? [...last.waiting, ...passed] : passed;
  if (last) {
    const ageSec = last.ageSec + elapsedSec;
    if (ageSec < MIN_CAPTION_SEC || isCloseAhead(last.star, viewpoint))
      return { ...last, ageSec, waiting };
  }
  return waiting.length > 0 ? captionFor(waiting, viewpoint) : null;
}
