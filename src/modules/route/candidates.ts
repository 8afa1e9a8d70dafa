'worklet';

import { SPAWN_RANGE_PC } from '@/constants/prize';
import { LEG, PLAN } from '@/constants/route';
import type { Random } from '@/models/random';
import { FULL_TURN_RAD } from '@/models/scalar';
import { length, type Vec3 } from '@/models/vec3';

import { prizeBeyondPc, zigzagPc } from './approach';
import { fitLeg, hardestTurnRad, type Leg, legAt, type LegLimits, straightSegmentOf } from './leg';
import { distanceToTurn, turnDelayPc } from './pace';

/** Legs all round the view, each turning as hard as it may. */
export function hardTurns(minPc: number, limits: LegLimits, random: Random): Leg[] {
  const phase = random();
  return Array.from({ length: PLAN.hardTurns }, (_, index) => {
    const bearingRad = (FULL_TURN_RAD * (index + phase)) / PLAN.hardTurns;
    return fitLeg(legAt(hardestTurnRad(limits.pace), bearingRad, minPc), minPc, limits);
  });
}

/** The shortest leg whose straight segment heads for `point`, and ends at least `beyondPc` after it. */
function legToward(point: Vec3, beyondPc: number, minPc: number, limits: LegLimits): Leg {
  const { x, y, z, startPc, lengthPc } = straightSegmentOf(point, turnDelayPc(limits.pace));
  const legPc = Math.max(minPc, distanceToTurn(Math.acos(z), limits.pace));
  const wantedPc = Math.max(lengthPc + beyondPc, legPc - startPc);
  const pc = Math.min(wantedPc, SPAWN_RANGE_PC.max - startPc);
  return fitLeg({ x: x * pc, y: y * pc, z: z * pc + startPc }, minPc, limits);
}

/** Legs that lead just beside some of the stars. */
export function legsPast(
  stars: readonly Vec3[],
  minPc: number,
  limits: LegLimits,
  random: Random,
): Leg[] {
  const count = Math.min(stars.length, PLAN.aimedLegs);
  const phase = random();
  return Array.from({ length: count }, (_, pick) => {
    const { x, y, z } = stars[Math.floor((stars.length * (pick + phase)) / count)]!;
    const beside = legAt(Math.PI / 2, FULL_TURN_RAD * random(), LEG.besideStarPc);
    return legToward({ x: x + beside.x, y: y + beside.y, z }, LEG.corridorPc, minPc, limits);
  });
}

/** Legs to the left and right of the goal, where no instrument hides it: a short one, and one past it. */
export function legsToGoal(goal: Vec3, limits: LegLimits): Leg[] {
  const { min: minPc, max: maxPc } = SPAWN_RANGE_PC;
  const goalPc = length(goal);
  const beyondPc = prizeBeyondPc(limits.pace);
  return [-1, 1].flatMap((side) => {
    const beside = (legPc: number): Vec3 => ({
      ...goal,
      x: goal.x + side * zigzagPc(goalPc, legPc),
    });
    return [
      legToward(beside(minPc), -Infinity, minPc, limits),
      legToward(beside(maxPc), beyondPc, minPc, limits),
    ];
  });
}
