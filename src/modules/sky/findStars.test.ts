import { assert, property } from 'fast-check';

import { START_CAMERA } from '@/models/camera';
import { seededRandom } from '@/models/random';
import { distance, dot, subtract } from '@/models/vec3';
import { realCatalog } from '@bench/catalog';
import { randomPose } from '@bench/poses';
import { between, camera } from '@test/arbitraries';
import { fromStart } from '@test/flying';
import { fieldOf, skyAfter, starsOf } from '@test/sky';

import { findStars } from './findStars';

const field = fieldOf(realCatalog);
const opened = new Set();
for (let cell = field.index; cell; cell = cell.enter) {
  const { stars } = cell;
  if (stars) Object.defineProperty(cell, 'stars', { get: () => opened.add(cell) && stars });
}

function leavesOpened(from) {
  const { search } = skyAfter(null, field, from).viewCandidates;
  opened.clear();
  findStars(field.index, search);
  return opened.size;
}

test('a search finds just what testing every star does', () => {
  const all = starsOf(field);
  assert(
    property(camera(300), between(1, 512), between(0, 100), (from, maxFaintness, travelPc) => {
      const { origin, planes } = skyAfter(null, field, from).viewCandidates.search;
      const wanted = all.filter(
        (star) =>
          Math.max(0, distance(star, origin) - travelPc) ** 2 * star.faintnessPerPcSq <=
            maxFaintness && planes.every((plane) => dot(plane, subtract(star, origin)) >= 0),
      );
      const { stars } = findStars(field.index, { origin, planes, maxFaintness, travelPc });
      expect(stars.map(({ x }) => x)).toEqual(wanted.map(({ x }) => x));
    }),
    { numRuns: 20 },
  );
});

test('from the Sun, every search skips three fifths of the 496 leaves', () => {
  const random = seededRandom(1);
  const counts = Array.from({ length: 50 }, () => leavesOpened(randomPose(random, 0)));
  expect(Math.max(...counts)).toBeLessThan(198);
});

test('from far out, leaves in view are skipped for being too faint', () => {
  expect(leavesOpened({ ...START_CAMERA, position: fromStart({ z: -1500 }) })).toBeLessThan(165);
});
