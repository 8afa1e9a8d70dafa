'worklet';

import {
  MIN_PULSE_SEC,
  ON_COURSE_ENTER_PC,
  ON_COURSE_LEAVE_PC,
  PULSE_PC_PER_SEC,
  RADAR_FAR_PC,
  RADAR_NEAR_PC,
} from '@/constants/radar';
import { type Camera, toCameraFrame } from '@/models/camera';
import { axesOf } from '@/models/quat';
import { length, type Vec3 } from '@/models/vec3';
import type { Point } from '@/models/viewport';

/** Nearer than this to dead astern, rounding would choose the side. */
const ASTERN_RAD = 1e-4;

export type RadarBand = 'far' | 'closer' | 'near';

export interface RadarReading {
  /** In radar radii from the centre, with y down as on the screen. */
  readonly dot: Point;
  readonly distancePc: number;
  readonly yawRad: number;
  readonly pitchRad: number;
  readonly band: RadarBand;
  readonly isBehind: boolean;
  /** While this holds, flying straight collects the prize. */
  readonly isOnCourse: boolean;
  /** The prize lies inside the turning circle, so steering alone would only orbit it. */
  readonly isSlowToTurn: boolean;
}

function bandAt(distancePc: number): RadarBand {
  if (distancePc > RADAR_FAR_PC) return 'far';
  return distancePc < RADAR_NEAR_PC ? 'near' : 'closer';
}

function pinnedToRim(dot: Point, previous: RadarReading | null): Point {
  const side = Math.hypot(dot.x, dot.y) < ASTERN_RAD && previous ? previous.dot : dot;
  const radius = Math.hypot(side.x, side.y);
  return radius === 0 ? { x: 1, y: 0 } : { x: side.x / radius, y: side.y / radius };
}

/** `previous` is the last reading of the same prize, if there was one. */
export function readRadar(
  camera: Camera,
  prize: Vec3,
  reachableRate: number,
  previous: RadarReading | null,
): RadarReading {
  const local = toCameraFrame(prize, camera.position, axesOf(camera.orientation));
  const distancePc = length(local);
  const missPc = Math.hypot(local.x, local.y);
  const isBehind = local.z < 0;
  const isOnCourse =
    !isBehind && missPc < (previous?.isOnCourse ? ON_COURSE_LEAVE_PC : ON_COURSE_ENTER_PC);
  const turningDiameterPc = (2 * camera.speed) / reachableRate;
  const dot = { x: local.x / distancePc, y: -local.y / distancePc };
  return {
    dot: isBehind ? pinnedToRim(dot, previous) : dot,
    distancePc,
    yawRad: Math.atan2(local.x, local.z),
    pitchRad: Math.atan2(local.y, Math.hypot(local.x, local.z)),
    band: bandAt(distancePc),
    isBehind,
    isOnCourse,
    isSlowToTurn: !isOnCourse && distancePc < turningDiameterPc * (missPc / distancePc),
  };
}

/** Advancing a phase, from 0 to 1, keeps the rings smooth while their period changes. */
export function advancePulse(phase: number, distancePc: number, elapsedSec: number): number {
  return (phase + elapsedSec / Math.max(MIN_PULSE_SEC, distancePc / PULSE_PC_PER_SEC)) % 1;
}
