'worklet';

import { MISS_CUE } from '@/constants/radar';
import { RAD_PER_DEG } from '@/models/scalar';

export interface MissCue {
  /** The ship has overshot the prize, and has not yet held a course back to it. */
  readonly hasMissed: boolean;
  /** After a miss, the ship has slowed enough to make the turn. */
  readonly canMakeTurn: boolean;
}

const NO_MISS: MissCue = { hasMissed: false, canMakeTurn: false };

interface Approach {
  readonly offNoseRad: number;
  readonly distancePc: number;
  readonly speed: number;
  readonly onCourseSec: number;
}

export function nextMissCue(last: MissCue | null, approach: Approach): MissCue {
  const { offNoseRad, distancePc, speed, onCourseSec } = approach;
  const { on, off, slow } = MISS_CUE;
  if (distancePc > off.beyondPc || onCourseSec >= off.onCourseSec) return NO_MISS;

  const sidewaysPc = distancePc * Math.sin(offNoseRad);
  const turnNeeded = (2 * speed * sidewaysPc) / (distancePc * distancePc);
  const mayStillCollect = offNoseRad < Math.PI / 2 && sidewaysPc < on.minMissPc;
  const isOvershooting =
    offNoseRad > on.offNoseDeg * RAD_PER_DEG && turnNeeded > on.turnNeededRadPerSec;
  if (!last?.hasMissed && (mayStillCollect || !isOvershooting)) return NO_MISS;

  const limit = last?.canMakeTurn ? slow.untilTurnNeededRadPerSec : on.turnNeededRadPerSec;
  return { hasMissed: true, canMakeTurn: speed <= slow.pcPerSec && turnNeeded <= limit };
}
