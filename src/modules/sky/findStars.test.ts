import { START_CAMERA } from '@/models/camera';
import { seededRandom } from '@/models/random';
import { realCatalog } from '@bench/catalog';
import { randomPose } from '@bench/poses';
import { fromStart } from '@test/flying';
import { fieldOf, skyAfter } from '@test/sky';

import { findStars } from './findStars';

const field = fieldOf(realCatalog);
const opened = new Set();
for (let cell = field.index; cell; cell = cell.enter) {
  const { stars } = cell;
  if (stars) Object.defineProperty(cell, 'stars', { get: () => opened.add(cell) && stars });
}

function leavesOpened(camera) {
  const { search } = skyAfter(null, field, camera).viewCandidates;
  opened.clear();
  findStars(field.index, search);
  return opened.size;
}

test('from the Sun, every search skips three fifths of the 496 leaves', () => {
  const random = seededRandom(1);
  const counts = Array.from({ length: 50 }, () => leavesOpened(randomPose(random, 0)));
  expect(Math.max(...counts)).toBeLessThan(198);
});

test('from far out, leaves in view are skipped for being too faint', () => {
  expect(leavesOpened({ ...START_CAMERA, position: fromStart({ z: -1500 }) })).toBeLessThan(165);
});
