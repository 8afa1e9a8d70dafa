import * as fc from 'fast-check';

import { contains, overlaps, squareAround } from '@/models/viewport';

import { dialogArea } from './dialogArea';

const between = (min, max) => fc.integer({ min, max });

test("a dialog's area is on screen, 32 pt clear of the tap, and over 125 pt each way", () => {
  // The smallest is a 320×568 screen, less its insets and margins.
  const bounds = fc
    .tuple(between(0, 80), between(0, 80), between(240, 1100), between(440, 1400), fc.boolean())
    .map(([x, y, a, b, isWide]) => ({ x, y, width: isWide ? b : a, height: isWide ? a : b }));
  // After a rotation, the tap may lie off the screen.
  const percent = between(-20, 220);
  fc.assert(
    fc.property(bounds, percent, percent, (box, across, down) => {
      const tap = {
        x: box.x + Math.round((across * box.width) / 100),
        y: box.y + Math.round((down * box.height) / 100),
      };
      const area = dialogArea(box, tap);
      expect(contains(box, area)).toBe(true);
      expect(overlaps(area, squareAround(tap, 32))).toBe(false);
      expect(Math.min(area.width, area.height)).toBeGreaterThan(125);
    }),
    { numRuns: 3000 },
  );
});

test('a dialog stays centred across the screen, unless the screen is too short for that', () => {
  const bounds = { x: 0, y: 0, width: 800, height: 800 };
  expect(dialogArea(bounds, { x: 400, y: 500 })).toEqual({ ...bounds, height: 468 });
  const short = { ...bounds, height: 300 };
  expect(dialogArea(short, { x: 400, y: 200 })).toEqual({ ...short, width: 368 });
  expect(dialogArea(short, undefined)).toEqual(short);
});
