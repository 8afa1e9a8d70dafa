'worklet';

import { GALACTIC_POLE_DEG, SCORE, STRAY } from '@/constants/route';
import { toCameraFrame } from '@/models/camera';
import { axesOf } from '@/models/quat';
import { RAD_PER_DEG } from '@/models/scalar';
import { fromEquatorial, ORIGIN, type Vec3 } from '@/models/vec3';

import type { Leg, Pose, Run } from './leg';

const SAME_TURN_COS = Math.cos(SCORE.sameTurnDeg * RAD_PER_DEG);
const POLE = fromEquatorial(GALACTIC_POLE_DEG.rightAscension, GALACTIC_POLE_DEG.declination);

/** The Sun, and the direction out of the Milky Way's disc, in the frame of a pose. */
export interface Bearings {
  readonly sun: Vec3;
  readonly pole: Vec3;
}

export function bearingsFrom({ position, orientation }: Pose): Bearings {
  const axes = axesOf(orientation);
  return { sun: toCameraFrame(ORIGIN, position, axes), pole: toCameraFrame(POLE, ORIGIN, axes) };
}

export function sameTurnCost({ x, y }: Leg, last: Leg): number {
  const sizes = Math.sqrt((x * x + y * y) * (last.x * last.x + last.y * last.y));
  return x * last.x + y * last.y > SAME_TURN_COS * sizes ? SCORE.sameTurn : 0;
}

/** The catalog thins with distance from the Sun, and its far stars lie along the Milky Way. */
export function thinSkyCost(leg: Leg, run: Run, { sun, pole }: Bearings): number {
  const { fromSun, fromDisc } = STRAY;
  const x = leg.x - sun.x;
  const y = leg.y - sun.y;
  const z = leg.z - sun.z;
  const rise = run.x * pole.x + run.y * pole.y + run.z * pole.z;
  const heightPc = x * pole.x + y * pole.y + z * pole.z + fromDisc.aheadPc * rise;
  const fromSunPc = Math.sqrt(x * x + y * y + z * z);
  // A lost ship makes for the Sun, and not for the plane.
  const discShare = Math.min(1, (fromDisc.withinPc / fromSunPc) ** 2);
  return (
    fromSun.perPc * Math.max(0, fromSunPc - fromSun.freePc) +
    discShare * fromDisc.perPc * Math.max(0, Math.abs(heightPc) - fromDisc.freePc)
  );
}

/**
 * Stands for the legs beyond the search. Named stars crowd round the Sun, so the best of those legs
 * follow the tightest circle that passes through it.
 */
export function turnHomeCost(leg: Leg, run: Run, { sun }: Bearings): number {
  const { radiusPc, perPcOutside, perPcInside, perRad, nearPc } = STRAY.turnHome;
  const x = leg.x - sun.x;
  const y = leg.y - sun.y;
  const z = leg.z - sun.z;
  const fromSunSq = x * x + y * y + z * z;
  const outwardPc = x * run.x + y * run.y + z * run.z;
  const abeamPc = Math.sqrt(Math.abs(fromSunSq - outwardPc * outwardPc));

  // With the Sun inside that circle the ship would only orbit, and with it outside, fly far out.
  const outsidePc = Math.sqrt(outwardPc * outwardPc + (abeamPc - radiusPc) ** 2) - radiusPc;
  const perPc = outsidePc < 0 ? -perPcInside : outwardPc > 0 ? perPcOutside : 0;
  const turnRad = Math.atan2(abeamPc, -outwardPc);
  return perPc * outsidePc + perRad * turnRad * Math.min(1, Math.sqrt(fromSunSq) / nearPc);
}
