'worklet';

import type { SkCanvas } from '@shopify/react-native-skia';

import { BURST_PARTICLES, BURST_SEC } from '@/constants/prize';
import { COLORS } from '@/constants/theme';
import { FULL_TURN_RAD, lerp } from '@/models/scalar';
import type { Layout } from '@/modules/instruments/layout';

import { fill, goldGlow } from './kit';

const START_PT = 24;
const RADIUS_PT = { start: 6, end: 2.5 };
/** In particle radii. */
const GLOW_RADIUS = 4;
const SLOWEST_SHARE = 0.55;
/** Steps of the golden ratio give neighbours unlike speeds, so they scatter and form no ring. */
const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;

export type BurstPainter = (
  canvas: SkCanvas,
  layout: Layout,
  ageSec: number,
  motion: number,
) => void;

/** Drawn around the middle of the view, since the ship would outrun a burst left in space. */
export function burstPainter(): BurstPainter {
  const spark = fill(COLORS.gold);
  const glow = goldGlow(GLOW_RADIUS);

  return (canvas, { viewport: { centre }, burst }, ageSec, motion) => {
    const progress = ageSec / BURST_SEC;
    if (progress >= 1) return;
    const travel = motion * (1 - (1 - progress) * (1 - progress));
    const radiusPt = lerp(RADIUS_PT.start, RADIUS_PT.end, progress);
    const alpha = 1 - progress * progress * progress;
    spark.setAlphaf(alpha);
    glow.setAlphaf(alpha);
    for (let particle = 0; particle < BURST_PARTICLES; particle++) {
      const angle = (FULL_TURN_RAD * particle) / BURST_PARTICLES;
      const cos = Math.cos(angle);
      const sin = Math.sin(angle);
      const reach = lerp(1, SLOWEST_SHARE, (particle * GOLDEN_RATIO) % 1);
      canvas.save();
      canvas.translate(
        lerp(centre.x + START_PT * cos, burst.x + (burst.width * (1 + reach * cos)) / 2, travel),
        lerp(centre.y + START_PT * sin, burst.y + (burst.height * (1 + reach * sin)) / 2, travel),
      );
      canvas.scale(radiusPt, radiusPt);
      canvas.drawCircle(0, 0, GLOW_RADIUS, glow);
      canvas.drawCircle(0, 0, 1, spark);
      canvas.restore();
    }
  };
}
