'worklet';

import type { SkCanvas } from '@shopify/react-native-skia';

import { fill, goldGlow, path, stroke } from './kit';

import { COLORS, PRIZE_FACET_COLORS } from '@/constants/theme';
import { toCameraFrame } from '@/models/camera';
import { FULL_TURN_RAD } from '@/models/scalar';
import { length, type Vec3 } from '@/models/vec3';
import { project } from '@/models/viewport';
import type { SkyView } from '@/modules/sky/skyView';

/** The gem's half-height is a true size, on top of a least size that keeps it plain from afar. */
const GEM_PC = 0.7;
const LEAST_GEM_PT = 6;
/** In gem half-heights. */
const RING_RADIUS = 1.5;
const GLOW_RADIUS = 3.4;
const BREATH_SEC = 1.6;

export type PrizePainter = (
  canvas: SkCanvas,
  view: SkyView,
  prize: Vec3,
  flightSec: number,
  motion: number,
) => void;

export function prizePainter(): PrizePainter {
  const glow = goldGlow(GLOW_RADIUS);
  const ring = stroke(COLORS.gold, 0.1);
  const facets = ['V-1L-.72 0', 'V-1L.72 0', 'V1L-.72 0', 'V1L.72 0'].map((edges, index) => ({
    shape: path(`M0 0${edges}Z`),
    paint: fill(PRIZE_FACET_COLORS[index]!),
  }));

  return (canvas, { position, axes, viewport }, prize, flightSec, motion) => {
    const local = toCameraFrame(prize, position, axes);
    const at = project(local, viewport);
    if (!at) return;
    const gemPt = LEAST_GEM_PT + (GEM_PC * viewport.focalLength) / length(local);
    const breath = motion * Math.sin((FULL_TURN_RAD * flightSec) / BREATH_SEC);

    canvas.save();
    canvas.translate(at.x, at.y);
    canvas.scale(gemPt, gemPt);
    glow.setAlphaf(0.8 + 0.2 * breath);
    canvas.drawCircle(0, 0, GLOW_RADIUS, glow);
    canvas.drawCircle(0, 0, RING_RADIUS + 0.08 * breath, ring);
    for (const { shape, paint } of facets) canvas.drawPath(shape, paint);
    canvas.restore();
  };
}
