'worklet';

import { COST, GALACTIC_POLE_DEG, LOOP_RADIUS } from '@/constants/route';
import { toCameraFrame } from '@/models/camera';
import { axesOf } from '@/models/quat';
import { RAD_PER_DEG } from '@/models/scalar';
import { fromEquatorial, ORIGIN, type Vec3 } from '@/models/vec3';

import type { Leg, Pose, Run } from './leg';
import type { Pace } from './pace';

const SAME_TURN_COS = Math.cos(COST.sameTurn.withinDeg * RAD_PER_DEG);
const POLE = fromEquatorial(GALACTIC_POLE_DEG.rightAscension, GALACTIC_POLE_DEG.declination);

/** The Sun, and the direction out of the Milky Way's disc, in the frame of a pose. */
export interface Landmarks {
  readonly sun: Vec3;
  readonly pole: Vec3;
}

export function landmarksFrom({ position, orientation }: Pose): Landmarks {
  const axes = axesOf(orientation);
  return { sun: toCameraFrame(ORIGIN, position, axes), pole: toCameraFrame(POLE, ORIGIN, axes) };
}

export function sameTurnCost({ x, y }: Leg, last: Leg): number {
  const sizes = Math.sqrt((x * x + y * y) * (last.x * last.x + last.y * last.y));
  return x * last.x + y * last.y > SAME_TURN_COS * sizes ? COST.sameTurn.points : 0;
}

export function loopRadiusPc({ speed }: Pace): number {
  return LOOP_RADIUS.atRestPc + LOOP_RADIUS.growthSec * speed;
}

/** The catalog thins with distance from the Sun, and its far stars lie along the Milky Way. */
export function thinSkyCost(leg: Leg, run: Run, { sun, pole }: Landmarks, loopPc: number): number {
  const { farFromSun, offDisc } = COST;
  const x = leg.x - sun.x;
  const y = leg.y - sun.y;
  const z = leg.z - sun.z;
  const fromSunPc = Math.sqrt(x * x + y * y + z * z);
  const limitPc = farFromSun.radii * loopPc;
  const rise = run.x * pole.x + run.y * pole.y + run.z * pole.z;
  const heightPc = Math.abs(x * pole.x + y * pole.y + z * pole.z + offDisc.aheadPc * rise);
  // Beyond the limit this falls off fast, so that a distant ship takes any turn that leads home.
  const discWeight = Math.min(1, (limitPc / fromSunPc) ** 8);
  return (
    farFromSun.perPc * Math.max(0, fromSunPc - limitPc) +
    offDisc.perPc * discWeight * Math.max(0, heightPc - offDisc.freePc)
  );
}

/**
 * Stands for the legs beyond the search. Named stars crowd round the Sun, so the best of those legs
 * follow a loop that passes through it.
 */
export function turnHomeCost(leg: Leg, run: Run, { sun }: Landmarks, loopPc: number): number {
  const x = leg.x - sun.x;
  const y = leg.y - sun.y;
  const z = leg.z - sun.z;
  const fromSunSq = x * x + y * y + z * z;
  const outwardPc = x * run.x + y * run.y + z * run.z;
  const sidewaysPc = Math.sqrt(Math.abs(fromSunSq - outwardPc * outwardPc));
  const sunOutsidePc = Math.hypot(outwardPc, sidewaysPc - loopPc) - loopPc;
  // A ship that is heading inward can reach a Sun outside the loop, by turning less.
  const missPc = outwardPc > 0 ? Math.abs(sunOutsidePc) : Math.max(0, -sunOutsidePc);
  const turnRad = Math.atan2(sidewaysPc, -outwardPc) * Math.min(1, Math.sqrt(fromSunSq) / loopPc);
  return COST.turnHome.perPcMissed * missPc + COST.turnHome.perRad * turnRad;
}
