import { array, assert, constantFrom, property, record } from 'fast-check';

import { between } from '@test/arbitraries';

import { NO_TOUCHES, thumbsOf, withZone } from './touchState';
import { afterRotation, land, lift, move } from './zone';

/** Speeds of a finger, in points a second. */
const [CREEP, SLOW, BRISK] = [3.5, 8, 200];

/** Works one control. Fingers have names, and move a point at a time as real ones do. */
function zone(name) {
  const places = {};
  let timeSec = 0;
  const send = (change, id) => {
    const next = change(self.state[name], { id, ...places[id], timeSec });
    self.state = withZone(self.state, name, next, self.isPaused);
    return self;
  };
  const self = {
    state: NO_TOUCHES,
    isPaused: false,
    land(id, x = 100, y = 500) {
      places[id] = { x, y };
      return send(land, id);
    },
    drag(id, right, down, speed = BRISK) {
      const [from, length] = [places[id], Math.hypot(right, down)];
      const steps = Math.ceil(length);
      for (let step = 1; step <= steps; step++) {
        places[id] = { x: from.x + (right * step) / steps, y: from.y + (down * step) / steps };
        timeSec += length / steps / speed;
        send(move, id);
      }
      return self;
    },
    wait(seconds) {
      timeSec += seconds;
      return self;
    },
    rotate() {
      for (const [id, { x, y }] of Object.entries(places)) places[id] = { x: y, y: 390 - x };
      return send(afterRotation);
    },
    lift: (id) => send(lift, id),
    offset: () => thumbsOf(self.state).stick?.offset ?? null,
    throttle: () => thumbsOf(self.state).throttle,
  };
  return self;
}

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
