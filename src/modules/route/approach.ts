'worklet';

import { APPROACH, ARRIVAL_POINTS } from '@/constants/destinations';
import { RAD_PER_DEG } from '@/models/scalar';
import { dot, type Vec3 } from '@/models/vec3';

import type { StraightSegment } from './leg';
import { distanceToTurn, type Pace } from './pace';

/**
 * How far to one side of a star a leg of this length aims, so that the gem does not hide it. The
 * zigzag narrows as the star nears, which keeps the last turn small.
 */
export function zigzagPc(starPc: number, legPc: number): number {
  const { besidePc, zigzagDeg, lastTurnDeg, straightPc } = APPROACH;
  const roomPc = Math.max(0, starPc - legPc - straightPc);
  return Math.min(starPc * zigzagDeg * RAD_PER_DEG, besidePc + roomPc * lastTurnDeg * RAD_PER_DEG);
}

/** How far beyond the destination its prize goes, so that neither gem nor burst hides the pass. */
export function prizeBeyondPc({ speed }: Pace): number {
  return APPROACH.beforePrize.pc + APPROACH.beforePrize.sec * speed;
}

/** What a leg gains by passing the destination, or null if it does not pass it. */
export function arrivalPoints(straight: StraightSegment, star: Vec3, pace: Pace): number | null {
  const { startPc, lengthPc } = straight;
  if (star.z < 0 || star.z > startPc + lengthPc) return null;
  const offset = { x: star.x, y: star.y, z: star.z - startPc };
  const alongPc = dot(offset, straight);
  const missSq = dot(offset, offset) - alongPc * alongPc;
  if (alongPc > lengthPc || missSq > APPROACH.corridorPc ** 2) return null;

  const turnRad = Math.acos(straight.z);
  const handsOffPc = distanceToTurn(turnRad, pace) + APPROACH.afterTurnPc;
  const earlyPc = Math.max(0, handsOffPc - startPc - alongPc);
  const latePc = Math.max(0, alongPc + prizeBeyondPc(pace) - lengthPc);
  const { full, perPcMistimed, perRadTurned } = ARRIVAL_POINTS;
  return full + perPcMistimed * (earlyPc + latePc) + perRadTurned * turnRad;
}
