import * as fc from 'fast-check';

import { contains, overlaps, squareAround } from '@/models/viewport';

import { dialogArea } from './dialogArea';

const between = (min, max) => fc.integer({ min, max });

test("a dialog's area is on screen and over 125 pt each way, with its buttons 32 pt from the tap", () => {
  // The smallest is a 320×568 screen, less its insets and margins.
  const bounds = fc
    .tuple(between(0, 80), between(0, 80), between(240, 1100), between(440, 1400), fc.boolean())
    .map(([x, y, a, b, isWide]) => ({ x, y, width: isWide ? b : a, height: isWide ? a : b }));
  const dialogs = fc.record({ height: between(180, 900), buttonsHeight: between(70, 180) });
  // After a rotation, the tap may lie off the screen.
  const percent = between(-20, 220);
  fc.assert(
    fc.property(bounds, dialogs, percent, percent, (box, dialog, across, down) => {
      const tap = {
        x: box.x + Math.round((across * box.width) / 100),
        y: box.y + Math.round((down * box.height) / 100),
      };
      const area = dialogArea(box, dialog, tap);
      const bottom = area.y + area.height - Math.max(0, area.height - dialog.height) / 2;
      const height = Math.min(dialog.buttonsHeight, area.height);
      expect(overlaps({ ...area, y: bottom - height, height }, squareAround(tap, 32))).toBe(false);
      expect(contains(box, area)).toBe(true);
      expect(Math.min(area.width, area.height)).toBeGreaterThan(125);
    }),
    { numRuns: 3000 },
  );
});

test.each([
  ['in the middle, with no tap', 800, undefined, {}],
  ['in the middle, with its text under the tap', 800, 400, {}],
  ['at the bottom, if its buttons would be under the tap', 800, 500, { y: 540, height: 260 }],
  ['above a tap that rules out both', 400, 320, { height: 288 }],
  ['beside that tap on a short screen', 300, 220, { width: 368 }],
])('a dialog stands %s', (_, height, y, change) => {
  const bounds = { x: 0, y: 0, width: 800, height };
  const area = dialogArea(bounds, { height: 260, buttonsHeight: 70 }, y && { x: 400, y });
  expect(area).toEqual({ ...bounds, ...change });
});
