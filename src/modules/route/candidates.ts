'worklet';

import { SPAWN_RANGE_PC } from '@/constants/prize';
import { LEG, PLAN } from '@/constants/route';
import type { Random } from '@/models/random';
import { FULL_TURN_RAD } from '@/models/scalar';
import type { Vec3 } from '@/models/vec3';

import { fitLeg, hardestTurnRad, type Leg, legAt, type LegLimits, runOf } from './leg';
import { distanceToTurn, turnDelayPc } from './pace';

/** Legs all round the view, each turning as hard as it may. */
export function hardTurns(minPc: number, limits: LegLimits, random: Random): Leg[] {
  const phase = random();
  return Array.from({ length: PLAN.hardTurns }, (_, index) => {
    const bearingRad = (FULL_TURN_RAD * (index + phase)) / PLAN.hardTurns;
    return fitLeg(legAt(hardestTurnRad(limits.pace), bearingRad, minPc), minPc, limits);
  });
}

/** The shortest leg whose run goes through `point`. */
function legThrough(point: Vec3, minPc: number, limits: LegLimits): Leg {
  const { x, y, z, startPc, lengthPc } = runOf(point, turnDelayPc(limits.pace));
  const legPc = Math.max(minPc, distanceToTurn(Math.acos(z), limits.pace));
  const runPc = Math.max(lengthPc + LEG.corridorPc, Math.min(legPc, SPAWN_RANGE_PC.max) - startPc);
  return fitLeg({ x: x * runPc, y: y * runPc, z: z * runPc + startPc }, minPc, limits);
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
    return legThrough({ x: x + beside.x, y: y + beside.y, z }, minPc, limits);
  });
}
