'worklet';

import { SPAWN_CONE_DEG, SPAWN_RANGE_PC } from '@/constants/prize';
import { LEG } from '@/constants/route';
import { type Camera, fromCameraFrame, toCameraFrame } from '@/models/camera';
import { type ClearView, isInPlainView } from '@/models/clearView';
import { axesOf, turn } from '@/models/quat';
import { clamp, RAD_PER_DEG } from '@/models/scalar';
import { length, type Vec3 } from '@/models/vec3';

import { distanceToTurn, type Pace, widestTurnIn } from './pace';

/** Where a leg starts: the ship itself, or the ship as predicted at a later prize. */
export type Pose = Pick<Camera, 'position' | 'orientation'>;

/** The way to a prize, in the frame of the pose that it starts from: right, up and ahead. */
export type Leg = Vec3;

/** What a leg must suit, besides the spawn cone and range. */
export interface LegLimits {
  readonly pace: Pace;
  readonly clearView: ClearView;
}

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

export function hardestTurnRad(pace: Pace): number {
  return Math.min(SPAWN_CONE_DEG * RAD_PER_DEG, widestTurnIn(SPAWN_RANGE_PC.max, pace));
}

/** The widest angle, up to `maxRad`, at which a prize on this bearing starts in plain view. */
function widestInView(maxRad: number, bearingRad: number, { pace, clearView }: LegLimits): number {
  const { centre, focalLength } = clearView.viewport;
  const rightPt = focalLength * Math.cos(bearingRad);
  const upPt = focalLength * Math.sin(bearingRad);
  const { atRestPt, ptPerSpeed, maxPt } = LEG.viewMargin;
  const marginPt = Math.min(atRestPt + ptPerSpeed * pace.speed, maxPt);
  const sidePt = 2 * marginPt;
  for (let angleRad = maxRad; angleRad > 0; angleRad -= LEG.stepInDeg * RAD_PER_DEG) {
    const slope = Math.tan(angleRad);
    const x = centre.x + slope * rightPt - marginPt;
    const y = centre.y - slope * upPt - marginPt;
    if (isInPlainView({ x, y, width: sidePt, height: sidePt }, clearView)) return angleRad;
  }
  return 0;
}

/** The leg on the same bearing as `wanted` that is legal, in plain view, and leaves time to turn. */
export function fitLeg(wanted: Leg, minPc: number, limits: LegLimits): Leg {
  const { pace } = limits;
  const { x, y, z } = wanted;
  const bearingRad = Math.atan2(y, x);
  const maxRad = Math.min(Math.atan2(Math.hypot(x, y), z), hardestTurnRad(pace));
  const turnRad = widestInView(maxRad, bearingRad, limits);
  const rangePc = Math.max(length(wanted), minPc, distanceToTurn(turnRad, pace));
  return legAt(turnRad, bearingRad, clamp(rangePc, SPAWN_RANGE_PC.min, SPAWN_RANGE_PC.max));
}

/** The part of a leg after its turn. Its x, y and z are a unit vector. */
export interface StraightSegment extends Vec3 {
  /** It starts this far ahead of the leg's own start. */
  readonly startPc: number;
  readonly lengthPc: number;
}

export function straightSegmentOf({ x, y, z }: Leg, startPc: number): StraightSegment {
  const ahead = z - startPc;
  const lengthPc = Math.sqrt(x * x + y * y + ahead * ahead);
  return { x: x / lengthPc, y: y / lengthPc, z: ahead / lengthPc, startPc, lengthPc };
}

/** The ship at the end of a leg, having turned onto its straight segment by the shortest way. */
export function arrivalOf(leg: Leg, straight: StraightSegment, from: Pose): Pose {
  return {
    position: endOf(leg, from),
    orientation: turn(from.orientation, { x: straight.y, y: -straight.x, z: 0, w: 1 + straight.z }),
  };
}
