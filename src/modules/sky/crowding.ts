'worklet';

import { CROWD_DISTANCES_PC, CROWD_LIMITS } from '@/constants/crowding';
import { MAX_STREAK_PT } from '@/constants/sky';
import { clamp, lerp } from '@/models/scalar';
import type { Size } from '@/models/viewport';

const SKY_COVERAGES = CROWD_LIMITS.map(({ skyCoverage }) => skyCoverage);

/** How much sky a screen takes in, counting the streaks that reach it from beyond two edges. */
export function skyCoverageOf({ width, height }: Size): number {
  return ((width + MAX_STREAK_PT) * (height + MAX_STREAK_PT)) / Math.max(width, height) ** 2;
}

/** Joins the points (`xs[i]`, `yAt(i)`) by straight lines, and is level beyond the ends. */
function interpolate(xs: readonly number[], x: number, yAt: (index: number) => number): number {
  let high = 1;
  while (high < xs.length - 1 && xs[high]! < x) high++;
  const fraction = (x - xs[high - 1]!) / (xs[high]! - xs[high - 1]!);
  return lerp(yAt(high - 1), yAt(high), clamp(fraction, 0, 1));
}

/**
 * The faintest magnitude that fits the sprite budget in every view from this far out. It ignores
 * heading, speed and exposure, so that no turn, warp or rotation of the phone changes a star.
 */
export function crowdLimitMag(fromSunPc: number, screen: Size): number {
  return interpolate(SKY_COVERAGES, skyCoverageOf(screen), (row) =>
    interpolate(CROWD_DISTANCES_PC, fromSunPc, (column) => CROWD_LIMITS[row]!.mags[column]!),
  );
}
