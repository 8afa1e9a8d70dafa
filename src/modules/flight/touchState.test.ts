import { array, assert, constantFrom, property, record } from 'fast-check';

import { between } from '@test/arbitraries';
import { BRISK, CREEP, SLOW, zone } from '@test/fingers';

import { thumbsOf } from './touchState';

describe('the throttle', () => {
  test('takes 200 pt, holds on release and does not jump on a new touch', () => {
    const hand = zone('throttleZone').land('thumb').drag('thumb', 0, -100).lift('thumb');
    expect(thumbsOf(hand.state)).toMatchObject({
      throttle: expect.closeTo(0.5),
      isThrottleHeld: false,
    });
    expect(hand.land('thumb', 300, 100).drag('thumb', 0, -10).throttle()).toBeCloseTo(0.55);
  });

  test('counts the first point back after an overshoot', () => {
    const hand = zone('throttleZone').land('thumb').drag('thumb', 0, -500);
    expect(hand.drag('thumb', 0, 1).throttle()).toBeCloseTo(0.995);
  });

  test.each([
    ['before the thumb', (hand) => hand.land('palm').land('thumb').drag('thumb', 0, -160)],
    ['just after it', (hand) => hand.land('thumb').land('palm').drag('thumb', 0, -160)],
    [
      'midway',
      (hand) => hand.land('thumb').drag('thumb', 0, -155).land('palm').drag('thumb', 0, -5),
    ],
  ])('gets the whole drag when a palm lands %s', (_, play) => {
    expect(play(zone('throttleZone')).drag('palm', 0, 5).throttle()).toBeCloseTo(0.8);
  });

  test('counts only the deliberate move of a finger that takes over, not what it crept before', () => {
    const hand = zone('throttleZone').land('thumb').drag('thumb', 0, -160).land('finger');
    expect(hand.drag('finger', 0, 161, CREEP).throttle()).toBeCloseTo(0.8);
    expect(hand.wait(1).drag('finger', 0, 30).throttle()).toBeCloseTo(0.65);
  });

  test('counts no move twice when control passes back', () => {
    const hand = zone('throttleZone').land('thumb').drag('thumb', 0, -100).land('finger');
    expect(hand.drag('finger', 0, 30).drag('thumb', 0, -1).throttle()).toBeCloseTo(0.35);
    expect(hand.drag('thumb', 0, -29).throttle()).toBeCloseTo(0.5);
  });

  test('cannot be moved during a pause, nor by what was dragged then', () => {
    const hand = zone('throttleZone').land('thumb').drag('thumb', 0, -100);
    Object.assign(hand, { isPaused: true }).drag('thumb', 0, -50).isPaused = false;
    expect(hand.drag('thumb', 0, -2).throttle()).toBeCloseTo(0.51);
  });
});

describe('whatever the fingers do', () => {
  const moves = array(
    record({
      id: constantFrom('thumb', 'palm', 'finger'),
      x: between(-40, 40),
      y: between(-40, 40),
      speed: constantFrom(1, CREEP, SLOW, BRISK),
      restSec: constantFrom(0, 0.2, 3),
    }),
    { minLength: 4, maxLength: 12 },
  );

  test.each(['steerZone', 'throttleZone'])('in the %s, creeping ones change nothing', (name) => {
    assert(
      property(moves, (steps) => {
        const alone = zone(name).land('thumb');
        const crowded = zone(name).land('palm').land('finger').land('thumb');
        for (const { id, x, y, speed, restSec } of steps) {
          if (id === 'thumb') [alone, crowded].forEach((hand) => hand.drag(id, x, y, speed));
          else crowded.wait(restSec).drag(id, x, y, Math.min(speed, CREEP));
          expect([crowded.offset(), crowded.throttle()]).toEqual([
            alone.offset(),
            alone.throttle(),
          ]);
        }
        crowded.lift('thumb').drag('palm', 0, -40, CREEP);
        expect([crowded.offset(), crowded.throttle()]).toEqual([null, alone.throttle()]);
      }),
    );
  });

  test('one point never moves the throttle by more than a takeover of 21 pt', () => {
    assert(
      property(moves, (steps) => {
        const hand = zone('throttleZone').land('palm').land('finger').land('thumb');
        hand.drag('thumb', 0, -100);
        let largestJump = 0;
        for (const { id, y, speed, restSec } of steps) {
          hand.wait(restSec);
          for (let moved = 0; moved < Math.abs(y); moved++) {
            const jump = hand.throttle() - hand.drag(id, 0, Math.sign(y), speed).throttle();
            largestJump = Math.max(largestJump, Math.abs(jump));
          }
        }
        expect(200 * largestJump).toBeLessThan(21.001);
      }),
    );
  });
});
