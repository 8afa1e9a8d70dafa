import { START_CAMERA } from '@/models/camera';
import { NO_STATS } from '@/models/flightStats';
import { length, ORIGIN, scale } from '@/models/vec3';
import { realCatalog } from '@bench/catalog';

import { updateStats } from './updateStats';

const at = (x, y = 0) => ({ x, y, z: 0 });

/** The stars passed on a flight from the Sun through these points, one step to each. */
function passedAlong(points, stars) {
  const step = (stats, position, index) => {
    const from = points[index - 1] ?? ORIGIN;
    const camera = { ...START_CAMERA, position };
    return updateStats(
      stats,
      { from, camera, elapsedSec: 1, motionSec: 1, collected: false },
      stars,
    );
  };
  return points.reduce(step, NO_STATS).namedStarsPassed;
}

describe('the seven stars within 5 pc of the Sun', () => {
  const seven = realCatalog.namedStars.filter((star) => length(star) <= 5);

  test('are not passed by a flight of 0.0 pc', () => {
    expect(seven).toHaveLength(7);
    expect(passedAlong([ORIGIN, at(0.02), at(0.04)], seven)).toEqual([]);
  });

  test.each(seven)('include $name, which is passed from halfway there', (star) => {
    expect(passedAlong([scale(star, 0.49)], seven)).not.toContain(star.name);
    expect(passedAlong([scale(star, 0.51)], seven)).toContain(star.name);
  });
});

test.each([
  ['flies through it in one step', [at(10)], ['Near']],
  ['goes by at over half that distance', [at(0, 2.1), at(4, 2.1), at(20, 2.1)], []],
  ['flies away', [at(-0.9), at(-1.1), at(-9)], []],
  ['turns back while still within 5 pc', [at(-0.9), at(0)], []],
  ['leaves its 5 pc and comes back, twice', [at(-1.1), at(-0.9), at(-1.1), at(-0.9)], ['Near']],
])('a star 4 pc from the Sun, and a ship that %s', (_, points, passed) => {
  expect(passedAlong(points, [{ name: 'Near', ...at(4) }])).toEqual(passed);
});

test('a star just beyond 5 pc is passed on coming within 5 pc', () => {
  expect(passedAlong([at(0.2)], [{ name: 'Altair', ...at(5.1) }])).toEqual(['Altair']);
});
