'worklet';

import { type Camera, speedAt } from '@/models/camera';
import { axesOf, fromRotationVector, turn } from '@/models/quat';
import { addScaled, scale } from '@/models/vec3';

import type { Controls } from './controls';

/** Flies along the heading at the middle of the step, so the path is the same at any frame rate. */
export function moveCamera(camera: Camera, controls: Controls, stepSec: number): Camera {
  const { throttle } = controls;
  const speed = speedAt(throttle);
  const spin = { x: controls.turn.pitch, y: -controls.turn.yaw, z: 0 };
  const halfTurn = fromRotationVector(scale(spin, stepSec / 2));
  const midway = turn(camera.orientation, halfTurn);
  return {
    position: addScaled(camera.position, axesOf(midway).forward, speed * stepSec),
    orientation: turn(midway, halfTurn),
    throttle,
    speed,
  };
}
