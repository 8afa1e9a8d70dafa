import { PLAN } from '@/constants/route';
import { START_CAMERA } from '@/models/camera';
import { distance, length } from '@/models/vec3';
import { startFlight } from '@/modules/flight/step';
import { realCatalog } from '@bench/catalog';
import { chasePrizes } from '@bench/chase/fly';
import { humanTrial } from '@bench/chase/humans';
import { recovery } from '@bench/chase/misses';
import { laggingPilot } from '@bench/chase/pilots';
import { summarise } from '@bench/chase/summary';
import { flyTour, isLegal, prizeSeenIn, showsPlainly, starsMet } from '@bench/chase/tour';
import { wandering } from '@bench/chase/wanderer';
import { LANDSCAPE, PORTRAIT } from '@bench/screens';
import { controlsAt } from '@bench/thumbs';
import { flightToward, flownFor, fromStart, hold, worldOf } from '@test/flying';

const HERTZ = 30;
const SEEDS = [901, 902, 903, 904, 905];

/** The flight as each of its first 20 prizes is collected. */
function tour(seed, { clearView } = PORTRAIT, pilot = laggingPilot(15, HERTZ, true)) {
  const world = { namedStars: realCatalog.namedStars, clearView };
  return chasePrizes(startFlight(seed), 20, { pilot, hertz: HERTZ, world }).map((c) => c.flight);
}

test('at a cruise, tours are legal, varied, in plain view and rich in named stars', () => {
  const habits = { speed: 15, longestDragPt: 60 };
  const tours = [PORTRAIT, LANDSCAPE].flatMap((layout) =>
    SEEDS.map((seed) => flyTour(seed, humanTrial(habits, seed, layout))),
  );
  const summary = summarise(tours);
  const starLists = tours.map(({ chases }) => starsMet(chases.at(-1).flight).map(({ id }) => id));
  expect(summary).toMatchObject({ legal: 100, inPlainView: 100, firstPass: 100 });
  expect(summary.repeatedTurns).toBeLessThan(45);
  expect(summary.namedStars).toBeGreaterThan(16);
  expect(summary.startRed).toBeGreaterThan(35);
  expect(new Set(starLists.map(String)).size).toBe(tours.length);
});

test.each([
  [25, 40],
  [35, 60],
  [50, 60],
])(
  'a person who holds %d pc/s with a %d pt drag hits the prizes, and stays among the stars',
  (speed, longestDragPt) => {
    const summary = summarise(
      SEEDS.map((seed) => flyTour(seed, humanTrial({ speed, longestDragPt }, seed), 20)),
    );
    expect(summary.firstPass).toBeGreaterThanOrEqual(95);
    expect(summary.meanSpeed).toBeGreaterThan(0.9 * speed);
    expect(summary.hitsWithCue).toBeLessThanOrEqual(5);
    expect(summary.farthestPc).toBeLessThan(400);
    expect(summary.starsInView).toBeGreaterThan(50);
  },
);

test.each([15, 30, 50])(
  'after a miss at %d pc/s, a slow person is cued once and recovers',
  (speed) => {
    for (const seed of SEEDS) {
      const chase = recovery({ speed, longestDragPt: 40, lagSec: 0.35 }, seed);
      expect(chase).toMatchObject({ isCollected: true, missCues: 1 });
      expect(chase.seconds).toBeLessThan(9.5);
    }
  },
);

test('a player who wanders off still gets legal prizes in plain view', () => {
  const prizes = SEEDS.flatMap((seed) =>
    tour(seed, PORTRAIT, wandering(laggingPilot(15, HERTZ, true), HERTZ, seed)).map(prizeSeenIn),
  );
  expect(prizes.filter((p) => !isLegal(p) || !showsPlainly(p, PORTRAIT.clearView))).toEqual([]);
});

test('each prize has a seed, and so an id, of its own', () => {
  expect(new Set(tour(1).map(({ prize }) => prize.id)).size).toBe(20);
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

  test('leads past a star that is two legs on, unless the flight has passed it', () => {
    const star = { id: 7, name: 'Beacon', mag: 1, ...fromStart({ x: 25, y: 45, z: 115 }) };
    const timesMet = (namedStarsPassed) =>
      SEEDS.filter((seed) => {
        const start = startFlight(seed);
        const gaps = [];
        chasePrizes({ ...start, stats: { ...start.stats, namedStarsPassed } }, 4, {
          pilot: laggingPilot(15, 60, true),
          hertz: 60,
          world: worldOf([star]),
          watch: ({ camera }) => gaps.push(distance(camera.position, star)),
        });
        return Math.min(...gaps) < 5;
      }).length;
    expect(timesMet([])).toBe(5);
    expect(timesMet(['Beacon'])).toBeLessThan(2);
  });
});

test('a ship that is lost far out is led straight home, in long legs', () => {
  const camera = { ...START_CAMERA, position: fromStart({ x: 900, z: 900 }) };
  const lost = flownFor({ ...startFlight(1), camera }, controlsAt(0), 1 / 60);
  const trial = { pilot: laggingPilot(15, HERTZ, true), hertz: HERTZ, world: worldOf() };
  const [before, after] = chasePrizes(lost, 9, trial).slice(-2);
  const gainPc = length(before.flight.camera.position) - length(after.flight.camera.position);
  expect(gainPc).toBeGreaterThan(75);
});
