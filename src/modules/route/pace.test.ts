import { controlsAt } from '@bench/thumbs';
import { flightToward, flownFor, fromStart, hold } from '@test/flying';

import { paceAfterLeg, START_PACE } from './pace';

const start = flightToward(fromStart({ z: 200 }));
const dragged = (flight, x) => flownFor(flight, controlsAt(0, { x, y: 0 }), 0.1);

test('the pace follows a faster ship at once, and a slower one by 2 pc/s each second', () => {
  const fast = flownFor(start, controlsAt(1), 1 / 60);
  const braked = flownFor(fast, controlsAt(0), 3);
  expect([fast.pace.speed, braked.pace.speed]).toEqual([50, expect.closeTo(44)]);
});

test.each([
  [10, 0.3],
  [40, 0.3],
  [50, 0.6],
  [125, 0.75],
])('a %d pt drag is counted on for %d rad/s', (x, turnRate) => {
  expect(dragged(start, x).pace.turnRate).toBeCloseTo(turnRate);
});

test('one wild swipe fades to an ordinary drag within 15 s', () => {
  expect(flownFor(dragged(start, 125), controlsAt(0), 15, { hertz: 20 }).pace.turnRate).toBe(0.48);
});

describe('the extra time of a leg', () => {
  test.each([
    [0.6, 0.3, false, 0.8],
    [0.6, 9, false, 0.12],
    [0.1, 9, false, 0],
    [0.6, 9, true, 1.12],
    [1.4, 9, true, 1.5],
  ])(
    'from %d s, with %d s to spare and a miss %s, becomes %d s',
    (extraSec, spare, hasMissed, next) => {
      expect(paceAfterLeg({ ...START_PACE, extraSec, hasMissed }, spare)).toMatchObject({
        extraSec: expect.closeTo(next),
        hasMissed: false,
      });
    },
  );

  test('follows how long the course had held at the collection', () => {
    const steps = hold(flightToward(fromStart({ z: 66.5 })), controlsAt(1), 1.5);
    const { flight } = steps.find(({ events }) => events.includes('collected'));
    expect(flight.pace.extraSec).toBeCloseTo(0.6 + 0.4 * (0.8 - 1.3), 1);
  });

  test('remembers a miss after its cue has gone', () => {
    const { radar, pace } = flownFor(flightToward(fromStart({ x: 5, z: 10 })), controlsAt(1), 3);
    expect([radar.hasMissed, pace.hasMissed]).toEqual([false, true]);
  });
});
