import { isOnScreen } from '@/models/viewport';
import { startFlight, stepFlight } from '@/modules/flight/step';
import { realCatalog } from '@bench/catalog';
import { controlsAt } from '@bench/thumbs';
import { worldOf } from '@test/flying';
import { spritesIn, viewOf } from '@test/sky';

import { tintLayout } from './atlasLayout';
import { adaptExposure } from './exposure';

/** A dot of this level peaks at 24 of 255. Fainter ones are drawn too, but are not counted. */
const FAINTEST_COUNTED = tintLayout(0).dots[7].x;

test('exposure rises where the sky is thin and falls where it is dense, never in a jump', () => {
  expect(adaptExposure(1, 10, 1 / 60)).toBeGreaterThan(1);
  expect(adaptExposure(1, 3000, 1 / 60)).toBeLessThan(1);
  expect(Math.abs(adaptExposure(1, 0, 5) - 1)).toBeLessThan(0.06);
  expect([adaptExposure(0, 3000, 1), adaptExposure(2, 0, 1)]).toEqual([0, 2]);
});

test('along the chase route, 95% of frames show 40 or more stars', () => {
  const draw = spritesIn(realCatalog);
  const world = worldOf(realCatalog.namedStars);
  const counts = [];
  for (const seed of [1, 2, 3, 4, 5, 6]) {
    let [flight, exposureMag] = [startFlight(seed), 0];
    while (flight.stats.prizes < 20) {
      const { x, y } = flight.radar.dot;
      flight = stepFlight(flight, controlsAt(0.77, { x: 600 * x, y: 600 * y }), 0.05, world).flight;
      const view = viewOf(flight.camera, { exposureMag });
      const sprites = draw(view);
      exposureMag = adaptExposure(exposureMag, sprites.length, 0.05);
      const isSeen = ({ kind, rect }) =>
        kind === 'core' || (kind === 'dot' && rect.x >= FAINTEST_COUNTED);
      counts.push(
        sprites.filter((sprite) => isSeen(sprite) && isOnScreen(sprite.at, view.viewport, 0))
          .length,
      );
    }
  }
  counts.sort((a, b) => a - b);
  expect(counts[Math.floor(0.05 * counts.length)]).toBeGreaterThanOrEqual(40);
});
