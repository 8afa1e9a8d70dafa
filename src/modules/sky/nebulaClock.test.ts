import { NEBULA_COLORS } from '@/constants/nebula';

import { nebulaColorAt } from './nebulaClock';

test('acceptance 9: five colours in order, 7 s each, and then the loop repeats', () => {
  const { purple, midnightBlue, teal, crimson, magenta } = NEBULA_COLORS;
  expect([0, 7, 14, 21, 28, 35, 42].map(nebulaColorAt)).toEqual([
    purple,
    midnightBlue,
    teal,
    crimson,
    magenta,
    purple,
    midnightBlue,
  ]);
});

test('the colour never jumps', () => {
  const colors = Array.from({ length: 36 * 60 }, (_, frame) => nebulaColorAt(frame / 60));
  const changes = colors
    .slice(1)
    .flatMap((color, at) => color.map((value, channel) => Math.abs(value - colors[at][channel])));
  expect(Math.max(...changes)).toBeLessThan(1);
});

test('no blend passes through grey', () => {
  const colors = Array.from({ length: 350 }, (_, tenth) => nebulaColorAt(tenth / 10));
  const saturations = colors.map((color) => 1 - Math.min(...color) / Math.max(...color));
  expect(Math.min(...saturations)).toBeGreaterThan(0.55);
});
