import { START_CAMERA } from '@/models/camera';
import { starPass } from '@/modules/sky/starPass';
import { catalogOf } from '@test/catalogs';
import { art, rasterise } from '@test/drawing';
import { fromStart } from '@test/flying';
import { viewOf } from '@test/sky';

import { buildStars } from './stars';

const SMALL = { width: 60, height: 60 };
const range = (count) => Array.from({ length: count }, (_, index) => index);

function starsOf(catalog) {
  const { field, draw } = buildStars(art, catalog);
  return (canvas, view) => {
    starPass(field.index, view, field.batch);
    draw(canvas);
  };
}

describe('stars', () => {
  /** The light from one star, this many points right of the middle of the screen. */
  function lightOf(mag, rightPt, downPt = 0) {
    const star = {
      ...fromStart({ x: (100 * rightPt) / 30, y: (-100 * downPt) / 30, z: 100 }),
      mag,
    };
    const draw = starsOf(catalogOf([star]));
    return rasterise(SMALL, (canvas) => draw(canvas, viewOf(START_CAMERA, { size: SMALL })))
      .totalLight;
  }

  test.each([5, 6, 7])(
    'one of magnitude %d varies under 10%% as it moves in 0.1 px steps',
    (mag) => {
      const lights = range(11).flatMap((step) => [
        lightOf(mag, step / 10),
        lightOf(mag, step / 10, step / 10),
      ]);
      expect(Math.min(...lights)).toBeGreaterThan(0.9 * Math.max(...lights));
    },
  );

  test('one fades to almost nothing before the faint limit', () => {
    expect(lightOf(7.95, 0)).toBeLessThan(0.03 * lightOf(6, 0));
  });

  test('there is no step in light where a dot becomes a core, or gains a glare', () => {
    expect(lightOf(3.95, 0) / lightOf(4.05, 0)).toBeCloseTo(1.1, 0.5);
    expect(lightOf(2.55, 0) / lightOf(2.65, 0)).toBeCloseTo(1.1, 0.5);
  });

  test('even the brightest has left the screen before it stops being drawn', () => {
    expect(lightOf(-6, 30)).toBeGreaterThan(10_000);
    expect(lightOf(-6, 35.9)).toBeLessThan(10);
  });

  test('a glare falls to nothing inside its square', () => {
    const size = { width: 400, height: 400 };
    const draw = starsOf(catalogOf([{ ...fromStart({ z: 100 }), mag: -20 }]));
    const { at } = rasterise(size, (canvas) => draw(canvas, viewOf(START_CAMERA, { size })));
    expect(at(260, 200)[0]).toBeGreaterThan(5);
    expect(range(280).filter((step) => at(339, 60 + step)[0] > 0)).toEqual([]);
  });
});
