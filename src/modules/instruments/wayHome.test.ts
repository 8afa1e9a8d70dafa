import { START_CAMERA } from '@/models/camera';
import { eyeOf } from '@test/eye';
import { fromStart } from '@test/flying';

import { wayHomeFrom } from './wayHome';

const from = (local, last = null, elapsedSec = 1) =>
  wayHomeFrom(eyeOf({ ...START_CAMERA, position: fromStart(local) }), last, elapsedSec);

test('it fades in beyond the route, and out again', () => {
  expect(from({ z: 275 })).toBeNull();
  expect(from({ z: 285 }, null, 0.1).alpha).toBeCloseTo(0.2);
  expect(from({ z: 275 }, from({ z: 285 }), 0.1).alpha).toBeCloseTo(0.8);
});

test('it gives the distance and the shorter turn, and the place once the Sun is in front', () => {
  expect(from({ y: -300, z: 400 })).toMatchObject({
    distancePc: expect.closeTo(500),
    angleRad: expect.closeTo(-Math.PI / 2),
    at: null,
  });
  expect(from({ x: -100, z: -422 })).toMatchObject({
    angleRad: expect.closeTo(0),
    at: { x: expect.closeTo(295), y: expect.closeTo(422) },
  });
});

test('its arrow holds still while the Sun is dead astern', () => {
  const last = from({ y: -300, z: 400 });
  expect(from({ x: 1e-9, z: 400 }, last).angleRad).toBe(last.angleRad);
});
