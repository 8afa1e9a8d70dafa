'worklet';

import { SPAWN_RANGE_PC } from '@/constants/prize';
import { LEG, PLAN } from '@/constants/route';
import type { ClearView } from '@/models/clearView';
import type { Random } from '@/models/random';
import { FULL_TURN_RAD, lerp, RAD_PER_DEG } from '@/models/scalar';
import type { Vec3 } from '@/models/vec3';

import { type Leg, legAt, madeLegal, startsInPlainView } from './leg';
import type { Sight } from './sights';

/**
 * Legs all round the view, each turning as hard as it can in plain view. Most are short, since
 * short legs turn tightest. A screen with no room at all still gets one.
 */
export function fanOfLegs(clearView: ClearView, random: Random): Leg[] {
  const phase = random();
  const fan: Leg[] = [];
  for (let spoke = 0; spoke < PLAN.bearings; spoke++) {
    const bearingRad = (FULL_TURN_RAD * (spoke + phase)) / PLAN.bearings;
    const rangePc = lerp(SPAWN_RANGE_PC.min, SPAWN_RANGE_PC.max, random() ** PLAN.shortLegBias);
    for (const turnDeg of PLAN.turnsDeg) {
      const leg = legAt(turnDeg * RAD_PER_DEG, bearingRad, rangePc);
      if (!startsInPlainView(leg, clearView, LEG.slackPt)) continue;
      fan.push(leg);
      break;
    }
  }
  return fan.length > 0 ? fan : [legAt(0, 0, SPAWN_RANGE_PC.min)];
}

/** The shortest legal leg whose run passes just beside `sight`, on the side at `sideRad`. */
function legPast(sight: Sight, sideRad: number): Leg {
  const x = sight.x + LEG.besideStarPc * Math.cos(sideRad);
  const y = sight.y + LEG.besideStarPc * Math.sin(sideRad);
  const z = sight.z - LEG.slipPc;
  const runPc = Math.sqrt(x * x + y * y + z * z);
  const stretch = Math.max(runPc + LEG.corridorPc, SPAWN_RANGE_PC.min - LEG.slipPc) / runPc;
  return madeLegal({ x: x * stretch, y: y * stretch, z: z * stretch + LEG.slipPc });
}

/** Legs in plain view that lead past some of the sights. */
export function legsPast(sights: readonly Sight[], clearView: ClearView, random: Random): Leg[] {
  const count = Math.min(sights.length, PLAN.aimedLegs);
  const phase = random();
  const legs: Leg[] = [];
  for (let pick = 0; pick < count; pick++) {
    const sight = sights[Math.floor((sights.length * (pick + phase)) / count)]!;
    const leg = legPast(sight, FULL_TURN_RAD * random());
    if (startsInPlainView(leg, clearView, LEG.slackPt)) legs.push(leg);
  }
  return legs;
}

/** The longest leg toward the Sun, if that is in plain view. It brings a lost ship home soonest. */
export function legsHome(sun: Vec3, clearView: ClearView): Leg[] {
  return startsInPlainView(sun, clearView, LEG.slackPt) ? [madeLegal(sun)] : [];
}
