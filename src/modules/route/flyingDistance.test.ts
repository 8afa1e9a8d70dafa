import { ORIGIN } from '@/models/vec3';

import { flyingDistancePc } from './flyingDistance';

const flying = (x, z) => flyingDistancePc(ORIGIN, { x: 0, y: 0, z: 1 }, { x, y: 0, z }, 100);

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
