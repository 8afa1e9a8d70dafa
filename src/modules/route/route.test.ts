import { assert, property } from 'fast-check';

import { START_CAMERA, toCameraFrame } from '@/models/camera';
import { axesOf } from '@/models/quat';
import { RAD_PER_DEG } from '@/models/scalar';
import { distance, distanceSqToSegment, length, ORIGIN } from '@/models/vec3';
import { isOnScreen, overlaps, project, squareAround } from '@/models/viewport';
import { realCatalog } from '@bench/catalog';
import { layoutFor } from '@bench/screens';
import { between, camera, seed } from '@test/arbitraries';
import { fromStart } from '@test/flying';

import { endOf } from './leg';
import { START_PACE } from './pace';
import { nextLeg, startRoute } from './route';

const localTo = (from, point) => toCameraFrame(point, from.position, axesOf(from.orientation));
const offCentreDeg = (local) => Math.acos(local.z / length(local)) / RAD_PER_DEG;
const { clearView } = layoutFor();

/** The next prize for a ship that gave the route no time to plan. */
const next = (from, value, namedStars = [], passed = [], pace = START_PACE) =>
  nextLeg(startRoute(START_CAMERA, value), { camera: from, namedStars, passed, clearView, pace })
    .prize;

function expectLegal(local) {
  expect(length(local)).toBeGreaterThanOrEqual(40 - 1e-9);
  expect(length(local)).toBeLessThanOrEqual(80 + 1e-9);
  expect(offCentreDeg(local)).toBeLessThanOrEqual(30 + 1e-6);
}

test.each([60, 3000])(
  'every spawn is 40 to 80 pc away and within 30°, up to %d pc out',
  (rangePc) => {
    assert(
      property(camera(rangePc), seed, (from, value) => {
        expectLegal(localTo(from, next(from, value, realCatalog.namedStars)));
      }),
    );
  },
);

test.each([
  [320, 568],
  [390, 844],
  [844, 390],
  [568, 320],
])('the first prize is legal, off centre and in the clear at %d×%d', (width, height) => {
  const { viewport, clearView, gauge, radarCentre } = layoutFor({ width, height });
  assert(
    property(seed, (value) => {
      const local = localTo(START_CAMERA, startRoute(START_CAMERA, value).prize);
      const at = project(local, viewport);
      expectLegal(local);
      expect(offCentreDeg(local)).toBeGreaterThan(10);
      expect(isOnScreen(at, viewport, 15) && at.y > clearView.area.y + 15).toBe(true);
      expect(overlaps(squareAround(at, 15), gauge)).toBe(false);
      expect(distance({ ...at, z: 0 }, { ...radarCentre, z: 0 })).toBeGreaterThan(90);
    }),
  );
});

test('every leg leaves 0.62 s to react, and time for its turn at 0.58 of the pilot’s rate', () => {
  assert(
    property(
      camera(300),
      seed,
      between(1, 50),
      between(0.48, 0.72),
      (from, value, speed, turnRate) => {
        const local = localTo(
          from,
          next(from, value, realCatalog.namedStars, [], { speed, turnRate }),
        );
        const turnSec = (offCentreDeg(local) * RAD_PER_DEG) / (0.58 * turnRate);
        expectLegal(local);
        expect(length(local) / speed).toBeGreaterThan(0.62 + turnSec - 1e-6);
      },
    ),
  );
});

test('far out, the route bends toward the Sun', () => {
  const passingBy = { ...START_CAMERA, position: fromStart({ x: 500 }) };
  assert(
    property(seed, (value) => {
      const local = localTo(passingBy, next(passingBy, value));
      expect(local.x / length(local)).toBeLessThan(-0.2);
    }),
  );
});

test('a plan whose prize would start behind the radar gives way to another hard turn home', () => {
  const outbound = { ...START_CAMERA, position: fromStart({ y: 200, z: 300 }) };
  const sideways = layoutFor({ width: 844, height: 390 }).clearView;
  const context = {
    camera: outbound,
    namedStars: [],
    passed: [],
    clearView: sideways,
    pace: START_PACE,
  };
  const placed = (planned) => {
    const plan = { seed: 1, choice: endOf(planned, outbound) };
    return localTo(outbound, nextLeg({ ...startRoute(START_CAMERA, 1), plan }, context).prize);
  };
  const [inTheClear, behindRadar] = [
    { x: 20, y: 0, z: 72 },
    { x: 0, y: -24, z: 72 },
  ];
  expect(distance(placed(inTheClear), inTheClear)).toBeCloseTo(0);
  expect(offCentreDeg(placed(behindRadar))).toBeGreaterThan(20);
  expect(placed(behindRadar).y).toBeLessThan(0);
});

test('the route leads past a named star, unless that was passed already', () => {
  const star = { id: 7, name: 'Beacon', mag: 1, ...fromStart({ x: -6, y: 6, z: 30 }) };
  const timesLedPast = (passed) =>
    Array.from({ length: 100 }, (_, value) => next(START_CAMERA, value, [star], passed)).filter(
      (prize) => distanceSqToSegment(star, ORIGIN, prize) < 25,
    ).length;
  expect(timesLedPast([])).toBeGreaterThan(80);
  expect(timesLedPast(['Beacon'])).toBeLessThan(25);
});

test('routes differ from seed to seed', () => {
  const prizes = [1, 2, 3, 4, 5].map(
    (value) => next(START_CAMERA, value, realCatalog.namedStars).x,
  );
  expect(new Set(prizes).size).toBe(5);
});
