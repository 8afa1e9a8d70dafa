import { assert, constantFrom, property } from 'fast-check';

import { isOnScreen, screenDistance } from '@/models/viewport';
import { LANDSCAPE, PORTRAIT } from '@bench/screens';
import { between, seed } from '@test/arbitraries';

import { burstOf } from './burst';

const gemAt = (x, y) => ({ at: { x, y }, halfHeightPt: 60 });
const burst = (value, motionScale = 1) =>
  burstOf(gemAt(210, 400), PORTRAIT.viewport, value, motionScale);
const flown = ({ shards }) => shards.map(({ from, to }) => screenDistance(from, to));

test('16 shards start inside the gem, and fly outward on every side', () => {
  assert(
    property(seed, (value) => {
      const { shards } = burst(value);
      const out = (at) => screenDistance(at, { x: 210, y: 400 });
      expect(shards).toHaveLength(16);
      expect(shards.filter(({ from, to }) => out(from) > 40 || out(to) < out(from) + 50)).toEqual(
        [],
      );
      expect(new Set(shards.map(({ to }) => `${to.x > 210} ${to.y > 400}`)).size).toBe(4);
    }),
  );
});

test('each burst is different', () => {
  expect(new Set([1, 2, 3].flatMap((value) => flown(burst(value)))).size).toBe(48);
});

test('it is on the screen even when the prize was only grazed', () => {
  const far = between(-3000, 3000);
  assert(
    property(far, far, constantFrom(PORTRAIT, LANDSCAPE), seed, (x, y, { viewport }, value) => {
      const { shards } = burstOf(gemAt(x, y), viewport, value, 1);
      const ends = shards.flatMap(({ from, to }) => [from, to]);
      expect(ends.filter((at) => !isOnScreen(at, viewport, -1e-6))).toEqual([]);
    }),
  );
});

test('with Reduce Motion the shards fly and spin less', () => {
  const spin = ({ shards }) => Math.max(...shards.map(({ spinRad }) => Math.abs(spinRad)));
  expect(Math.max(...flown(burst(1, 0.3)))).toBeLessThan(Math.min(...flown(burst(1))));
  expect(spin(burst(1, 0.3))).toBeLessThan(0.4 * spin(burst(1)));
});
