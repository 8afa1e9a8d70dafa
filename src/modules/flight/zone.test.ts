import { array, assert, constantFrom, property, record } from 'fast-check';

import { between } from '@test/arbitraries';
import { BRISK, CREEP, SLOW, zone } from '@test/fingers';

import { thumbsOf } from './touchState';

describe('steering', () => {
  test('answers the first point of a drag, also beside a finger that was resting', () => {
    expect(zone('steerZone').land('thumb').drag('thumb', 1, 0).offset()).toEqual({ x: 1, y: 0 });
    const shared = zone('steerZone').land('palm', 10, 700).drag('palm', 2, 2).land('thumb');
    expect(shared.drag('thumb', 0, -1).offset()).toEqual({ x: 0, y: -1 });
  });

  test('stops when the thumb lifts, though a finger rests and trembles there', () => {
    const hand = zone('steerZone').land('thumb').drag('thumb', 45, 0).land('palm', 10, 700);
    expect(hand.drag('palm', 0, 18).offset()).toEqual({ x: 45, y: 0 });
    expect(hand.lift('thumb').drag('palm', 3, 3).offset()).toBeNull();
  });

  test('passes to the thumb, with its whole drag, from a palm that rolled as it landed', () => {
    const hand = zone('steerZone').land('palm', 10, 700).drag('palm', 14, 0).land('thumb');
    expect(hand.drag('thumb', -20, 0).offset()).toEqual({ x: -20, y: 0 });
  });

  test('is the same whenever other fingers land, tremble and lift during a drag', () => {
    const others = record({ id: constantFrom('a', 'b'), x: between(-4, 4), y: between(-4, 4) });
    assert(
      property(array(others, { minLength: 1, maxLength: 12 }), (touches) => {
        const hand = zone('steerZone').land('thumb').drag('thumb', 20, 0);
        const down = new Set();
        for (const { id, x, y } of touches) {
          if (down.delete(id)) hand.drag(id, x, y).lift(id);
          else if (down.add(id)) hand.land(id, 30, 650).drag(id, x, y);
          hand.drag('thumb', -3, 0);
        }
        expect(hand.offset()).toEqual({ x: 20 - 3 * touches.length, y: 0 });
      }),
    );
  });

  test('ignores a palm that creeps after the thumb lets go, and answers the next small correction', () => {
    const hand = zone('steerZone').land('palm', 10, 700).land('thumb').drag('thumb', 50, 0);
    expect(hand.lift('thumb').drag('palm', 14, 0, CREEP).offset()).toBeNull();
    expect(hand.land('thumb').drag('thumb', -2, 0).offset()).toEqual({ x: -2, y: 0 });
  });

  test('answers a small correction beside a palm that crept there alone', () => {
    const hand = zone('steerZone').land('palm', 10, 700).drag('palm', 30, 0, CREEP);
    expect(hand.land('thumb').drag('thumb', -2, 0).offset()).toEqual({ x: -2, y: 0 });
  });

  test.each([SLOW, BRISK])(
    'passes from a finger that swung 90 pt and rests to a drag at %d pt/s',
    (speed) => {
      const hand = zone('steerZone').land('finger', 10, 700).drag('finger', 90, 0).land('thumb');
      expect(hand.drag('thumb', -60, 0, speed).offset()).toEqual({ x: -60, y: 0 });
    },
  );

  test('keeps an 8 pt drag when a palm lands and settles', () => {
    const hand = zone('steerZone').land('thumb').drag('thumb', 8, 0, SLOW).wait(2);
    expect(hand.land('palm', 10, 700).drag('palm', 5, 5).offset()).toEqual({ x: 8, y: 0 });
  });

  test('follows the thumb however slowly it drags, and however long it holds still', () => {
    const hand = zone('steerZone').land('palm', 10, 700).land('thumb').wait(5);
    expect(hand.drag('thumb', 30, 0, 1).wait(60).drag('thumb', 1, 0).offset()).toEqual({
      x: 31,
      y: 0,
    });
  });

  test('stays with a moving thumb while another finger slides as far', () => {
    const hand = zone('steerZone').land('thumb').drag('thumb', 5, 0).land('palm', 10, 700);
    for (let x = 6; x < 80; x++) {
      expect(hand.drag('thumb', 1, 0).drag('palm', 0, 1).offset()).toEqual({ x, y: 0 });
    }
  });

  test('starts again from under the thumb after a rotation', () => {
    const hand = zone('steerZone').land('palm', 10, 700).land('thumb').drag('thumb', 50, 0);
    expect(hand.rotate().drag('palm', 2, 0).offset()).toEqual({ x: 0, y: 0 });
    expect(hand.drag('thumb', 1, 0).drag('thumb', 30, 0).offset()).toEqual({ x: 30, y: 0 });
  });

  test('never passes to a palm that creeps in a pause, when the clock stands still', () => {
    const hand = zone('steerZone').land('palm', 10, 700).land('thumb').lift('thumb');
    hand.isPaused = true;
    expect(hand.drag('palm', 30, 0, Infinity).offset()).toBeNull();
  });

  test('counts from where the thumb is when a pause ends, even if it landed in the pause', () => {
    const hand = Object.assign(zone('steerZone'), { isPaused: true });
    expect(hand.land('thumb').drag('thumb', 30, 0).offset()).toEqual({ x: 0, y: 0 });
    hand.isPaused = false;
    expect(thumbsOf(hand.drag('thumb', 1, 0).state).stick).toMatchObject({
      origin: { x: 130, y: 500 },
      offset: { x: 1, y: 0 },
    });
  });
});
