import { ORIGIN } from '@/models/vec3';
import { LANDSCAPE } from '@bench/screens';

import { hardTurns } from './candidates';
import { flyingDistancePc, loopRadiiOf } from './flyingDistance';

const flying = (x, z, y = 0) =>
  flyingDistancePc(ORIGIN, { x: 0, y: 0, z: 1 }, { x, y, z }, { yawPc: 100, pitchPc: 200 });

test.each([
  ['dead ahead', 0, 300, 300],
  ['a quarter turn and a straight line away', 250, 100, 50 * Math.PI + 150],
  ['a half turn away', -200, 0, 100 * Math.PI],
  ['one radius astern', 0, -100, 150 * Math.PI + 100],
])('a goal %s', (_, x, z, pc) => expect(flying(x, z)).toBeCloseTo(pc));

test('a goal just inside the circle is nearly in reach, and one deep inside takes a whole loop', () => {
  expect(flying(100, 99) - flying(100, 100)).toBeCloseTo(10);
  expect(flying(80, 10)).toBeGreaterThan(200 * Math.PI);
});

test('a goal overhead is reached round the wider circle of a turn in pitch', () => {
  expect(flying(0, 0, 400)).toBeCloseTo(200 * Math.PI);
});

test('held sideways in warp, the route expects wider loops in pitch than in yaw', () => {
  const limits = {
    clearView: LANDSCAPE.clearView,
    pace: { speed: 35, turnRate: 0.75, extraSec: 0.3 },
  };
  const { yawPc, pitchPc } = loopRadiiOf(hardTurns(40, limits, () => 0));
  expect(pitchPc / yawPc).toBeGreaterThan(1.2);
});
