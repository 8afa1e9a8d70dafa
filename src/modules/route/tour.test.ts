import { PLAN } from '@/constants/route';
import { START_CAMERA } from '@/models/camera';
import { distance, length } from '@/models/vec3';
import { startFlight } from '@/modules/flight/step';
import { realCatalog } from '@bench/catalog';
import { chasePrizes } from '@bench/chase/fly';
import { laggingPilot } from '@bench/chase/pilots';
import { isLegal, prizeSeenIn, repeatedTurns, showsPlainly, starsMet } from '@bench/chase/tour';
import { wandering } from '@bench/chase/wanderer';
import { median } from '@bench/report';
import { LANDSCAPE, PORTRAIT } from '@bench/screens';
import { controlsAt } from '@bench/thumbs';
import { flownFor, fromStart, hold, worldOf } from '@test/flying';

const HERTZ = 30;
const SEEDS = [901, 902, 903, 904, 905];
const shareOf = (facts) => facts.filter(Boolean).length / facts.length;

/** The flight as each of its first 20 prizes is collected. */
function tour(seed, { clearView } = PORTRAIT, pilot = laggingPilot(15, HERTZ, true)) {
  const world = { namedStars: realCatalog.namedStars, clearView };
  return chasePrizes(startFlight(seed), 20, { pilot, hertz: HERTZ, world }).map((c) => c.flight);
}

test.each([
  ['upright', PORTRAIT],
  ['sideways', LANDSCAPE],
])('held %s, a tour is legal, varied, in plain view and rich in named stars', (_, layout) => {
  const tours = SEEDS.map((seed) => tour(seed, layout));
  const prizes = tours.map((flights) => flights.map(prizeSeenIn));
  const inView = prizes.flat().map((prize) => showsPlainly(prize, layout.clearView));
  expect(shareOf(prizes.flat().map(isLegal))).toBe(1);
  expect(shareOf(inView)).toBeGreaterThanOrEqual(0.95);
  expect(shareOf(prizes.flatMap(repeatedTurns))).toBeLessThan(0.45);
  expect(median(tours.map((flights) => starsMet(flights.at(-1)).length))).toBeGreaterThan(16);
  expect(
    new Set(
      tours.map((flights) =>
        starsMet(flights.at(-1))
          .map(({ id }) => id)
          .join(),
      ),
    ).size,
  ).toBe(5);
});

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
  const depths = (steps) => steps.map(({ flight }) => flight.route.ahead?.plan.depth);

  test('is spread over the steps of a leg, and then rests', () => {
    const steps = hold(startFlight(1), controlsAt(0), 2);
    const finishedAt = depths(steps).indexOf(PLAN.depth);
    expect(finishedAt).toBeGreaterThan(5 * PLAN.depth);
    expect(steps.at(-1).flight.route).toBe(steps[finishedAt].flight.route);
  });

  test('starts again when the phone is turned', () => {
    const planned = flownFor(startFlight(1), controlsAt(0), 2);
    const world = { namedStars: [], clearView: LANDSCAPE.clearView };
    expect(depths(hold(planned, controlsAt(0), 1 / 60, { world }))).toEqual([0]);
  });

  test('starts again when the ship has strayed from its line', () => {
    const planned = flownFor(startFlight(1), controlsAt(0), 2);
    const strayed = { ...planned, camera: { ...START_CAMERA, position: fromStart({ y: 15 }) } };
    expect(depths(hold(strayed, controlsAt(0), 1 / 60))).toEqual([0]);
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
