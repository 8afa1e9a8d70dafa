'worklet';

import type { SkCanvas } from '@shopify/react-native-skia';

import { BURST_SEC } from '@/constants/prize';
import { lerp } from '@/models/scalar';
import type { Burst } from '@/modules/instruments/burst';

import { drawFacet, goldGlow, goldShades, shadeOf, UNIT_TRIANGLE } from './gold';
import { path } from './kit';

/** The gem's own glow, in half-heights, and the share of the burst over which it dies. */
const AFTERGLOW = { radius: 1.9, share: 0.35 };
/** How many times a shard turns over for each turn that it spins. */
const TUMBLE = 1.7;

export type BurstPainter = (canvas: SkCanvas, burst: Burst, ageSec: number) => void;

export function burstPainter(): BurstPainter {
  const glow = goldGlow();
  const shades = goldShades();
  const triangle = path(UNIT_TRIANGLE);

  return (canvas, { origin, sizePt, shards }, ageSec) => {
    const progress = ageSec / BURST_SEC;
    const travel = 1 - (1 - progress) ** 3;
    const dwindle = (1 - 0.5 * travel) * (1 - progress ** 3);
    if (progress < AFTERGLOW.share) {
      glow(canvas, origin, AFTERGLOW.radius * sizePt, 1 - progress / AFTERGLOW.share);
    }
    for (const shard of shards) {
      const x = lerp(shard.from.x, shard.to.x, travel);
      const y = lerp(shard.from.y, shard.to.y, travel);
      const angleRad = shard.angleRad + shard.spinRad * progress;
      const alongX = dwindle * shard.sizePt * Math.cos(angleRad);
      const alongY = dwindle * shard.sizePt * Math.sin(angleRad);
      // Face on, a shard is widest and catches the light.
      const facing = Math.abs(Math.cos(TUMBLE * angleRad));
      const width = 0.2 + 0.35 * facing;
      drawFacet(
        canvas,
        triangle,
        { x: x + alongX, y: y + alongY },
        { x: x - 0.6 * alongX - width * alongY, y: y - 0.6 * alongY + width * alongX },
        { x: x - 0.2 * alongX + width * alongY, y: y - 0.2 * alongY - width * alongX },
        shadeOf(shades, 0.15 + 0.75 * facing),
      );
    }
  };
}
