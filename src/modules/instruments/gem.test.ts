import { assert, constantFrom, pre, property } from 'fast-check';

import { pointsApart } from '@/models/viewport';
import { LANDSCAPE, PORTRAIT } from '@bench/screens';
import { controlsAt } from '@bench/thumbs';
import { between, camera } from '@test/arbitraries';
import { eyeOf } from '@test/eye';
import { flightToward, flownFor, fromStart, hold, seenFrom } from '@test/flying';

import { gemIn } from './gem';

const gemOf = (flight, layout = PORTRAIT, ageSec = 9) =>
  gemIn(eyeOf(flight.camera, layout), flight.prize.position, ageSec);

test("with the aim point inside the gem's ring, letting go collects", () => {
  const miss = between(-1.8, 1.8);
  assert(
    property(camera(300), miss, miss, between(1.6, 80), (from, x, y, z) => {
      const flight = flightToward(seenFrom(from, { x, y, z }), from);
      const { at, ringPt } = gemOf(flight);
      pre(pointsApart(at, PORTRAIT.viewport.centre) < ringPt);
      expect(flownFor(flight, controlsAt(1), 1.7, { hertz: 20 }).stats.prizes).toBeGreaterThan(0);
    }),
    { numRuns: 300 },
  );
});

test('from afar, and whenever it will be missed, it is drawn exactly where it is', () => {
  const offsetOf = (local) => gemOf(flightToward(fromStart(local))).at.x - 195;
  expect(offsetOf({ x: 1, z: 20 })).toBeCloseTo(21.1);
  expect(offsetOf({ x: 1.5, z: 4 })).toBeCloseTo(158.25);
});

test('on course, it comes into the middle of the view with no jump, growing all the way', () => {
  assert(
    property(
      between(0, 1.39),
      between(0, 7),
      constantFrom(PORTRAIT, LANDSCAPE),
      (pc, side, layout) => {
        const start = flightToward(
          fromStart({ x: pc * Math.cos(side), y: pc * Math.sin(side), z: 20 }),
        );
        const gems = hold(start, controlsAt(0.55), 1.4)
          .filter(({ flight }) => flight.stats.prizes === 0)
          .map(({ flight }) => gemOf(flight, layout));
        const offCentre = gems.map(({ at }) => pointsApart(at, layout.viewport.centre));
        expect(Math.max(...offCentre)).toBeLessThan(390 / 6);
        expect(offCentre.at(-1)).toBeLessThan(15);
        gems.slice(1).forEach((gem, at) => {
          expect(pointsApart(gem.at, gems[at].at)).toBeLessThan(3);
          expect(gem.halfHeightPt).toBeGreaterThan(gems[at].halfHeightPt);
        });
        expect(gems.at(-1).halfHeightPt).toBeLessThan(72);
      },
    ),
    { numRuns: 20 },
  );
});

test('a new one grows from nothing in half a second', () => {
  const flight = flightToward(fromStart({ z: 60 }));
  const [born, soon, grown, later] = [0, 0.1, 0.5, 3].map(
    (age) => gemOf(flight, PORTRAIT, age).ringPt,
  );
  expect([born, grown]).toEqual([0, later]);
  expect(soon / grown).toBeCloseTo(0.5, 1);
});
