import { Skia } from '@shopify/react-native-skia';

import { NEBULA_COLORS } from '@/constants/nebula';
import { burstOf } from '@/modules/instruments/burst';
import { gemIn } from '@/modules/instruments/gem';
import { PHONE, PORTRAIT } from '@bench/screens';
import { callsOf, rasterise } from '@test/drawing';
import { flightToward, fromStart } from '@test/flying';
import { viewpointOf } from '@test/viewpoint';

import { burstPainter } from './burst';
import { gemPainter } from './gem';

const range = (count) => Array.from({ length: count }, (_, index) => index);
const gemAt = (z) =>
  gemIn(viewpointOf(), { ...flightToward(fromStart({ z })), stats: { elapsedSec: 9 } }, 1);
const drawGem = gemPainter();
const drawn = (z, flightSec = 0, motionScale = 1) =>
  rasterise(PHONE, (canvas) => drawGem(canvas, gemAt(z), flightSec, motionScale));

/** Each pixel from the middle of the screen rightward, at 3 to the point, over a plain sky. */
function rowOver(sky, draw) {
  const { at } = rasterise(
    { width: 130, height: 1 },
    (canvas) => {
      canvas.drawColor(Skia.Color(`rgb(${sky})`));
      canvas.translate(-195, -422);
      draw(canvas);
    },
    3,
  );
  return range(390).map((pixel) => at((pixel + 0.5) / 3, 0));
}

const SKIES = Object.entries(NEBULA_COLORS);
const GLARE = [255, 230, 150];
/** It has no ring, and its facets end within 14 pt, or 42 pixels, of its middle. */
const drawBareGem = (canvas) =>
  drawGem(canvas, { ...gemAt(20), halfHeightPt: 20, ringPt: 0 }, 0, 0);

describe('the gem', () => {
  test.each([...SKIES, ['a glare', GLARE]])('has a glow with no hard edge on %s', (_, sky) => {
    const row = rowOver(sky, drawBareGem).slice(44);
    const steps = row
      .slice(1)
      .flatMap((color, at) => color.map((value, channel) => Math.abs(value - row[at][channel])));
    expect(Math.max(...steps)).toBeLessThan(5);
    expect(row[0]).not.toEqual(sky);
    expect(row.at(-1)).toEqual(sky);
  });

  test('stands out in front of a glare of its own colour', () => {
    const row = rowOver(GLARE, drawBareGem);
    expect(row[0][1]).toBeGreaterThan(1.25 * row[44][1]);
  });

  test('is plain from 80 pc, and grows as it nears', () => {
    const [far, closer, near] = [80, 40, 8].map((z) => {
      const { at } = drawn(z);
      return range(390).filter((x) => at(x, 422)[0] > 60).length;
    });
    expect(far).toBeGreaterThan(16);
    expect(closer).toBeGreaterThan(far);
    expect(near).toBeGreaterThan(2 * closer);
  });

  test('has a ring no wider than the true 1.5 pc', () => {
    const { at } = drawn(12);
    const outermost = range(195).findLast((pt) => at(195 + pt, 422)[0] > 150) + 1;
    expect((outermost * 12) / 422).toBeGreaterThan(1.3);
    expect((outermost * 12) / 422).toBeLessThan(1.5);
  });

  test('turns and glints, and does both less with Reduce Motion', () => {
    const callsAt = (sec, motionScale) =>
      callsOf((canvas) => drawGem(canvas, gemAt(8), sec, motionScale));
    const poseAt = (sec, motionScale) =>
      callsAt(sec, motionScale).find(({ name }) => name === 'drawPicture').args[0];
    const glintPt = (sec, motionScale) =>
      callsAt(sec, motionScale).find((_, at, calls) => calls[at + 1]?.name === 'drawPath')
        ?.args[0][0];
    expect(drawn(8, 0.2).at(180, 410)).not.toEqual(drawn(8, 0).at(180, 410));
    expect(poseAt(1, 0.3) === poseAt(0.3, 1)).toBe(true);
    expect(glintPt(0, 1)).toBeUndefined();
    expect(glintPt(1, 0.3) / glintPt(0.3, 1)).toBeCloseTo(0.3);
  });

  test('never lights the whole screen', () => {
    expect(drawn(1.5).totalLight / (390 * 844 * 3 * 255)).toBeLessThan(0.04);
  });
});

describe("the burst's flash", () => {
  const isGold = ([r, g, b]) => r > 200 && g > 0.6 * r && g < 0.92 * r && b < 0.55 * r;
  const goldRadiusPt = (sky, ageSec, motionScale = 1) => {
    const burst = { ...burstOf(gemAt(1.6), PORTRAIT.viewport, 7, motionScale), shards: [] };
    return (
      rowOver(sky, (canvas) => burstPainter()(canvas, burst, ageSec)).findIndex(
        (color) => !isGold(color),
      ) / 3
    );
  };

  test.each(SKIES)('is bright gold on %s until it has shrunk away', (_, sky) => {
    const [first, late, gone] = [0, 0.24, 0.3].map((ageSec) => goldRadiusPt(sky, ageSec));
    expect(first).toBeGreaterThan(25);
    expect(late).toBeGreaterThan(5);
    expect(gone).toBe(0);
  });

  test('is smaller with Reduce Motion', () => {
    const { teal } = NEBULA_COLORS;
    expect(goldRadiusPt(teal, 0, 0.3) / goldRadiusPt(teal, 0)).toBeCloseTo(0.3, 1);
  });
});

test('acceptance 7: 16 shards fly outward, and have dwindled away at 0.8 s', () => {
  const burst = burstOf(gemAt(1.6), PORTRAIT.viewport, 7, 1);
  const shardsAt = (ageSec) =>
    callsOf((canvas) => burstPainter()(canvas, burst, ageSec))
      .filter((_, at, calls) => calls[at + 1]?.name === 'drawPath')
      .map(({ args: [[a, b, x, c, d, y]] }) => ({
        out: Math.hypot(x - 195, y - 422),
        area: Math.abs(a * d - b * c) / 2,
      }));
  const [early, late, last] = [0.05, 0.5, 0.79].map(shardsAt);
  expect([early.length, last.length]).toEqual([16, 16]);
  expect(late.filter(({ out, area }, at) => out <= early[at].out || area < 4)).toEqual([]);
  expect(Math.max(...last.map(({ area }) => area))).toBeLessThan(1);
});
