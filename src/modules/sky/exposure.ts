'worklet';

import { MAX_STEP_SEC } from '@/constants/flight';
import { EXPOSURE } from '@/constants/sky';
import type { TurnRates } from '@/models/camera';
import { clamp } from '@/models/scalar';

/**
 * Like an eye: slowly more sensitive while few stars are in view, and back when there are many.
 * It waits for a turn to end, or the brightness would pulse as the view swept over thin and dense parts.
 */
export function adaptExposure(
  exposureMag: number,
  starsInView: number,
  { yaw, pitch }: TurnRates,
  elapsedSec: number,
): number {
  const thinness = Math.max(-1, 1 - starsInView / EXPOSURE.thinSkyStars);
  if (Math.abs(thinness) < EXPOSURE.tolerance) return exposureMag;
  const steadiness = Math.max(0, 1 - Math.hypot(yaw, pitch) / EXPOSURE.holdRadPerSec);
  const change = thinness * steadiness * EXPOSURE.magPerSec * Math.min(elapsedSec, MAX_STEP_SEC);
  return clamp(exposureMag + change, 0, EXPOSURE.maxMag);
}
