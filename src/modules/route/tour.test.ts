// Small samples of what `npm run bench:chase` measures, with limits loose enough for them.

import { PLAN } from '@/constants/route';
import { seededRandom } from '@/models/random';
import { RAD_PER_DEG } from '@/models/scalar';
import { dot, length } from '@/models/vec3';
import { startFlight } from '@/modules/flight/step';
import { realCatalog } from '@bench/catalog';
import { flyCaptioned } from '@bench/chase/captions';
import { flyCareer, summarise } from '@bench/chase/careers';
import { flyCrowd, secondsToGetHome } from '@bench/chase/crowd';
import { afterPrizes, fly, percent } from '@bench/chase/fly';
import { arrowKeys } from '@bench/chase/hands';
import { isLegal, prizeSeenIn, showsPlainly } from '@bench/chase/measures';
import { playerFor, QUICK } from '@bench/chase/players';
import { firstFlight } from '@bench/flights';
import { normalize } from '@bench/poses';
import { median } from '@bench/report';
import { controlsAt } from '@bench/thumbs';
import { flightToward, flownFor, fromStart, hold } from '@test/flying';

import { legTo } from './leg';

const SEEDS = [901, 902, 903, 904, 905, 906];
const starNamed = (wanted) => realCatalog.namedStars.find(({ name }) => name === wanted);
const flightTo = (name, seed) =>
  startFlight(seed, { destination: starNamed(name), seenBefore: {} });

test.each([
  ['the crowd', 35, {}, undefined],
  ['players with a 30 pt drag', 15, { longestDragPt: 30 }, undefined],
  ['players with the arrow keys', 25, {}, arrowKeys],
])('none of %s is left circling at %d pc/s', (_, speed, traits, hand) => {
  const results = flyCrowd(SEEDS, (seed) => playerFor(seed, speed, traits, hand));
  expect(results.longestWaitSec).toBeLessThan(20);
  expect(results.firstPass).toBeGreaterThan(78);
  expect(results.leaveView).toBeLessThan(10);
});

test('a quick player with a 30 pt drag is led home from 1,000 pc at full speed', () => {
  const player = playerFor(1, 50, { ...QUICK, longestDragPt: 30 });
  expect(secondsToGetHome(1, player)).toBeLessThan(60);
});

test('careers, upright and sideways, reach each destination by varied routes among the stars', () => {
  const summary = summarise([901, 902].map((seed) => flyCareer(seed, 15, 8, 20)));
  expect(summary.reached).toBe(100);
  expect(summary.seen).toBeGreaterThan(90);
  expect(summary.starsInView).toBeGreaterThan(55);
  expect(summary.repeatedTurns).toBeLessThan(45);
});

test.each([35, 50])('a long flight at %d pc/s keeps coming back among the stars', (speed) => {
  for (const seed of SEEDS.slice(0, 2)) {
    const [{ chases }] = flyCareer(seed, speed, 1, 120);
    const isHome = ({ camera }) => length(camera.position) < 100;
    const returns = chases.filter(({ start, end }) => !isHome(start) && isHome(end));
    expect(returns.length).toBeGreaterThanOrEqual(5);
  }
});

test('the farthest star is reached within forty prizes', () => {
  const chases = fly(flightTo('The Garnet Star', 1), playerFor(1, 25, QUICK), afterPrizes(40));
  expect(chases.at(-1).end.stats.namedStarsPassed).toContain('The Garnet Star');
});

test('the way to a star is a slight zigzag, so that the gem does not hide it', () => {
  const apartDeg = SEEDS.flatMap((seed) =>
    fly(flightTo('Deneb', seed), playerFor(seed, 15, QUICK), afterPrizes(4)).map(({ start }) => {
      const star = legTo(starNamed('Deneb'), start.camera);
      return Math.acos(dot(normalize(star), normalize(prizeSeenIn(start)))) / RAD_PER_DEG;
    }),
  );
  expect(percent(apartDeg, (degrees) => degrees > 4)).toBeGreaterThan(85);
  expect(median(apartDeg)).toBeLessThan(12);
});

test('at a cruise, captioned stars are in view, and a destination is passed with hands off', () => {
  const flights = SEEDS.map((seed) => flyCaptioned(seed, 15));
  const frames = flights.flatMap(({ captions }) => captions.flatMap(({ inView }) => inView));
  const arrivals = flights.flatMap((flight) => flight.arrivals);
  expect(percent(frames, Boolean)).toBeGreaterThan(60);
  expect(arrivals.length).toBeGreaterThan(SEEDS.length);
  expect(percent(arrivals, ({ isCaptioned }) => isCaptioned)).toBe(100);
  expect(percent(arrivals, ({ isCalm }) => isCalm)).toBeGreaterThan(70);
});

test('a player who keeps wandering off still gets legal prizes in plain view', () => {
  const faulty = SEEDS.flatMap((seed) => {
    const { pilot, layout } = playerFor(seed, 15);
    const random = seededRandom(seed);
    let [frame, detour] = [0, null];
    const wanderer = (...screen) => {
      const drag = { x: 200 * random() - 100, y: 200 * random() - 100 };
      if (frame++ % 120 === 0) detour = random() < 0.15 && controlsAt(random(), drag);
      const chasing = pilot(...screen);
      return detour || chasing;
    };
    return fly(firstFlight(seed), { pilot: wanderer, layout }, afterPrizes(15))
      .map(({ end }) => prizeSeenIn(end))
      .filter((prize) => !isLegal(prize) || !showsPlainly(prize, layout.clearView, 19));
  });
  expect(faulty).toEqual([]);
});

test('each prize has a seed, and so an id, of its own', () => {
  const chases = fly(firstFlight(1), playerFor(1, 15), afterPrizes(20));
  expect(new Set(chases.map(({ start }) => start.prize.id)).size).toBe(20);
});

describe('planning', () => {
  const depths = (steps) => steps.map(({ flight }) => flight.route.plan?.depth);
  const onCourse = flightToward(fromStart({ z: 60 }));

  test('is spread over the frames of a leg, and then rests', () => {
    const steps = hold(onCourse, controlsAt(0), 2);
    const finishedAt = depths(steps).indexOf(PLAN.depth);
    expect(finishedAt).toBeGreaterThan(5 * PLAN.depth);
    expect(steps.at(-1).flight.route).toBe(steps[finishedAt].flight.route);
  });

  test('is dropped when the ship goes off course', () => {
    const planned = flownFor(onCourse, controlsAt(0), 2);
    const turning = depths(hold(planned, controlsAt(0, { x: 20, y: 0 }), 0.5));
    expect([turning[0], turning.at(-1)]).toEqual([PLAN.depth, undefined]);
  });
});
