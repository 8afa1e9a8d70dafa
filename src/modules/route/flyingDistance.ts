'worklet';

import { COST, LOOP_RADIUS } from '@/constants/route';
import { clamp, FULL_TURN_RAD, lerp } from '@/models/scalar';
import { dot, type Vec3 } from '@/models/vec3';

import type { Leg } from './leg';

/** A prize must start on the screen, so the route turns more tightly along its longer side. */
export type LoopRadii = Readonly<Record<'yawPc' | 'pitchPc', number>>;

export const TIGHTEST_LOOP: LoopRadii = { yawPc: LOOP_RADIUS.minPc, pitchPc: LOOP_RADIUS.minPc };

export function loopRadiiOf(hardTurns: readonly Leg[]): LoopRadii {
  const radiusPc = (axis: 'x' | 'y'): number => {
    const curvature = Math.max(...hardTurns.map((leg) => Math.abs(leg[axis]) / dot(leg, leg)));
    return clamp(LOOP_RADIUS.share / curvature, LOOP_RADIUS.minPc, LOOP_RADIUS.maxPc);
  };
  return { yawPc: radiusPc('x'), pitchPc: radiusPc('y') };
}

/**
 * How far a ship must fly to reach `goal`: round a circle, and then straight. Up is along y.
 *
 * A goal inside the circle takes a whole loop. But one just inside may yet be reached by turning a
 * little harder, so each parsec of its depth adds only so much to the arc that passes it.
 */
export function flyingDistancePc(
  position: Vec3,
  heading: Vec3,
  goal: Vec3,
  { yawPc, pitchPc }: LoopRadii,
): number {
  const x = goal.x - position.x;
  const y = goal.y - position.y;
  const z = goal.z - position.z;
  const aheadPc = x * heading.x + y * heading.y + z * heading.z;
  const asideSq = Math.abs(x * x + y * y + z * z - aheadPc * aheadPc);
  const upSq = (y - aheadPc * heading.y) ** 2;
  const radiusPc = lerp(yawPc, pitchPc, upSq > 0 ? Math.min(1, upSq / asideSq) : 0);
  const pastCentrePc = Math.sqrt(asideSq) - radiusPc;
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
