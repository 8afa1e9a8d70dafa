'worklet';

import { clamp, RAD_PER_DEG } from './scalar';

// The most used of these call no others, because on Hermes a call costs more than the arithmetic.

export interface Vec3 {
  readonly x: number;
  readonly y: number;
  readonly z: number;
}

export const ORIGIN: Vec3 = { x: 0, y: 0, z: 0 };

export function subtract(a: Vec3, b: Vec3): Vec3 {
  return { x: a.x - b.x, y: a.y - b.y, z: a.z - b.z };
}

export function scale(v: Vec3, factor: number): Vec3 {
  return { x: v.x * factor, y: v.y * factor, z: v.z * factor };
}

export function addScaled(a: Vec3, b: Vec3, factor: number): Vec3 {
  return { x: a.x + b.x * factor, y: a.y + b.y * factor, z: a.z + b.z * factor };
}

export function dot(a: Vec3, b: Vec3): number {
  return a.x * b.x + a.y * b.y + a.z * b.z;
}

export function length({ x, y, z }: Vec3): number {
  return Math.sqrt(x * x + y * y + z * z);
}

export function distance(a: Vec3, b: Vec3): number {
  const x = a.x - b.x;
  const y = a.y - b.y;
  const z = a.z - b.z;
  return Math.sqrt(x * x + y * y + z * z);
}

/** The squared distance from `point` to the nearest point of the segment. */
export function distanceSqToSegment(point: Vec3, start: Vec3, end: Vec3): number {
  const path = subtract(end, start);
  const offset = subtract(point, start);
  const pathSq = path.x * path.x + path.y * path.y + path.z * path.z;
  const along = pathSq === 0 ? 0 : clamp(dot(offset, path) / pathSq, 0, 1);
  const x = offset.x - path.x * along;
  const y = offset.y - path.y * along;
  const z = offset.z - path.z * along;
  return x * x + y * y + z * z;
}

/** The unit vector toward a place in the sky. */
export function fromEquatorial(rightAscensionDeg: number, declinationDeg: number): Vec3 {
  const longitude = rightAscensionDeg * RAD_PER_DEG;
  const latitude = declinationDeg * RAD_PER_DEG;
  return {
    x: Math.cos(latitude) * Math.cos(longitude),
    y: Math.cos(latitude) * Math.sin(longitude),
    z: Math.sin(latitude),
  };
}
