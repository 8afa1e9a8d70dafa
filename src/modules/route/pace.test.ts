import { controlsAt } from '@bench/thumbs';
import { flightToward, flownFor, fromStart } from '@test/flying';

const start = flightToward(fromStart({ z: 200 }));

test('the pace follows a faster ship at once, and a slower one by 2 pc/s each second', () => {
  const fast = flownFor(start, controlsAt(1), 1 / 60);
  const braked = flownFor(fast, controlsAt(0), 3);
  expect([fast.pace.speed, braked.pace.speed]).toEqual([50, expect.closeTo(44)]);
});

test.each([
  [10, 0.48],
  [50, 0.6],
  [125, 0.75],
])('a %d pt drag is counted on for %d rad/s', (x, turnRate) => {
  expect(flownFor(start, controlsAt(0, { x, y: 0 }), 0.1).pace.turnRate).toBeCloseTo(turnRate);
});

test('one wild swipe is forgotten within 15 s', () => {
  const swiped = flownFor(start, controlsAt(0, { x: 125, y: 0 }), 0.1);
  expect(flownFor(swiped, controlsAt(0), 15, { hertz: 20 }).pace).toEqual(start.pace);
});
