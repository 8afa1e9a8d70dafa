'worklet';

import { length, type Vec3 } from './vec3';

export interface Quat {
  readonly x: number;
  readonly y: number;
  readonly z: number;
  readonly w: number;
}

/** A camera's own directions in the world. It looks along its negative z axis. */
export interface Axes {
  readonly right: Vec3;
  readonly up: Vec3;
  readonly forward: Vec3;
}

/** The turn about the direction of `rotation`, by its length in radians. */
export function fromRotationVector(rotation: Vec3): Quat {
  const angle = length(rotation);
  const factor = angle === 0 ? 0 : Math.sin(angle / 2) / angle;
  return {
    x: rotation.x * factor,
    y: rotation.y * factor,
    z: rotation.z * factor,
    w: Math.cos(angle / 2),
  };
}

/** Turns `q` about its own axes. The result is renormalised, so rounding never builds up. */
export function turn(q: Quat, by: Quat): Quat {
  const x = q.w * by.x + q.x * by.w + q.y * by.z - q.z * by.y;
  const y = q.w * by.y + q.y * by.w + q.z * by.x - q.x * by.z;
  const z = q.w * by.z + q.z * by.w + q.x * by.y - q.y * by.x;
  const w = q.w * by.w - q.x * by.x - q.y * by.y - q.z * by.z;
  const norm = Math.sqrt(x * x + y * y + z * z + w * w);
  return { x: x / norm, y: y / norm, z: z / norm, w: w / norm };
}

export function axesOf({ x, y, z, w }: Quat): Axes {
  return {
    right: { x: 1 - 2 * (y * y + z * z), y: 2 * (x * y + w * z), z: 2 * (x * z - w * y) },
    up: { x: 2 * (x * y - w * z), y: 1 - 2 * (x * x + z * z), z: 2 * (y * z + w * x) },
    forward: { x: -2 * (x * z + w * y), y: -2 * (y * z - w * x), z: 2 * (x * x + y * y) - 1 },
  };
}

/** The orientation that looks along the unit vector `heading`, with north up. */
export function facing(heading: Vec3): Quat {
  const aboutPole = Math.atan2(heading.y, heading.x) - Math.PI / 2;
  const fromSouthPole = Math.acos(-heading.z);
  return turn(
    fromRotationVector({ x: 0, y: 0, z: aboutPole }),
    fromRotationVector({ x: fromSouthPole, y: 0, z: 0 }),
  );
}
