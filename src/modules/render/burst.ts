'worklet';

import type { SkCanvas } from '@shopify/react-native-skia';

import { fill, goldGlow } from './kit';

import { BURST_PARTICLES, BURST_SEC } from '@/constants/prize';
import { COLORS } from '@/constants/theme';
import { FULL_TURN_RAD, lerp } from '@/models/scalar';
import type { Viewport } from '@/models/viewport';

const START_PT = 30;
const RADIUS_PT = { start: 6, end: 2.5 };
/** In particle radii. */
const GLOW_RADIUS = 4;
const SLOWEST_SHARE = 0.55;
/** Steps of the golden ratio give neighbours unlike speeds, so they scatter and form no ring. */
const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;

export type BurstPainter = (
  canvas: SkCanvas,
  viewport: Viewport,
  ageSec: number,
  motion: number,
) => void;

/** Drawn around the middle of the view, since the ship would outrun a burst left in space. */
export function burstPainter(): BurstPainter {
  const spark = fill(COLORS.gold);
  const glow = goldGlow(GLOW_RADIUS);

  return (canvas, { centre }, ageSec, motion) => {
    const progress = ageSec / BURST_SEC;
    if (progress >= 1) return;
    const eased = 1 - (1 - progress) * (1 - progress);
    const travelPt = motion * eased * (Math.min(centre.x, centre.y) - START_PT);
    const radiusPt = lerp(RADIUS_PT.start, RADIUS_PT.end, progress);
    const alpha = 1 - progress * progress * progress;
    spark.setAlphaf(alpha);
    glow.setAlphaf(alpha);
    for (let particle = 0; particle < BURST_PARTICLES; particle++) {
      const angle = (FULL_TURN_RAD * particle) / BURST_PARTICLES;
      const outPt = START_PT + travelPt * lerp(1, SLOWEST_SHARE, (particle * GOLDEN_RATIO) % 1);
      canvas.save();
      canvas.translate(centre.x + outPt * Math.cos(angle), centre.y + outPt * Math.sin(angle));
      canvas.scale(radiusPt, radiusPt);
      canvas.drawCircle(0, 0, GLOW_RADIUS, glow);
      canvas.drawCircle(0, 0, 1, spark);
      canvas.restore();
    }
  };
}
