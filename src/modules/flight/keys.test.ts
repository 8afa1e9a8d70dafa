import { RAD_PER_DEG } from '@/models/scalar';
import { controlsAt } from '@bench/thumbs';

import { pressKey, releaseKey, stepKeys } from './keys';

const press = (keys, action) => pressKey(keys, `${action} key`, action);
const tap = (keys, action) => releaseKey(press(keys, action), `${action} key`);

/** The last frame's keys and drag, with the totals of turn and throttle. */
function run(keys, seconds, framesPerSec = 60) {
  const result = { keys, offset: null, rightDeg: 0, upPt: 0 };
  for (let frame = 0; frame < seconds * framesPerSec; frame++) {
    const step = stepKeys(result.keys, 1 / framesPerSec);
    Object.assign(result, { keys: step.keys, offset: step.offset });
    result.rightDeg += controlsAt(0, step.offset).turn.yaw / framesPerSec / RAD_PER_DEG;
    result.upPt += step.throttleUpPt;
  }
  return result;
}

test.each([20, 30, 60, 120])(
  'at %d frames a second, a tap between two frames makes one small step',
  (rate) => {
    expect(run(tap(tap([], 'right'), 'faster'), 1, rate)).toEqual({
      keys: [],
      offset: null,
      rightDeg: expect.closeTo(0.825),
      upPt: expect.closeTo(10),
    });
  },
);

test('quick taps all count', () => {
  expect(run(['slower', 'slower', 'slower'].reduce(tap, []), 1).upPt).toBeCloseTo(-30);
});

test('holding builds up to the fastest turn, through auto-repeat, and stops on release', () => {
  const early = run(press([], 'left'), 0.5);
  expect(early.offset.x).toBeCloseTo(-55, 0);
  const late = run(press(early.keys, 'left'), 0.7);
  expect(late.offset).toEqual({ x: -125, y: 0 });
  expect(stepKeys(releaseKey(late.keys, 'left key'), 1 / 60).offset).toBeNull();
});

test('each arrow builds up alone, and opposite ones cancel', () => {
  const { keys } = run(press([], 'right'), 2);
  expect(run(press(keys, 'up'), 0.05).offset).toEqual({ x: 125, y: -12 });
  expect(run(['up', 'down'].reduce(press, []), 1).offset).toBeNull();
});
