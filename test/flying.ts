import { fromCameraFrame, START_CAMERA } from '@/models/camera';
import { axesOf } from '@/models/quat';
import { stepFlight } from '@/modules/flight/step';
import { firstFlight } from '@bench/flights';
import { layoutFor } from '@bench/screens';
import { controlsAt } from '@bench/thumbs';

const { clearView } = layoutFor();
export const worldOf = (namedStars = []) => ({ namedStars, clearView });

/** A point given as x to the right of the camera, y above it and z ahead. */
export const seenFrom = (camera, { x = 0, y = 0, z = 0 }) =>
  fromCameraFrame({ x, y, z }, camera.position, axesOf(camera.orientation));
export const fromStart = (local) => seenFrom(START_CAMERA, local);

export function flightToward(position, camera = START_CAMERA) {
  const flight = firstFlight(1);
  const moved = { ...flight, camera, prize: { ...flight.prize, position } };
  return { ...stepFlight(moved, controlsAt(camera.throttle), 0, worldOf()).flight, nearby: null };
}

/** Every step of holding the controls still for a while. */
export function hold(start, controls, seconds, { hertz = 60, world = worldOf() } = {}) {
  let flight = start;
  return Array.from({ length: Math.round(seconds * hertz) }, () => {
    const step = stepFlight(flight, controls, 1 / hertz, world);
    flight = step.flight;
    return step;
  });
}

export const flownFor = (...args) => hold(...args).at(-1).flight;
