'worklet';

import type { SkCanvas, SkPaint } from '@shopify/react-native-skia';

import { RADAR_CUES } from '@/constants/cues';
import { BORESIGHT_RADIUS_PT, PILL } from '@/constants/instruments';
import { COLORS, CORNER_RADIUS_PT, RADAR_COLORS } from '@/constants/theme';
import type { Box } from '@/models/viewport';
import type { RadarBand, RadarReading } from '@/modules/flight/radar';
import type { Layout } from '@/modules/instruments/layout';

import {
  type Art,
  crosshairPath,
  drawCentredText,
  drawPathAt,
  fill,
  path,
  smallFont,
  stroke,
} from './kit';

const TICK_PT = 6;
/** Signal bars at the left of the distance: one when far, and three when near. */
const BARS = ['M14 17V14', 'M20 17V10.5', 'M26 17V7'];
const BARS_WIDTH_PT = 22;

interface Cue {
  readonly text: string;
  readonly ground: SkPaint;
  readonly ink: SkPaint;
}

export type GuidancePainter = (canvas: SkCanvas, layout: Layout, radar: RadarReading) => void;

/** The boresight, the distance and the cue in words, in the same frame as the radar itself. */
export function guidancePainter({ semibold }: Art): GuidancePainter {
  const font = smallFont(semibold);
  const backing = fill(COLORS.backing);
  const light = fill(COLORS.text);
  const dark = fill(COLORS.background);
  const cue = (text: string, ground: SkPaint, ink: SkPaint): Cue => ({
    text: text.toUpperCase(),
    ground,
    ink,
  });
  const onCourse = cue(RADAR_CUES.onCourse, light, dark);
  const slowToTurn = cue(RADAR_CUES.slowToTurn, fill(COLORS.caution), dark);
  const behind = cue(RADAR_CUES.behind, backing, light);

  const allBars = path(BARS.join(''));
  const unlit = stroke(COLORS.hairline, 3);
  const signal = (band: RadarBand, bars: number): { lit: typeof allBars; paint: SkPaint } => ({
    lit: path(BARS.slice(0, bars).join('')),
    paint: stroke(RADAR_COLORS[band], 3),
  });
  const signals = { far: signal('far', 1), closer: signal('closer', 2), near: signal('near', 3) };

  const ticks = crosshairPath(BORESIGHT_RADIUS_PT - TICK_PT, BORESIGHT_RADIUS_PT);
  const searching = stroke(COLORS.text, 1.5, 0.75);
  const locked = stroke(COLORS.text, 2);
  // Keeps the boresight clear over streaks, and over the prize itself.
  const outline = stroke(COLORS.background, 4.5, 0.55);

  const drawPill = (canvas: SkCanvas, rect: Box, paint: SkPaint): void =>
    canvas.drawRRect({ rect, rx: CORNER_RADIUS_PT, ry: CORNER_RADIUS_PT }, paint);

  return (canvas, { viewport: { centre }, distancePill, cuePill }, radar) => {
    if (radar.isOnCourse) {
      canvas.drawCircle(centre.x, centre.y, BORESIGHT_RADIUS_PT, outline);
      canvas.drawCircle(centre.x, centre.y, BORESIGHT_RADIUS_PT, locked);
    }
    drawPathAt(canvas, ticks, centre, outline);
    drawPathAt(canvas, ticks, centre, radar.isOnCourse ? locked : searching);

    const { lit, paint } = signals[radar.band];
    drawPill(canvas, distancePill, backing);
    drawPathAt(canvas, allBars, distancePill, unlit);
    drawPathAt(canvas, lit, distancePill, paint);
    const figure = {
      x: distancePill.x + BARS_WIDTH_PT,
      y: distancePill.y,
      width: PILL.width - BARS_WIDTH_PT,
      height: PILL.height,
    };
    drawCentredText(canvas, `${Math.round(radar.distancePc)} pc`, figure, light, font);

    const shown =
      (radar.isOnCourse && onCourse) ||
      (radar.isSlowToTurn && slowToTurn) ||
      (radar.isBehind && behind);
    if (shown) {
      drawPill(canvas, cuePill, shown.ground);
      drawCentredText(canvas, shown.text, cuePill, shown.ink, font);
    }
  };
}
