import { assert, property } from 'fast-check';

import { START_CAMERA, toCameraFrame } from '@/models/camera';
import { axesOf } from '@/models/quat';
import { RAD_PER_DEG } from '@/models/scalar';
import { distance, distanceSqToSegment, length, ORIGIN } from '@/models/vec3';
import { isOnScreen, overlaps, project, squareAround } from '@/models/viewport';
import { realCatalog } from '@bench/catalog';
import { showsPlainly } from '@bench/chase/measures';
import { firstFlight } from '@bench/flights';
import { layoutFor } from '@bench/screens';
import { between, camera, seed } from '@test/arbitraries';
import { fromStart } from '@test/flying';

import { endOf } from './leg';
import { START_PACE } from './pace';
import { nextLeg } from './route';

const localTo = (from, point) => toCameraFrame(point, from.position, axesOf(from.orientation));
const offCentreDeg = (local) => Math.acos(local.z / length(local)) / RAD_PER_DEG;
const { clearView } = layoutFor();

const HOME = { name: 'Home', ...ORIGIN };
const routeHome = (value) => ({ ...firstFlight(value).route, destination: HOME });

/** The next prize for a ship that gave the route no time to plan. */
const next = (from, value, namedStars = [], passed = [], pace = START_PACE) =>
  nextLeg(routeHome(value), { camera: from, namedStars, passed, clearView, pace }).prize;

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
      const local = localTo(START_CAMERA, firstFlight(value).route.prize);
      const at = project(local, viewport);
      expectLegal(local);
      expect(offCentreDeg(local)).toBeGreaterThan(10);
      expect(isOnScreen(at, viewport, 15) && at.y > clearView.area.y + 15).toBe(true);
      expect(overlaps(squareAround(at, 15), gauge)).toBe(false);
      expect(distance({ ...at, z: 0 }, { ...radarCentre, z: 0 })).toBeGreaterThan(90);
    }),
  );
});

test('every leg leaves 0.62 s to react, and time for its turn at 0.56 of the pilot’s rate', () => {
  assert(
    property(
      camera(300),
      seed,
      between(1, 50),
      between(0.3, 0.75),
      between(0, 1.5),
      (from, value, speed, turnRate, extraSec) => {
        const local = localTo(
          from,
          next(from, value, realCatalog.namedStars, [], { speed, turnRate, extraSec }),
        );
        const turnSec = (offCentreDeg(local) * RAD_PER_DEG) / (0.56 * turnRate);
        expectLegal(local);
        expect(length(local) / speed).toBeGreaterThan(0.62 + turnSec - 1e-6);
        expect(length(local)).toBeGreaterThan(
          Math.min(80, speed * (0.62 + extraSec + turnSec)) - 1e-6,
        );
      },
    ),
  );
});

test.each([
  [0, 20],
  [15, 29],
  [50, 41],
])('at %d pc/s a new gem starts %d pt inside the plain view', (speed, marginPt) => {
  assert(
    property(camera(300), seed, (from, value) => {
      const prize = next(from, value, [], [], { speed, turnRate: 0.75, extraSec: 0 });
      expect(showsPlainly(localTo(from, prize), clearView, marginPt - 1e-6)).toBe(true);
    }),
  );
});

test('far out, the route bends toward its destination', () => {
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
    const plan = { seed: 1, bestNextPrize: endOf(planned, outbound) };
    return localTo(outbound, nextLeg({ ...routeHome(1), plan }, context).prize);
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

test.each(['Left', 'Right'])(
  'of two stars, the route leaves out %s if the player has seen it',
  (seen) => {
    const stars = Object.entries({ Left: -8, Right: 8 }).map(([name, x]) => ({
      id: 7,
      name,
      mag: 1,
      ...fromStart({ x, z: 30 }),
    }));
    const context = {
      camera: START_CAMERA,
      namedStars: stars,
      passed: [],
      clearView,
      pace: START_PACE,
    };
    const { prize } = nextLeg({ ...routeHome(1), seenBefore: { [seen]: true } }, context);
    const leftOut = stars.filter((star) => distanceSqToSegment(star, ORIGIN, prize) > 25);
    expect(leftOut.map(({ name }) => name)).toEqual([seen]);
  },
);

test('routes differ from seed to seed', () => {
  const prizes = [1, 2, 3, 4, 5].map(
    (value) => next(START_CAMERA, value, realCatalog.namedStars).x,
  );
  expect(new Set(prizes).size).toBe(5);
});
