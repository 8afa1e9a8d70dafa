'worklet';

import type { SkCanvas, SkPaint, SkPath } from '@shopify/react-native-skia';

import { RADAR_BACKING_MARGIN_PT } from '@/constants/instruments';
import { RADAR_RADIUS_PT } from '@/constants/radar';
import { COLORS, RADAR_COLORS } from '@/constants/theme';
import { RAD_PER_DEG } from '@/models/scalar';
import type { Point } from '@/models/viewport';
import type { RadarBand, RadarReading } from '@/modules/flight/radar';

import { crosshairPath, drawPathAt, fill, path, stroke } from './kit';

const OPEN_RING_PT = 15;
const CLOSED_RING_PT = 9.5;
const RIM = RADAR_RADIUS_PT;
/** Each band has a shape, for players who cannot tell its colour. */
const DOT_SHAPES: Record<RadarBand, string> = {
  far: 'M-4.5 -4.5H4.5V4.5H-4.5Z',
  closer: 'M0 -6.5L6.5 0L0 6.5L-6.5 0Z',
  near: 'M-5.5 0A5.5 5.5 0 1 0 5.5 0A5.5 5.5 0 1 0 -5.5 0Z',
};
/** How far the second pulse ring trails the first, as a share of the radius. */
const ECHO_LAG = 0.2;

interface BandStyle {
  readonly shape: SkPath;
  readonly solid: SkPaint;
  readonly hollow: SkPaint;
  readonly pulse: SkPaint;
}

function styleOf(band: RadarBand): BandStyle {
  const color = RADAR_COLORS[band];
  return {
    shape: path(DOT_SHAPES[band]),
    solid: fill(color),
    hollow: stroke(color, 2),
    pulse: stroke(color, 1.5),
  };
}

export type BackingPainter = (canvas: SkCanvas, centre: Point) => void;

/** Apart from the radar's marks, so that the prize can be drawn between them and never be hidden. */
export function radarBackingPainter(): BackingPainter {
  const backing = fill(COLORS.backing);
  return (canvas, { x, y }) => canvas.drawCircle(x, y, RIM + RADAR_BACKING_MARGIN_PT, backing);
}

export type RadarPainter = (
  canvas: SkCanvas,
  centre: Point,
  radar: RadarReading,
  pulsePhase: number,
  motion: number,
) => void;

export function radarPainter(): RadarPainter {
  const bands = { far: styleOf('far'), closer: styleOf('closer'), near: styleOf('near') };
  const outline = stroke(COLORS.background, 6);
  const grid = stroke(COLORS.muted, 1, 0.45);
  const openRing = stroke(COLORS.text, 1.25, 0.75);
  const closedRing = stroke(COLORS.text, 3);
  const crosshair = crosshairPath(OPEN_RING_PT, RIM);
  const chevron = path(`M${RIM - 22} -9L${RIM - 13} 0L${RIM - 22} 9`);

  const drawPulse = (canvas: SkCanvas, paint: SkPaint, reach: number, alpha: number): void => {
    if (reach <= 0) return;
    paint.setAlphaf(alpha);
    canvas.drawCircle(0, 0, reach * RIM, paint);
  };

  return (canvas, centre, { dot, band, isBehind, isOnCourse }, pulsePhase, motion) => {
    const { shape, solid, hollow, pulse } = bands[band];
    const at = { x: dot.x * RIM, y: dot.y * RIM };
    canvas.save();
    canvas.translate(centre.x, centre.y);

    canvas.drawCircle(0, 0, RIM, grid);
    canvas.drawPath(crosshair, grid);
    // The rings fade in as well as out, so that a small one is never taken for the dot.
    const pulseAlpha = (0.3 + 0.4 * motion) * Math.sin(Math.PI * pulsePhase);
    drawPulse(canvas, pulse, pulsePhase, pulseAlpha);
    drawPulse(canvas, pulse, pulsePhase - ECHO_LAG, pulseAlpha / 2);

    drawPathAt(canvas, shape, at, outline);
    if (isOnCourse) canvas.drawCircle(at.x, at.y, CLOSED_RING_PT, closedRing);
    else canvas.drawCircle(0, 0, OPEN_RING_PT, openRing);
    drawPathAt(canvas, shape, at, isBehind ? hollow : solid);
    if (isBehind) {
      canvas.rotate(Math.atan2(dot.y, dot.x) / RAD_PER_DEG, 0, 0);
      canvas.drawPath(chevron, hollow);
    }
    canvas.restore();
  };
}
