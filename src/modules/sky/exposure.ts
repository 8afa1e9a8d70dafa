'worklet';

import { MAX_STEP_SEC } from '@/constants/flight';
import { EXPOSURE } from '@/constants/sky';
import { clamp } from '@/models/scalar';

/** Like an eye: slowly more sensitive while few stars are in view, and back when there are many. */
export function adaptExposure(
  exposureMag: number,
  starsInView: number,
  elapsedSec: number,
): number {
  const thinness = clamp(1 - starsInView / EXPOSURE.thinSkyStars, -1, 1);
  const change = thinness * EXPOSURE.magPerSec * Math.min(elapsedSec, MAX_STEP_SEC);
  return clamp(exposureMag + change, 0, EXPOSURE.maxMag);
}
