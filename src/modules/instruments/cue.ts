'worklet';

import { CUE_FADE, type CueName } from '@/constants/cues';
import { smoothstep } from '@/models/scalar';
import type { RadarReading } from '@/modules/flight/radar';
import type { Flight } from '@/modules/flight/step';

export interface Cue {
  readonly name: CueName;
  readonly alpha: number;
}

function cueNameOf(radar: RadarReading): CueName | null {
  if (radar.hasMissed) {
    if (radar.isOnCourse) return 'onCourseStaySlow';
    return radar.canMakeTurn ? 'staySlow' : 'slowDown';
  }
  if (radar.isOnCourse) return radar.isTooSlow ? 'speedUp' : 'onCourse';
  return radar.isBehind ? 'behind' : null;
}

/** How long the course must hold before these words fade. */
function holdSec(name: CueName, { stats, camera }: Flight): number {
  const { onCourse, speedUp } = CUE_FADE;
  if (name === 'onCourse' && stats.prizes >= onCourse.afterPrizes) return onCourse.afterSec;
  return name === 'speedUp' && camera.speed > 0 ? speedUp.afterSec : Infinity;
}

/** Null when there is nothing to say, or the words have faded. */
export function cueOf(flight: Flight): Cue | null {
  const name = cueNameOf(flight.radar);
  if (!name) return null;
  const fadingSec = flight.radar.onCourseSec - holdSec(name, flight);
  const alpha = 1 - smoothstep(0, CUE_FADE.durationSec, fadingSec);
  return alpha > 0 ? { name, alpha } : null;
}
