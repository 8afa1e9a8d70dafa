import { burstOf } from '@/modules/instruments/burst';
import { gemIn } from '@/modules/instruments/gem';
import { PHONE, PORTRAIT } from '@bench/screens';
import { callsOf, rasterise } from '@test/drawing';
import { eyeOf } from '@test/eye';
import { fromStart } from '@test/flying';

import { burstPainter } from './burst';
import { prizePainter } from './prize';

const range = (count) => Array.from({ length: count }, (_, index) => index);
const gemAt = (z) => gemIn(eyeOf(), fromStart({ z }), 9);
const drawPrize = prizePainter();
const drawn = (z, flightSec = 0, motion = 1) =>
  rasterise(PHONE, (canvas) => drawPrize(canvas, gemAt(z), flightSec, motion));

describe('the gem', () => {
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
    const swing = (motion) => {
      const light = range(7).map((tenth) => drawn(8, tenth / 10, motion).totalLight);
      return Math.max(...light) - Math.min(...light);
    };
    expect(drawn(8, 0.2).at(180, 410)).not.toEqual(drawn(8, 0).at(180, 410));
    expect(swing(0.3)).toBeLessThan(0.6 * swing(1));
  });

  test('never lights the whole screen', () => {
    expect(drawn(1.5).totalLight / (390 * 844 * 3 * 255)).toBeLessThan(0.04);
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
