import { START_CAMERA } from '@/models/camera';
import { distance } from '@/models/vec3';
import { realCatalog } from '@bench/catalog';
import { catalogOf } from '@test/catalogs';
import { fromStart } from '@test/flying';
import { fieldOf, look, starsOf } from '@test/sky';

import { glareCandidatesAt } from './glareCandidates';

/** As luminous as Betelgeuse, 150 pc straight ahead. */
const giant = fieldOf(catalogOf([{ ...fromStart({ z: 150 }), mag: 0.45, r: 255, b: 75 }]));
const from = (pc, speed = 0, x = 0) => ({
  ...START_CAMERA,
  position: fromStart({ x, z: 150 - pc }),
  speed,
});
const haloPt = (...how) => look(giant, ...how).drawn.find(({ kind }) => kind === 'halo')?.size ?? 0;

test('a star grows all the way in, and every part keeps its colour', () => {
  const sizes = [150, 10, 1, 0.1, 0.01].map((pc) => haloPt(from(pc)));
  expect(sizes[0]).toBe(0);
  sizes.slice(1).forEach((size, at) => expect(size).toBeGreaterThan(sizes[at] + 100));
  expect(new Set(look(giant, from(0.01)).drawn.map(({ tint }) => tint))).toEqual(new Set([11]));
});

test('a fast pass is no flash, and Reduce Motion makes any smaller', () => {
  expect(haloPt(from(0.01, 50))).toBeCloseTo(haloPt(from(2)), 0);
  expect(haloPt(from(1), { motionScale: 0.3 }) / haloPt(from(1))).toBeCloseTo(0.6);
});

test('a star just off the screen still lights it', () => {
  const kinds = look(giant, from(1, 0, 0.6)).drawn.map(({ kind }) => kind);
  expect([kinds.includes('halo'), kinds.includes('core')]).toEqual([true, false]);
});

test('along a flight, the list of candidates holds every star that is bright enough to glare', () => {
  const field = fieldOf(realCatalog);
  const all = starsOf(field);
  let candidates;
  for (let z = -100; z < 200; z += 1.7) {
    const position = fromStart({ z });
    candidates = glareCandidatesAt(field.index, position, candidates);
    // Magnitude 0 is 8 brighter than the faintness of 512.
    const glaring = all.filter(
      (star) => distance(star, position) ** 2 * star.faintnessPerPcSq < 512 / 10 ** 3.2,
    );
    expect(glaring.filter((star) => !candidates.stars.includes(star))).toHaveLength(0);
    expect(candidates.stars.length).toBeLessThan(60);
  }
});
