'worklet';

import type { SkCanvas } from '@shopify/react-native-skia';

import { GEM } from '@/constants/prize';
import { COLORS, PRIZE_FACET_COLORS } from '@/constants/theme';
import { FULL_TURN_RAD } from '@/models/scalar';
import type { PrizeSpot } from '@/modules/instruments/prizeSpot';

import { fill, goldGlow, path, stroke } from './kit';

const BREATH_SEC = 1.6;

export type PrizePainter = (
  canvas: SkCanvas,
  spot: PrizeSpot,
  flightSec: number,
  motion: number,
) => void;

export function prizePainter(): PrizePainter {
  const glow = goldGlow(GEM.glowRadius);
  const ring = stroke(COLORS.gold, 0.1);
  const facets = ['V-1L-.72 0', 'V-1L.72 0', 'V1L-.72 0', 'V1L.72 0'].map((edges, index) => ({
    shape: path(`M0 0${edges}Z`),
    paint: fill(PRIZE_FACET_COLORS[index]!),
  }));

  return (canvas, { at, halfHeightPt }, flightSec, motion) => {
    const breath = motion * Math.sin((FULL_TURN_RAD * flightSec) / BREATH_SEC);

    canvas.save();
    canvas.translate(at.x, at.y);
    canvas.scale(halfHeightPt, halfHeightPt);
    glow.setAlphaf(0.8 + 0.2 * breath);
    canvas.drawCircle(0, 0, GEM.glowRadius, glow);
    canvas.drawCircle(0, 0, GEM.ringRadius + 0.08 * breath, ring);
    for (const { shape, paint } of facets) canvas.drawPath(shape, paint);
    canvas.restore();
  };
}
