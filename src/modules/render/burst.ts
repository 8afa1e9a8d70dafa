'worklet';

import type { SkCanvas } from '@shopify/react-native-skia';

import { BURST_SEC } from '@/constants/prize';
import type { Burst } from '@/modules/instruments/burst';

import { drawTransformed, path } from './drawHelpers';
import { glowPainter, goldShades, shadeOf } from './gemPaints';

/** The flash's first radius, in the gem's half-heights, and the share of the burst that it lasts. */
const FLASH = { radius: 1.7, share: 0.35 };
const FLASH_COLORS = ['#ffe680ff', '#ffc933f0', '#ffab0f80', '#ff94001e', '#ff880000'];
/** How many times a shard turns over for each turn that it spins. */
const TUMBLE = 1.7;

export type BurstPainter = (canvas: SkCanvas, burst: Burst, ageSec: number) => void;

export function burstPainter(): BurstPainter {
  const flash = glowPainter(FLASH_COLORS);
  const shades = goldShades();
  const triangle = path('M1 0L-.6 1L-.2 -1Z');

  return (canvas, { origin, sizePt, motionScale, shards }, ageSec) => {
    const progress = ageSec / BURST_SEC;
    const travel = 1 - (1 - progress) ** 3;
    const scale = (1 - 0.5 * travel) * (1 - progress ** 3);
    // The flash shrinks instead of fading, because dim gold looks brown.
    const flashPt = motionScale * FLASH.radius * sizePt * (1 - (progress / FLASH.share) ** 2);
    if (flashPt > 0) flash(canvas, origin, flashPt);
    for (const shard of shards) {
      const { from, to } = shard;
      const x = from.x + (to.x - from.x) * travel;
      const y = from.y + (to.y - from.y) * travel;
      const angleRad = shard.angleRad + shard.spinRad * progress;
      const alongX = scale * shard.sizePt * Math.cos(angleRad);
      const alongY = scale * shard.sizePt * Math.sin(angleRad);
      // Face on, a shard is widest and catches the light.
      const facing = Math.abs(Math.cos(TUMBLE * angleRad));
      const width = 0.2 + 0.35 * facing;
      const matrix = [alongX, -width * alongY, x, alongY, width * alongX, y, 0, 0, 1];
      drawTransformed(canvas, triangle, matrix, shadeOf(shades, 0.15 + 0.75 * facing));
    }
  };
}
