import { assert, property } from 'fast-check';
import { quat, vec3 } from 'gl-matrix';

import { normalize } from '@bench/poses';
import { orientation, vector } from '@test/arbitraries';

import { fromCameraFrame, START_CAMERA, toCameraFrame } from './camera';
import { axesOf, facing, fromRotationVector, turn } from './quat';
import { addScaled, distance, distanceSqToSegment, dot, length, subtract } from './vec3';

const list = (value) => Object.values(value);
const expectClose = (ours, theirs) =>
  expect(list(ours)).toEqual([...theirs].map((value) => expect.closeTo(value, 6)));
const direction = vector(1).filter((v) => length(v) > 0.01);

test('vector arithmetic agrees with gl-matrix', () => {
  assert(
    property(direction, vector(100), (a, b) => {
      expectClose(subtract(a, b), vec3.subtract([], list(a), list(b)));
      expectClose(addScaled(a, b, 0.3), vec3.scaleAndAdd([], list(a), list(b), 0.3));
      expectClose(normalize(a), vec3.normalize([], list(a)));
      expect(dot(a, b)).toBeCloseTo(vec3.dot(list(a), list(b)), 6);
      expect(distance(a, b)).toBeCloseTo(vec3.distance(list(a), list(b)), 6);
    }),
  );
});

test('rotations agree with gl-matrix', () => {
  assert(
    property(orientation, direction, (q, spin) => {
      const by = quat.setAxisAngle([], list(normalize(spin)), length(spin));
      expectClose(turn(q, fromRotationVector(spin)), quat.multiply([], list(q), by));
      expectClose(axesOf(q).right, vec3.transformQuat([], [1, 0, 0], list(q)));
      expectClose(axesOf(q).up, vec3.transformQuat([], [0, 1, 0], list(q)));
      expectClose(axesOf(q).forward, vec3.transformQuat([], [0, 0, -1], list(q)));
    }),
  );
});

test('facing a direction looks along it, level and with north up', () => {
  assert(
    property(direction.map(normalize), (heading) => {
      const { forward, right, up } = axesOf(facing(heading));
      expectClose(forward, list(heading));
      expect(right.z).toBeCloseTo(0, 6);
      expect(up.z).toBeGreaterThanOrEqual(-1e-9);
    }),
  );
});

test("a point returns from the camera's frame unchanged", () => {
  const axes = axesOf(START_CAMERA.orientation);
  assert(
    property(vector(100), vector(100), (point, viewpoint) => {
      expectClose(
        fromCameraFrame(toCameraFrame(point, viewpoint, axes), viewpoint, axes),
        list(point),
      );
    }),
  );
});

test.each([
  ['beside it', { x: 5, y: 2, z: 0 }, 4],
  ['before its start', { x: -3, y: 0, z: 0 }, 9],
  ['past its end', { x: 11, y: 0, z: 1 }, 2],
])('the distance to a segment, from %s', (_, point, expected) => {
  expect(distanceSqToSegment(point, { x: 0, y: 0, z: 0 }, { x: 10, y: 0, z: 0 })).toBe(expected);
});
