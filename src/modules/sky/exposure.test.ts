import { NOT_TURNING } from '@/models/camera';
import { isOnScreen } from '@/models/viewport';
import { startFlight, stepFlight } from '@/modules/flight/step';
import { realCatalog } from '@bench/catalog';
import { controlsAt } from '@bench/thumbs';
import { worldOf } from '@test/flying';
import { fieldOf, look } from '@test/sky';

import { tintLayout } from './atlasLayout';
import { adaptExposure } from './exposure';

/** A dot of this level peaks at 24 of 255. Fainter ones are drawn too, but are not counted. */
const FAINTEST_COUNTED = tintLayout(0).dots[7].x;
const adapted = (from, stars, seconds, turn = NOT_TURNING) =>
  adaptExposure(from, stars, turn, seconds);

test('exposure rises where the sky is thin and falls where it is dense, never in a jump', () => {
  expect(adapted(1, 10, 1 / 60)).toBeGreaterThan(1);
  expect(adapted(1, 3000, 1 / 60)).toBeLessThan(1);
  expect(Math.abs(adapted(1, 0, 5) - 1)).toBeLessThan(0.06);
  expect([adapted(0, 3000, 1), adapted(2, 0, 1)]).toEqual([0, 2]);
});

test('it holds while the view swings, and once the sky is about right', () => {
  expect([adapted(1, 3000, 1, { yaw: 0.5, pitch: 0.5 }), adapted(1, 380, 1)]).toEqual([1, 1]);
});

test('along the chase route, 95% of frames show 80 or more stars', () => {
  const field = fieldOf(realCatalog);
  const world = worldOf(realCatalog.namedStars);
  const isSeen = ({ kind, rect }) =>
    kind === 'core' || (kind === 'dot' && rect.x >= FAINTEST_COUNTED);
  const counts = [];
  // Flights differ far more than neighbouring frames, so this samples a few frames of many flights.
  for (let seed = 1; seed <= 40; seed++) {
    let [flight, exposureMag] = [startFlight(seed), 0];
    for (let frame = 0; flight.stats.prizes < 20; frame++) {
      const { x, y } = flight.radar.dot;
      flight = stepFlight(flight, controlsAt(0.77, { x: 600 * x, y: 600 * y }), 0.05, world).flight;
      if (frame % 20 === 0) {
        const { view, drawn } = look(field, flight.camera, { exposureMag });
        counts.push(
          drawn.filter((one) => isSeen(one) && isOnScreen(one.at, view.viewport, 0)).length,
        );
      }
      exposureMag = adapted(exposureMag, field.batch.starCount, 0.05);
    }
  }
  counts.sort((a, b) => a - b);
  expect(counts[Math.floor(0.05 * counts.length)]).toBeGreaterThanOrEqual(80);
});
