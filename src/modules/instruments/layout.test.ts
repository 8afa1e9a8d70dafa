import { assert, integer, oneof, property, record } from 'fast-check';

import { THIN_SKY_NOTICE } from '@/constants/cues';
import { RAD_PER_DEG } from '@/models/scalar';
import { contains, overlaps, project, squareAround } from '@/models/viewport';
import { LANDSCAPE, layoutFor, PORTRAIT } from '@bench/screens';

const upTo = (max, min = 0) => integer({ min, max });
const ALWAYS = ['hud', 'pause', 'radar', 'gauge', 'distancePill', 'cuePill'];
const PARTS = [...ALWAYS, 'destination', 'caption', 'steerHint', 'throttleHint'];
const HINTS = { steer: true, throttle: true };

/** Small screens are where it is hard, so half the sizes are small. */
const side = (max) => oneof(upTo(max, 320), upTo(400, 320));
/** A notch and a home bar at the ends, or both at the sides with little above and below. */
const screens = record({
  size: record({ width: side(1366), height: side(1024) }),
  insets: oneof(
    record({ top: upTo(62), bottom: upTo(48), left: upTo(0), right: upTo(0) }),
    record({ top: upTo(28), bottom: upTo(24), left: upTo(62), right: upTo(62) }),
  ),
}).filter(({ size, insets }) => size.width - insets.left - insets.right >= 272);

test('from 320×320 to 1366×1024, nothing is off screen, inverted or overlapping, and the middle is clear', () => {
  assert(
    property(screens, ({ size, insets }) => {
      const layout = layoutFor(size, { insets, hints: HINTS });
      const safe = {
        x: insets.left,
        y: insets.top,
        width: size.width - insets.left - insets.right,
        height: size.height - insets.top - insets.bottom,
      };
      const middle = squareAround({ x: size.width / 2, y: size.height / 2 }, 39.9);
      const shown = PARTS.filter((part) => layout[part]);
      const faults = shown.flatMap((part, at) => {
        const box = layout[part];
        return [
          !contains(safe, box) && `${part} is off screen`,
          (box.width < 24 || box.height < 24) && `${part} is crushed`,
          overlaps(box, middle) && `${part} is in the middle`,
          ...shown
            .slice(0, at)
            .map((other) => overlaps(box, layout[other]) && `${part} is on ${other}`),
        ].filter(Boolean);
      });
      expect(faults).toEqual([]);
      expect(shown).toEqual(expect.arrayContaining(ALWAYS));
      expect(layout.radarCentre.x).toBe(size.width / 2);
      expect(safe.y + safe.height - layout.radar.y - layout.radar.height).toBeLessThan(10);
    }),
    { numRuns: 1500 },
  );
});

const PHONES = [
  [320, 568],
  [360, 370],
  [390, 844],
  [568, 320],
  [844, 390],
  [1366, 1024],
];

test.each(PHONES)(
  'at %d×%d every part shows, and only the radar is down with the thumbs',
  (width, height) => {
    const layout = layoutFor({ width, height }, { hints: HINTS });
    expect(PARTS.filter((part) => !layout[part])).toEqual([]);
    const isLow = (part) => layout[part].y + layout[part].height > 0.56 * height;
    const mustBeRead = PARTS.filter((part) => part !== 'destination');
    expect(mustBeRead.filter(isLow)).toEqual(['radar', 'steerHint', 'throttleHint']);
    expect(layout.steerHint.x + layout.steerHint.width).toBeLessThan(width / 2);
    expect(layout.throttleHint.x).toBeGreaterThan(width / 2);
  },
);

test.each([
  ['buttons', { width: 320, height: 568 }, { top: 24, bottom: 48 }],
  ['gestures', { width: 320, height: 568 }, { top: 24, bottom: 24 }],
  ['buttons', { width: 568, height: 320 }, { top: 24, right: 48 }],
  ['gestures', { width: 568, height: 320 }, { top: 24, bottom: 24 }],
])("with 1.15× text and Android's bars for %s, every part shows at %j", (_, size, bars) => {
  const insets = { top: 0, right: 0, bottom: 0, left: 0, ...bars };
  const layout = layoutFor(size, { insets, hud: { width: 210, height: 57 }, hints: HINTS });
  expect(PARTS.filter((part) => !layout[part])).toEqual([]);
  expect(layout.caption.width).toBeGreaterThanOrEqual(THIN_SKY_NOTICE.width);
});

test('the parts make way for large text', () => {
  const layout = layoutFor(undefined, { hud: { width: 260, height: 190 } });
  const others = PARTS.slice(1).filter((part) => layout[part]);
  expect(others.filter((part) => overlaps(layout[part], layout.hud))).toEqual([]);
});

test('the radar has its full size upright', () => {
  expect(PORTRAIT.radarRadius).toBe(72);
});

test.each([LANDSCAPE, layoutFor({ width: 844, height: 390 })])(
  'at 844×390 the radar is smaller, so that a prize 10° low shows',
  ({ radar, radarRadius, viewport }) => {
    expect(project({ x: 0, y: -Math.tan(10 * RAD_PER_DEG), z: 1 }, viewport).y).toBeLessThan(
      radar.y,
    );
    expect(radarRadius).toBeGreaterThan(36);
  },
);
