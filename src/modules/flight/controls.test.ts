import { controlsAt } from '@bench/thumbs';

import {
  dragStick,
  dragThrottle,
  IDLE_THUMBS,
  pressStick,
  pressThrottle,
  releaseBoth,
  releaseThrottle,
  setLocked,
} from './thumbs';

describe('the steering law', () => {
  test.each([
    ['100 pt right', { x: 100, y: 0 }, {}, 1.2, 0],
    ['one point left, with no dead zone', { x: -1, y: 0 }, {}, -0.012, 0],
    ['50 pt up', { x: 0, y: -50 }, {}, 0, 0.6],
    ['50 pt up, inverted', { x: 10, y: -50 }, { invertPitch: true }, 0.12, -0.6],
    ['at half sensitivity', { x: 100, y: 100 }, { sensitivity: 0.5 }, 0.6, -0.6],
    ['each rate limited alone', { x: 100, y: 200 }, { sensitivity: 2 }, 1.5, -1.5],
  ])('%s', (_, offset, settings, yaw, pitch) => {
    expect(controlsAt(0, offset, settings).turn).toEqual({
      yaw: expect.closeTo(yaw, 9),
      pitch: expect.closeTo(pitch, 9),
    });
  });

  test('the rate that a thumb can reach falls with sensitivity, and never rises', () => {
    const rates = [0.5, 1, 2].map(
      (sensitivity) => controlsAt(0, null, { sensitivity }).reachableRate,
    );
    expect(rates).toEqual([0.75, 1.5, 1.5]);
  });
});

describe('the thumbs', () => {
  const up = (thumbs, points) => dragThrottle(thumbs, { x: 0, y: -points });
  const steering = dragStick(pressStick(IDLE_THUMBS, { x: 50, y: 400 }), { x: 30, y: -10 });

  test('the throttle takes 200 pt, holds on release and does not jump on a new touch', () => {
    const released = releaseThrottle(up(pressThrottle(IDLE_THUMBS), 100));
    expect(released.throttle).toBe(0.5);
    expect(up(pressThrottle(released), 10).throttle).toBeCloseTo(0.55);
  });

  test('after an overshoot the first point back counts', () => {
    expect(up(up(pressThrottle(IDLE_THUMBS), 500), -1).throttle).toBeCloseTo(0.995);
  });

  test('a thumb held through a pause resumes at zero, from where it now is', () => {
    const moved = dragStick(setLocked(steering, true), { x: 20, y: 0 });
    expect(dragStick(setLocked(moved, false), { x: 1, y: 0 }).stick).toEqual({
      origin: { x: 100, y: 390 },
      offset: { x: 1, y: 0 },
    });
  });

  test('the throttle cannot be moved during a pause', () => {
    expect(up(setLocked(up(pressThrottle(IDLE_THUMBS), 100), true), 50).throttle).toBe(0.5);
  });

  test('a thumb that was let go of moves nothing until it lands again', () => {
    const released = releaseBoth(pressThrottle(steering));
    expect(up(dragStick(released, { x: 300, y: 0 }), 300)).toEqual(released);
  });
});
