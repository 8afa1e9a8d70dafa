'worklet';

import {
  AIM_ARCS_OPEN_DEG,
  MIN_PULSE_SEC,
  ON_COURSE_ENTER_PC,
  ON_COURSE_LEAVE_PC,
  PULSE_PC_PER_SEC,
  RADAR_FAR_PC,
  RADAR_NEAR_PC,
  TOO_SLOW_PC_PER_SEC,
} from '@/constants/radar';
import { type Camera, toCameraFrame } from '@/models/camera';
import { axesOf } from '@/models/quat';
import { clamp, RAD_PER_DEG } from '@/models/scalar';
import { length, type Vec3 } from '@/models/vec3';
import type { Point } from '@/models/viewport';

import { type MissCue, nextMissCue } from './missCue';

/** Within this angle of straight behind, rounding errors would flip the dot from side to side. */
const ASTERN_RAD = 1e-4;

export type RadarBand = 'far' | 'closer' | 'near';

export interface RadarReading extends MissCue {
  /** In radar radii from the centre, with y down as on the screen. */
  readonly dot: Point;
  readonly distancePc: number;
  readonly yawRad: number;
  readonly pitchRad: number;
  readonly band: RadarBand;
  readonly isBehind: boolean;
  /** While this holds, flying straight collects the prize. */
  readonly isOnCourse: boolean;
  /** How long that has held. */
  readonly onCourseSec: number;
  /** Rises evenly from 0 to 1 over the last degrees before the ship is on course. */
  readonly aimAccuracy: number;
  /** On course, but nearly stopped. */
  readonly isTooSlow: boolean;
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

/** `previous` is the last reading of the same prize, if there was one, `elapsedSec` ago. */
export function readRadar(
  camera: Camera,
  prize: Vec3,
  previous: RadarReading | null,
  elapsedSec: number,
): RadarReading {
  const local = toCameraFrame(prize, camera.position, axesOf(camera.orientation));
  const distancePc = length(local);
  const missPc = Math.hypot(local.x, local.y);
  const isBehind = local.z < 0;
  const isOnCourse =
    !isBehind && missPc < (previous?.isOnCourse ? ON_COURSE_LEAVE_PC : ON_COURSE_ENTER_PC);
  const offNoseRad = Math.atan2(missPc, local.z);
  const offCourseRad = offNoseRad - Math.asin(Math.min(1, ON_COURSE_ENTER_PC / distancePc));
  const dot = { x: local.x / distancePc, y: -local.y / distancePc };
  const onCourseSec = isOnCourse && previous?.isOnCourse ? previous.onCourseSec + elapsedSec : 0;
  const { speed } = camera;
  const missCue = nextMissCue(previous, { offNoseRad, distancePc, speed, onCourseSec });
  const { hasMissed, canMakeTurn } = missCue;
  return {
    dot: isBehind ? pinnedToRim(dot, previous) : dot,
    distancePc,
    yawRad: Math.atan2(local.x, local.z),
    pitchRad: Math.atan2(local.y, Math.hypot(local.x, local.z)),
    band: bandAt(distancePc),
    isBehind,
    isOnCourse,
    onCourseSec,
    aimAccuracy: clamp(1 - offCourseRad / (AIM_ARCS_OPEN_DEG * RAD_PER_DEG), 0, 1),
    hasMissed,
    canMakeTurn,
    isTooSlow: isOnCourse && !hasMissed && speed < TOO_SLOW_PC_PER_SEC,
  };
}

/** The centre mark's true size, in radar radii: a dot is inside it only when on course. */
export function centreMarkOf({ distancePc }: RadarReading): number {
  return Math.min(1, ON_COURSE_ENTER_PC / distancePc);
}

/** Rounded, but never to a distance in another colour's band. */
export function wholeParsecs({ distancePc, band }: RadarReading): number {
  const whole = Math.round(distancePc);
  if (band === 'far') return Math.max(whole, RADAR_FAR_PC + 1);
  return band === 'near' ? Math.min(whole, RADAR_NEAR_PC - 1) : whole;
}

/** Advancing a phase, from 0 to 1, keeps the rings smooth while their period changes. */
export function advancePulse(phase: number, distancePc: number, elapsedSec: number): number {
  return (phase + elapsedSec / Math.max(MIN_PULSE_SEC, distancePc / PULSE_PC_PER_SEC)) % 1;
}
