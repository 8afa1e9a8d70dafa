import { integer, record, tuple } from 'fast-check';

import { speedAt } from '@/models/camera';
import { fromRotationVector } from '@/models/quat';

export const seed = integer();
/** Evenly spread, where fast-check's own doubles crowd around zero. */
export const between = (min, max) =>
  integer({ min: 0, max: 1e6 }).map((step) => min + ((max - min) * step) / 1e6);
export const vector = (size) =>
  record({ x: between(-size, size), y: between(-size, size), z: between(-size, size) });
export const orientation = vector(Math.PI).map(fromRotationVector);
export const camera = (rangePc) =>
  tuple(vector(rangePc), orientation, between(0, 1)).map(([position, facing, throttle]) => ({
    position,
    orientation: facing,
    throttle,
    speed: speedAt(throttle),
  }));
