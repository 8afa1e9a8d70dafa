import { assert, constantFrom, pre, property } from 'fast-check';

import { RAD_PER_DEG } from '@/models/scalar';
import { cueOf } from '@/modules/instruments/cue';
import { afterPrizes, fly } from '@bench/chase/fly';
import { playerFor, QUICK } from '@bench/chase/players';
import { controlsAt } from '@bench/thumbs';
import { between } from '@test/arbitraries';
import { flightToward, flownFor, fromStart, hold } from '@test/flying';

import { nextMissCue } from './missCue';
import { radarLabel } from './radarLabel';

const cueAt = (last, deg, distancePc, speed, onCourseSec = 0) =>
  nextMissCue(last, { offNoseRad: deg * RAD_PER_DEG, distancePc, speed, onCourseSec });
const changes = (values) => values.filter((value, at) => at === 0 || value !== values[at - 1]);

test.each([
  [51, 20, 15, true],
  [49, 21, 15, false],
  [90, 20, 3.6, true],
  [90, 20, 3.4, false],
  [90, 79, 50, true],
  [90, 81, 50, false],
  [89, 5, 15, false],
  [91, 5, 15, true],
])('at %d°, %d pc and %d pc/s, the cue comes on: %s', (deg, pc, speed, comesOn) => {
  expect(cueAt(null, deg, pc, speed).hasMissed).toBe(comesOn);
});

test.each([
  [5, 20, 0, true],
  [0, 20, 0.49, true],
  [0, 20, 0.5, false],
  [170, 79, 0, true],
  [170, 81, 0, false],
])('at %d° and %d pc, on course for %d s, the cue stays: %s', (deg, pc, onCourseSec, stays) => {
  expect(cueAt({ hasMissed: true }, deg, pc, 0, onCourseSec).hasMissed).toBe(stays);
});

test.each([
  [90, 3, 0, false, true],
  [90, 20, 3, false, true],
  [90, 8, 3, false, false],
  [90, 8, 3, true, true],
  [90, 3, 3, true, false],
  [179, 40, 50, true, false],
])('at %d°, %d pc and %d pc/s, "slow enough" goes from %s to %s', (deg, pc, speed, was, is) => {
  expect(cueAt({ hasMissed: true, canMakeTurn: was }, deg, pc, speed).canMakeTurn).toBe(is);
});

test('it never comes on while the path collects, however narrowly', () => {
  assert(
    property(
      between(1.2, 1.7),
      between(0.2, 1),
      constantFrom(0, 0, 60),
      constantFrom(20, 60, 120),
      (x, throttle, dragPt, hertz) => {
        const controls = controlsAt(throttle, { x: dragPt, y: 0 });
        const steps = hold(flightToward(fromStart({ x, z: 2 })), controls, 1.1, { hertz });
        const collectedAt = steps.findIndex(({ events }) => events.includes('collected'));
        pre(collectedAt > 0);
        expect(steps.slice(0, collectedAt).some(({ flight }) => flight.radar.hasMissed)).toBe(
          false,
        );
      },
    ),
  );
});

test("a recovery is talked through in three steps, while the radar's label keeps its words", () => {
  const missed = flownFor(flightToward(fromStart({ x: 5, z: 5 })), controlsAt(1), 0.5);
  const flights = [missed];
  fly(missed, playerFor(1, 35, QUICK), afterPrizes(1), ({ flight }) => flights.push(flight));
  const cued = flights.filter(({ radar }) => radarLabel(radar).endsWith(', slow down and turn'));
  const names = cued.map((flight) => cueOf(flight).name);
  expect([...new Set(names)]).toEqual(['slowDown', 'staySlow', 'onCourseStaySlow']);
  expect(names.length - 1 - names.lastIndexOf('staySlow')).toBeCloseTo(30, -0.5);
  expect(cued.filter(({ radar }) => radar.isTooSlow)).toEqual([]);
});

test('a player who flies on past the prize is told once, and then left to sightsee', () => {
  const past = hold(flightToward(fromStart({ x: 5, z: 40 })), controlsAt(1), 4);
  const touring = hold(past.at(-1).flight, controlsAt(1, { x: 100, y: 0 }), 6);
  const shown = [...past, ...touring].map(({ flight }) => flight.radar.hasMissed);
  expect(changes(shown)).toEqual([false, true, false]);
});
