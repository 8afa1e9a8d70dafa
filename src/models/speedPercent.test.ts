import { speedPercent } from './speedPercent';

test('the speed never reads 0% while moving, nor 60% in warp', () => {
  expect([0, 0.001, 12.5, 30, 30.01, 32, 50].map(speedPercent)).toEqual([
    0, 1, 25, 60, 61, 64, 100,
  ]);
});
