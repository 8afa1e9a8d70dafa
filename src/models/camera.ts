'worklet';

import {
  MAX_SPEED_PC_PER_SEC,
  OPENING_STAR,
  START_OFFSET_DEG,
  WARP_SPEED_PC_PER_SEC,
} from '@/constants/flight';

import { type Axes, facing, type Quat } from './quat';
import { RAD_PER_DEG } from './scalar';
import { addScaled, fromEquatorial, ORIGIN, type Vec3 } from './vec3';

export interface Camera {
  readonly position: Vec3;
  readonly orientation: Quat;
  /** From 0 to 1. */
  readonly throttle: number;
  /** In parsecs a second. */
  readonly speed: number;
}

/** In radians a second. Yaw is positive to the right, and pitch upward. */
export interface TurnRates {
  readonly yaw: number;
  readonly pitch: number;
}

export const NOT_TURNING: TurnRates = { yaw: 0, pitch: 0 };

/** At the Sun, stopped, with north up, and nearly facing the destination. */
export function startCameraFor({ x, y, z }: Vec3): Camera {
  const rightAscensionDeg = Math.atan2(y, x) / RAD_PER_DEG + START_OFFSET_DEG.rightAscension;
  const declinationDeg =
    Math.atan2(z, Math.hypot(x, y)) / RAD_PER_DEG + START_OFFSET_DEG.declination;
  // At the pole itself no way is north.
  const heading = fromEquatorial(rightAscensionDeg, Math.max(declinationDeg, -89.9));
  return { position: ORIGIN, orientation: facing(heading), throttle: 0, speed: 0 };
}

/** The view of Orion that a first flight starts with. */
export const START_CAMERA = startCameraFor(
  fromEquatorial(OPENING_STAR.rightAscensionDeg, OPENING_STAR.declinationDeg),
);

export function speedAt(throttle: number): number {
  return throttle * throttle * MAX_SPEED_PC_PER_SEC;
}

export function throttleFor(speed: number): number {
  return Math.sqrt(speed / MAX_SPEED_PC_PER_SEC);
}

/** The throttle above which the ship is in warp. */
export const WARP_THROTTLE = throttleFor(WARP_SPEED_PC_PER_SEC);

export function isWarp(speed: number): boolean {
  return speed > WARP_SPEED_PC_PER_SEC;
}

/** Where `point` lies for a camera at `position`: x to its right, y above it and z ahead. */
export function toCameraFrame(point: Vec3, position: Vec3, { right, up, forward }: Axes): Vec3 {
  const x = point.x - position.x;
  const y = point.y - position.y;
  const z = point.z - position.z;
  return {
    x: x * right.x + y * right.y + z * right.z,
    y: x * up.x + y * up.y + z * up.z,
    z: x * forward.x + y * forward.y + z * forward.z,
  };
}

export function fromCameraFrame(local: Vec3, position: Vec3, axes: Axes): Vec3 {
  const across = addScaled(addScaled(position, axes.right, local.x), axes.up, local.y);
  return addScaled(across, axes.forward, local.z);
}
