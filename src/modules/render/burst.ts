'worklet';

import type { SkCanvas } from '@shopify/react-native-skia';

import { BURST_SEC } from '@/constants/prize';
import type { Burst } from '@/modules/instruments/burst';

import { goldGlow, goldShades, shadeOf } from './gemPaints';
import { drawTransformed, path } from './kit';

/** The gem's own glow, in half-heights, and the share of the burst over which it dies. */
const AFTERGLOW = { radius: 1.9, share: 0.35 };
/** How many times a shard turns over for each turn that it spins. */
const TUMBLE = 1.7;

export type BurstPainter = (canvas: SkCanvas, burst: Burst, ageSec: number) => void;

export function burstPainter(): BurstPainter {
  const glow = goldGlow();
  const shades = goldShades();
  const triangle = path('M1 0L-.6 1L-.2 -1Z');

  return (canvas, { origin, sizePt, shards }, ageSec) => {
    const progress = ageSec / BURST_SEC;
    const travel = 1 - (1 - progress) ** 3;
    const scale = (1 - 0.5 * travel) * (1 - progress ** 3);
    if (progress < AFTERGLOW.share) {
      glow(canvas, origin, AFTERGLOW.radius * sizePt, 1 - progress / AFTERGLOW.share);
    }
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
