import { START_CAMERA } from '@/models/camera';
import { seededRandom, randomIn } from '@/models/random';
import { moveCamera } from '@/modules/flight/motion';
import { realCatalog } from '@bench/catalog';
import { crowdedFlight, facingTheSun } from '@bench/poses';
import { PHONE } from '@bench/screens';
import { controlsAt } from '@bench/thumbs';
import { catalogOf } from '@test/catalogs';
import { fromStart } from '@test/flying';
import { fieldOf, look } from '@test/sky';

import { crowdLimitMag } from './crowding';

const lookingBack = facingTheSun({ ...START_CAMERA, position: fromStart({ z: 400 }) });

test('a seeded search for the fullest frame finds none over 2,500 sprites', () => {
  // With room for every star, so that it is the crowd limit that is tested, and not the batch.
  const field = fieldOf(realCatalog, 30_000);
  const random = seededRandom(2027);
  const side = () => Math.round(randomIn({ min: 320, max: 1366 }, random));
  const counts = Array.from({ length: 1500 }, () => {
    const { camera, turn } = crowdedFlight(random, 1200 * random() ** 3);
    const size = { width: side(), height: side() };
    return look(field, camera, { size, turn, exposureMag: 2 }).drawn.length;
  });
  expect(Math.max(...counts)).toBeLessThanOrEqual(2500);
  expect(Math.max(...counts)).toBeGreaterThan(2200);
});

test('should a sky still overflow, the faintest stars give way, all over the view', () => {
  const full = look(fieldOf(realCatalog), lookingBack, { exposureMag: 2 }).drawn;
  const squeezed = look(fieldOf(realCatalog, 1500), lookingBack, { exposureMag: 2 }).drawn;
  const glows = (drawn) => drawn.filter(({ kind }) => kind === 'glow').length;
  expect([full.length > 2000, squeezed.length <= 1500]).toEqual([true, true]);
  expect(glows(squeezed)).toBe(glows(full));
});

test('no star changes as the view swings from an empty sky to the densest', () => {
  const field = fieldOf(realCatalog);
  const limitsSeen = new Set();
  let camera = lookingBack;
  for (let step = 0; step < 12; step++) {
    camera = moveCamera(camera, controlsAt(0, { x: 125, y: 0 }), 0.35);
    limitsSeen.add(JSON.stringify(look(field, camera, { exposureMag: 2 }).view.exposureCurve));
  }
  expect(limitsSeen.size).toBe(1);
});

test('at full speed the limit moves by no more than a magnitude a second', () => {
  const mags = Array.from({ length: 2500 }, (_, pc) => crowdLimitMag(pc, PHONE));
  const steps = mags.slice(1).map((mag, pc) => Math.abs(mag - mags[pc]));
  expect(50 * Math.max(...steps)).toBeLessThan(1.001);
});

test('a star has faded to the faintest dot before the limit drops it', () => {
  const limitMag = crowdLimitMag(0, PHONE);
  const levelOf = (mag) => {
    const field = fieldOf(catalogOf([{ ...fromStart({ z: 100 }), mag }]));
    return look(field, START_CAMERA, { exposureMag: 2 }).drawn[0]?.rect.x;
  };
  const steps = [0.01, 0.3, 1].map(
    (brighter) => (levelOf(limitMag - brighter) - levelOf(limitMag - 0.001)) / 16,
  );
  expect(levelOf(limitMag + 0.01)).toBeUndefined();
  expect(steps.map((step, at) => step >= [0, 8, 20][at] && step <= [1, 16, 28][at])).toEqual([
    true,
    true,
    true,
  ]);
});
