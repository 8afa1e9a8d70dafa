'worklet';

import { COST, GALACTIC_POLE_DEG } from '@/constants/route';
import { toCameraFrame } from '@/models/camera';
import { axesOf } from '@/models/quat';
import { RAD_PER_DEG } from '@/models/scalar';
import { dot, fromEquatorial, length, ORIGIN, subtract, type Vec3 } from '@/models/vec3';

import type { Leg, Pose, StraightSegment } from './leg';

const SAME_TURN_COS = Math.cos(COST.sameTurn.withinDeg * RAD_PER_DEG);
const GOAL_AHEAD_COS = Math.cos(COST.offDisc.goalAheadDeg * RAD_PER_DEG);
const POLE = fromEquatorial(GALACTIC_POLE_DEG.rightAscension, GALACTIC_POLE_DEG.declination);

/** The Sun, the direction out of the Milky Way's disc, and a route's goal, in the frame of a pose. */
export type Landmarks = Readonly<Record<'sun' | 'pole' | 'goal', Vec3>>;

export function landmarksFrom({ position, orientation }: Pose, goal: Vec3): Landmarks {
  const axes = axesOf(orientation);
  return {
    sun: toCameraFrame(ORIGIN, position, axes),
    pole: toCameraFrame(POLE, ORIGIN, axes),
    goal: toCameraFrame(goal, position, axes),
  };
}

export function sameTurnCost({ x, y }: Leg, last: Leg): number {
  const sizes = Math.sqrt((x * x + y * y) * (last.x * last.x + last.y * last.y));
  return x * last.x + y * last.y > SAME_TURN_COS * sizes ? COST.sameTurn.points : 0;
}

/** The catalog's far stars lie along the Milky Way, so a view out of its disc is nearly empty. */
export function thinSkyCost(
  leg: Leg,
  straight: StraightSegment,
  { sun, pole, goal }: Landmarks,
): number {
  if (goal.z > GOAL_AHEAD_COS * length(goal)) return 0;
  const { aheadPc, freePc, perPc } = COST.offDisc;
  const heightPc = Math.abs(dot(subtract(leg, sun), pole) + aheadPc * dot(straight, pole));
  return perPc * Math.max(0, heightPc - freePc);
}
