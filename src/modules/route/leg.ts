'worklet';

import { SPAWN_CONE_DEG, SPAWN_RANGE_PC } from '@/constants/prize';
import { LEG } from '@/constants/route';
import { type Camera, fromCameraFrame, toCameraFrame } from '@/models/camera';
import { type ClearView, isInPlainView } from '@/models/clearView';
import { axesOf, turn } from '@/models/quat';
import { clamp, RAD_PER_DEG } from '@/models/scalar';
import { length, type Vec3 } from '@/models/vec3';
import { project, squareAround } from '@/models/viewport';

const CONE_RAD = SPAWN_CONE_DEG * RAD_PER_DEG;

/** Where a leg starts: the ship itself, or the ship as foreseen at a later prize. */
export type Pose = Pick<Camera, 'position' | 'orientation'>;

/** The way to a prize, in the frame of the pose that it starts from: right, up and ahead. */
export type Leg = Vec3;

/** The bearing runs anticlockwise from the right of the screen. */
export function legAt(offCentreRad: number, bearingRad: number, rangePc: number): Leg {
  const sidewaysPc = rangePc * Math.sin(offCentreRad);
  return {
    x: sidewaysPc * Math.cos(bearingRad),
    y: sidewaysPc * Math.sin(bearingRad),
    z: rangePc * Math.cos(offCentreRad),
  };
}

export function legTo(point: Vec3, { position, orientation }: Pose): Leg {
  return toCameraFrame(point, position, axesOf(orientation));
}

export function endOf(leg: Leg, { position, orientation }: Pose): Vec3 {
  return fromCameraFrame(leg, position, axesOf(orientation));
}

/** The same leg, brought within the cone and the range that a prize may take. */
export function madeLegal(leg: Leg): Leg {
  const rangePc = length(leg);
  return legAt(
    Math.min(Math.atan2(Math.hypot(leg.x, leg.y), leg.z), CONE_RAD),
    Math.atan2(leg.y, leg.x),
    clamp(rangePc, SPAWN_RANGE_PC.min, SPAWN_RANGE_PC.max),
  );
}

export function startsInPlainView(leg: Leg, clearView: ClearView, slackPt: number): boolean {
  const at = project(leg, clearView.viewport);
  return at !== null && isInPlainView(squareAround(at, LEG.gemPt + slackPt), clearView);
}

/** The straight run that ends a leg. It starts `LEG.slipPc` ahead of the pose. */
export interface Run extends Vec3 {
  /** The run's x, y and z are a unit vector. */
  readonly lengthPc: number;
}

export function runOf({ x, y, z }: Leg): Run {
  const ahead = z - LEG.slipPc;
  const lengthPc = Math.sqrt(x * x + y * y + ahead * ahead);
  return { x: x / lengthPc, y: y / lengthPc, z: ahead / lengthPc, lengthPc };
}

/** The ship at the end of a leg, having turned onto its run by the shortest way. */
export function arrivalOf(leg: Leg, from: Pose): Pose {
  const run = runOf(leg);
  return {
    position: endOf(leg, from),
    orientation: turn(from.orientation, { x: run.y, y: -run.x, z: 0, w: 1 + run.z }),
  };
}
