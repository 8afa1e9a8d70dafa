'worklet';

import type { SkCanvas } from '@shopify/react-native-skia';

import { fill } from './kit';

import { BURST_PARTICLES, BURST_SEC } from '@/constants/prize';
import { COLORS } from '@/constants/theme';
import { FULL_TURN_RAD, lerp } from '@/models/scalar';
import type { Viewport } from '@/models/viewport';

const START_PT = 30;
const RADIUS_PT = { start: 8, end: 3 };
/** Every other particle is slower, so that they scatter rather than form a ring. */
const SLOW_SHARE = 0.68;

export type BurstPainter = (
  canvas: SkCanvas,
  viewport: Viewport,
  ageSec: number,
  motion: number,
) => void;

/** Drawn around the middle of the view, since the ship would outrun a burst left in space. */
export function burstPainter(): BurstPainter {
  const paint = fill(COLORS.gold);

  return (canvas, { centre }, ageSec, motion) => {
    const progress = ageSec / BURST_SEC;
    if (progress >= 1) return;
    const eased = 1 - (1 - progress) * (1 - progress);
    const travelPt = motion * eased * (Math.min(centre.x, centre.y) - START_PT);
    const radiusPt = lerp(RADIUS_PT.start, RADIUS_PT.end, progress);
    paint.setAlphaf(1 - progress * progress * progress);
    for (let particle = 0; particle < BURST_PARTICLES; particle++) {
      const angle = (FULL_TURN_RAD * particle) / BURST_PARTICLES;
      const outPt = START_PT + travelPt * (particle % 2 ? SLOW_SHARE : 1);
      canvas.drawCircle(
        centre.x + outPt * Math.cos(angle),
        centre.y + outPt * Math.sin(angle),
        radiusPt,
        paint,
      );
    }
  };
}
