import { overlaps } from '@/models/viewport';
import { layoutFor } from '@bench/screens';

const NONE = { top: 0, right: 0, bottom: 0, left: 0 };

test.each([
  [320, 568, { ...NONE, top: 20 }],
  [390, 844, { ...NONE, top: 47, bottom: 34 }],
  [844, 390, { ...NONE, left: 47, right: 47, bottom: 21 }],
  [568, 320, NONE],
  [1024, 1366, { ...NONE, top: 24, bottom: 20 }],
])('at %d×%d the instruments are apart, and inside the safe area', (width, height, insets) => {
  const hudBottom = insets.top + 60;
  const layout = layoutFor(
    { width, height },
    { insets, hudBottom, hints: { steer: true, throttle: true } },
  );
  const parts = ['radar', 'distancePill', 'cuePill', 'gauge', 'steerHint', 'throttleHint'];
  const isOutside = ({ x, y, width: across, height: down }) =>
    x < insets.left ||
    y < hudBottom ||
    x + across > width - insets.right ||
    y + down > height - insets.bottom;

  expect(parts.filter((part) => isOutside(layout[part]))).toEqual([]);
  expect(
    parts.flatMap((a, at) =>
      parts
        .slice(0, at)
        .filter((b) => overlaps(layout[a], layout[b]))
        .map((b) => [a, b]),
    ),
  ).toEqual([]);
  expect(layout.radarCentre.x).toBe(width / 2);
});
