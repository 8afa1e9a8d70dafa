'worklet';

import type { SkCanvas, SkPaint, SkPath } from '@shopify/react-native-skia';

import { COLORS, RADAR_COLORS } from '@/constants/theme';
import { centreMarkOf, type RadarBand } from '@/modules/flight/radar';
import type { Flight } from '@/modules/flight/step';
import type { Layout } from '@/modules/instruments/layout';

import { drawAimArcs } from './boresight';
import { drawRotated, fill, path, stroke } from './drawHelpers';

const ORIGIN = { x: 0, y: 0 };
const CENTRE_MARK_WIDTH_PT = 1;
const CLOSED_RING_PT = 10;
/** Each band has a shape, for players who cannot tell its colour. */
const DOT_SHAPES: Record<RadarBand, string> = {
  far: 'M-4.5 -4.5H4.5V4.5H-4.5Z',
  closer: 'M0 -6.5L6.5 0L0 6.5L-6.5 0Z',
  near: 'M-5.5 0A5.5 5.5 0 1 0 5.5 0A5.5 5.5 0 1 0 -5.5 0Z',
};
/** How far the second pulse ring trails the first, as a share of the radius. */
const SECOND_PULSE_LAG = 0.2;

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

export type RadarPainter = (
  canvas: SkCanvas,
  layout: Layout,
  flight: Flight,
  motionScale: number,
) => void;

export function radarPainter(): RadarPainter {
  const bands = { far: styleOf('far'), closer: styleOf('closer'), near: styleOf('near') };
  // Opaque, since a gem or a star that showed through would pass for the dot.
  const backing = fill(COLORS.background);
  const outline = stroke(COLORS.background, 5);
  const grid = stroke(COLORS.muted, 1, 0.45);
  const centreMark = stroke(COLORS.text, CENTRE_MARK_WIDTH_PT);
  const closing = stroke(COLORS.text, 2, 0.85);
  const closed = stroke(COLORS.text, 3);
  const chevron = path('M-22 -9L-13 0L-22 9');

  const drawPulse = (canvas: SkCanvas, paint: SkPaint, radius: number, alpha: number): void => {
    if (radius <= 0) return;
    paint.setAlphaf(alpha);
    canvas.drawCircle(0, 0, radius, paint);
  };

  return (canvas, layout, { radar, pulsePhase }, motionScale) => {
    const { radarCentre, radarRadius: radius } = layout;
    const { dot, isBehind, isOnCourse } = radar;
    const { shape, solid, hollow, pulse } = bands[radar.band];
    canvas.save();
    canvas.translate(radarCentre.x, radarCentre.y);
    canvas.drawCircle(0, 0, layout.radar.width / 2, backing);
    canvas.drawCircle(0, 0, radius, grid);
    canvas.drawLine(-radius, 0, radius, 0, grid);
    canvas.drawLine(0, -radius, 0, radius, grid);
    if (isOnCourse) canvas.drawCircle(0, 0, radius, closed);
    else drawAimArcs(canvas, radius, radar, closing);
    // The rings fade in as well as out, so that a small one is never taken for a mark.
    const pulseAlpha = (0.3 + 0.4 * motionScale) * Math.sin(Math.PI * pulsePhase) ** 2;
    drawPulse(canvas, pulse, pulsePhase * radius, pulseAlpha);
    drawPulse(canvas, pulse, (pulsePhase - SECOND_PULSE_LAG) * radius, pulseAlpha / 2);

    canvas.translate(dot.x * radius, dot.y * radius);
    canvas.drawPath(shape, outline);
    canvas.drawPath(shape, isBehind ? hollow : solid);
    if (isBehind) drawRotated(canvas, chevron, ORIGIN, Math.atan2(dot.y, dot.x), hollow);
    if (isOnCourse) {
      canvas.drawCircle(0, 0, CLOSED_RING_PT, closed);
    } else {
      const markPt = Math.max(0.25, centreMarkOf(radar) * radius - CENTRE_MARK_WIDTH_PT / 2);
      canvas.translate(-dot.x * radius, -dot.y * radius);
      canvas.drawCircle(0, 0, markPt, centreMark);
    }
    canvas.restore();
  };
}
