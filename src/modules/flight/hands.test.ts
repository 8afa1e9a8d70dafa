import { array, assert, constantFrom, property, record } from 'fast-check';

import { between } from '@test/arbitraries';

import { NO_HANDS, thumbsOf, withZone } from './hands';
import { land, lift, move } from './zone';

/** Works one control. Fingers have names, and move a point at a time as real ones do. */
function zone(control) {
  const places = {};
  const send = (change, id) => {
    const next = change(self.hands[control], { id, ...places[id] });
    self.hands = withZone(self.hands, control, next, self.isPaused);
    return self;
  };
  const self = {
    hands: NO_HANDS,
    isPaused: false,
    land(id, x = 100, y = 500) {
      places[id] = { x, y };
      return send(land, id);
    },
    drag(id, right, down) {
      const [from, steps] = [places[id], Math.ceil(Math.hypot(right, down))];
      for (let step = 1; step <= steps; step++) {
        places[id] = { x: from.x + (right * step) / steps, y: from.y + (down * step) / steps };
        send(move, id);
      }
      return self;
    },
    lift: (id) => send(lift, id),
    offset: () => thumbsOf(self.hands).stick?.offset ?? null,
    throttle: () => thumbsOf(self.hands).throttle,
  };
  return self;
}

describe('steering', () => {
  test('answers the first point of a drag, also beside a finger that was resting', () => {
    expect(zone('steering').land('thumb').drag('thumb', 1, 0).offset()).toEqual({ x: 1, y: 0 });
    const shared = zone('steering').land('palm', 10, 700).drag('palm', 2, 2).land('thumb');
    expect(shared.drag('thumb', 0, -1).offset()).toEqual({ x: 0, y: -1 });
  });

  test('stops when the thumb lifts, though a finger rests and trembles there', () => {
    const hand = zone('steering').land('thumb').drag('thumb', 45, 0).land('palm', 10, 700);
    expect(hand.drag('palm', 0, 30).offset()).toEqual({ x: 45, y: 0 });
    expect(hand.lift('thumb').drag('palm', 3, 3).offset()).toBeNull();
  });

  test('passes to the thumb, with its whole drag, from a palm that rolled as it landed', () => {
    const hand = zone('steering').land('palm', 10, 700).drag('palm', 14, 0).land('thumb');
    expect(hand.drag('thumb', -20, 0).offset()).toEqual({ x: -20, y: 0 });
  });

  test('is the same whenever other fingers land, tremble and lift during a drag', () => {
    const others = record({ id: constantFrom('a', 'b'), x: between(-4, 4), y: between(-4, 4) });
    assert(
      property(array(others, { minLength: 1, maxLength: 12 }), (touches) => {
        const hand = zone('steering').land('thumb').drag('thumb', 20, 0);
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

  test('counts from where the thumb is when a pause ends, even if it landed in the pause', () => {
    const hand = Object.assign(zone('steering'), { isPaused: true });
    expect(hand.land('thumb').drag('thumb', 30, 0).offset()).toEqual({ x: 0, y: 0 });
    hand.isPaused = false;
    expect(thumbsOf(hand.drag('thumb', 1, 0).hands).stick).toEqual({
      origin: { x: 130, y: 500 },
      offset: { x: 1, y: 0 },
    });
  });
});

describe('the throttle', () => {
  test('takes 200 pt, holds on release and does not jump on a new touch', () => {
    const hand = zone('throttling').land('thumb').drag('thumb', 0, -100).lift('thumb');
    expect(thumbsOf(hand.hands)).toMatchObject({
      throttle: expect.closeTo(0.5),
      isThrottleHeld: false,
    });
    expect(hand.land('thumb', 300, 100).drag('thumb', 0, -10).throttle()).toBeCloseTo(0.55);
  });

  test('counts the first point back after an overshoot', () => {
    const hand = zone('throttling').land('thumb').drag('thumb', 0, -500);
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
    expect(play(zone('throttling')).drag('palm', 0, 5).throttle()).toBeCloseTo(0.8);
  });

  test('cannot be moved during a pause, nor by what was dragged then', () => {
    const hand = zone('throttling').land('thumb').drag('thumb', 0, -100);
    Object.assign(hand, { isPaused: true }).drag('thumb', 0, -50).isPaused = false;
    expect(hand.drag('thumb', 0, -2).throttle()).toBeCloseTo(0.51);
  });
});

test('a thumb counts as used after a real drag, and not after a tap or a tremble', () => {
  const steering = zone('steering').land('thumb').drag('thumb', 6, 6);
  const throttling = zone('throttling').land('thumb').drag('thumb', 0, -12);
  const used = () => [steering.hands.hasSteered, throttling.hands.hasThrottled];
  expect(used()).toEqual([false, false]);
  steering.drag('thumb', 15, 0).lift('thumb');
  throttling.drag('thumb', 0, -30).drag('thumb', 0, 60);
  expect(used()).toEqual([true, true]);
});
