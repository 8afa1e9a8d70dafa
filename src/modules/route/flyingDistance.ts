'worklet';

import { SPAWN_RANGE_PC } from '@/constants/prize';
import { COST, LOOP_RADIUS } from '@/constants/route';
import { FULL_TURN_RAD } from '@/models/scalar';
import type { Vec3 } from '@/models/vec3';

import { hardestTurnRad } from './leg';
import { distanceToTurn, type Pace } from './pace';

export function loopRadiusPc(pace: Pace): number {
  const turnRad = hardestTurnRad(pace);
  const legPc = Math.min(distanceToTurn(turnRad, pace), SPAWN_RANGE_PC.max);
  return Math.max(LOOP_RADIUS.minPc, (LOOP_RADIUS.share * legPc) / turnRad);
}

/**
 * How far a ship must fly to reach `goal`: round a circle of this radius, and then straight.
 *
 * A goal inside the circle takes a whole loop. But one just inside may yet be reached by turning a
 * little harder, so each parsec of its depth adds only so much to the arc that passes it.
 */
export function flyingDistancePc(
  position: Vec3,
  heading: Vec3,
  goal: Vec3,
  radiusPc: number,
): number {
  const x = goal.x - position.x;
  const y = goal.y - position.y;
  const z = goal.z - position.z;
  const aheadPc = x * heading.x + y * heading.y + z * heading.z;
  const pastCentrePc = Math.sqrt(Math.abs(x * x + y * y + z * z - aheadPc * aheadPc)) - radiusPc;
  const fromCentrePc = Math.sqrt(aheadPc * aheadPc + pastCentrePc * pastCentrePc);
  const arcPc = radiusPc * (Math.PI - Math.atan2(aheadPc, pastCentrePc));
  const depthPc = radiusPc - fromCentrePc;
  if (depthPc > 0) {
    const wholeLoopPc = aheadPc + FULL_TURN_RAD * radiusPc + 2 * depthPc;
    return Math.min(wholeLoopPc, arcPc + COST.insideLoopWeight * depthPc);
  }
  const tangentPc = Math.sqrt(fromCentrePc * fromCentrePc - radiusPc * radiusPc);
  return arcPc - radiusPc * Math.atan2(tangentPc, radiusPc) + tangentPc;
}
