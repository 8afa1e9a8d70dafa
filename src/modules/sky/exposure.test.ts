import { NOT_TURNING, START_CAMERA } from '@/models/camera';
import { realCatalog } from '@bench/catalog';
import { catalogOf } from '@test/catalogs';
import { fromStart } from '@test/flying';
import { fieldOf, look, skyAfter } from '@test/sky';

import { adaptExposure } from './exposure';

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

describe('after ten seconds at rest', () => {
  function settledExposure(field, camera, exposureMag) {
    let sky = { exposureMag };
    for (let frame = 0; frame < 200; frame++)
      sky = skyAfter(sky, field, camera, { elapsedSec: 0.05 });
    return sky.exposureMag;
  }

  test('a lone star of magnitude 5.5 is drawn as one of 3.5 was at first', () => {
    const [faint, bright] = [5.5, 3.5].map((mag) =>
      fieldOf(catalogOf([{ ...fromStart({ z: 100 }), mag }])),
    );
    const exposureMag = settledExposure(faint, START_CAMERA, 0);
    const [{ size }] = look(bright, START_CAMERA).drawn;
    expect(look(faint, START_CAMERA, { exposureMag }).drawn).toMatchObject([
      { kind: 'core', size: expect.closeTo(size, 1) },
    ]);
  });

  test.each([
    [0, 360],
    [2, 440],
  ])(
    'looking back from 2,000 pc, an exposure of %d has settled at %d stars',
    (exposureMag, stars) => {
      const field = fieldOf(realCatalog);
      settledExposure(field, { ...START_CAMERA, position: fromStart({ z: -2000 }) }, exposureMag);
      expect(field.batch.starCount).toBeCloseTo(stars, -1);
    },
  );
});
