import { START_CAMERA } from '@/models/camera';
import { seededRandom } from '@/models/random';
import { realCatalog } from '@bench/catalog';
import { randomPose } from '@bench/poses';
import { fromStart } from '@test/flying';
import { fieldOf, look } from '@test/sky';

import { cullLeaves } from './cull';

const field = fieldOf(realCatalog);
const leavesKept = (camera) => cullLeaves(field.index, look(field, camera).view, []);

test('from the Sun, every view skips over two thirds of the 496 leaves', () => {
  const random = seededRandom(1);
  const counts = Array.from({ length: 50 }, () => leavesKept(randomPose(random, 0)));
  expect(Math.max(...counts)).toBeLessThan(165);
});

test('from far out, leaves in view are skipped for being too faint', () => {
  expect(leavesKept({ ...START_CAMERA, position: fromStart({ z: -1500 }) })).toBeLessThan(250);
});
