import { NOT_TURNING, START_CAMERA } from '@/models/camera';
import { viewportOf } from '@/models/viewport';
import { crowdLimitMag } from '@/modules/sky/crowding';
import { updateSky } from '@/modules/sky/sky';
import { PHONE } from '@bench/screens';
import { catalogOf } from '@test/catalogs';
import { graphics, rasterise } from '@test/drawing';
import { fromStart } from '@test/flying';

import { buildStars } from './stars';

const SMALL = { width: 60, height: 60 };
const range = (count) => Array.from({ length: count }, (_, index) => index);

function pixelsOf(stars, size) {
  const { field, draw } = buildStars(graphics, catalogOf(stars));
  updateSky(field, null, START_CAMERA, viewportOf(size), { turn: NOT_TURNING, motionScale: 1 }, 0);
  return rasterise(size, draw);
}

/** The light from one star, this many points right of the middle of a small screen. */
function lightOf(mag, rightPt, downPt = 0) {
  const place = fromStart({ x: (100 * rightPt) / 30, y: (-100 * downPt) / 30, z: 100 });
  return pixelsOf([{ ...place, mag }], SMALL).totalLight;
}

test.each([5, 5.5, 6])(
  'a star of magnitude %d varies under 10%% as it moves in 0.1 px steps',
  (mag) => {
    const lights = range(11).flatMap((step) => [
      lightOf(mag, step / 10),
      lightOf(mag, step / 10, step / 10),
    ]);
    expect(Math.min(...lights)).toBeGreaterThan(0.9 * Math.max(...lights));
  },
);

test('one fades to almost nothing before the faintest magnitude that is drawn', () => {
  const light = lightOf(crowdLimitMag(0, SMALL) - 0.01, 0);
  expect([light > 0, light < 0.03 * lightOf(5.5, 0)]).toEqual([true, true]);
});

test('there is no step in light where a dot becomes a core, or gains a glow or a glare', () => {
  for (const mag of [4, 2.6, 0]) {
    expect(lightOf(mag - 0.02, 0) / lightOf(mag + 0.02, 0)).toBeCloseTo(1.05, 0.7);
  }
});

test('a bright one has left the screen before it stops being drawn', () => {
  expect(lightOf(0.1, 30)).toBeGreaterThan(5000);
  expect(lightOf(0.1, 35.9)).toBeLessThan(10);
});

test('a glare keeps its colour, and so do the stars of a cluster that overlap', () => {
  const red = { ...fromStart({ z: 100 }), r: 255, b: 75 };
  const cluster = range(6).map(() => ({ ...fromStart({ z: 100 }), r: 165, b: 255, mag: -4 }));
  const [warm, cool] = [[{ ...red, mag: -20 }], cluster].map((stars) =>
    pixelsOf(stars, PHONE).at(215, 422),
  );
  expect(warm[0]).toBeGreaterThan(Math.max(200, 2 * warm[2]));
  expect(cool[2]).toBeGreaterThan(Math.max(100, 1.3 * cool[0]));
});
