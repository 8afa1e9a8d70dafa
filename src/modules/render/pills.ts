'worklet';

import type { SkCanvas, SkPaint, SkPath } from '@shopify/react-native-skia';

import { CUES } from '@/constants/cues';
import { COLORS, RADAR_COLORS } from '@/constants/theme';
import { cueShown, type RadarBand, type RadarReading, wholeParsecs } from '@/modules/flight/radar';
import type { Layout } from '@/modules/instruments/layout';

import {
  type Art,
  drawCentredText,
  drawPanel,
  drawPathAt,
  fill,
  path,
  smallFont,
  stroke,
} from './kit';

/** Signal bars at the left of the distance: one when far, and three when near. */
const BARS = ['M11 17V14', 'M17 17V10.5', 'M23 17V7'];
const BARS_WIDTH_PT = 22;

export type PillsPainter = (canvas: SkCanvas, layout: Layout, radar: RadarReading) => void;

/** The distance and the cue in words, in the same frame as the radar itself. */
export function pillsPainter({ semibold }: Art): PillsPainter {
  const font = smallFont(semibold);
  const backing = fill(COLORS.backing);
  const light = fill(COLORS.text);
  const cues = CUES.map(({ when, words, ground, ink }) => ({
    when,
    text: words.toUpperCase(),
    ground: fill(ground),
    ink: fill(ink),
  }));

  const allBars = path(BARS.join(''));
  const unlit = stroke(COLORS.hairline, 3);
  const signal = (band: RadarBand, bars: number): { lit: SkPath; paint: SkPaint } => ({
    lit: path(BARS.slice(0, bars).join('')),
    paint: stroke(RADAR_COLORS[band], 3),
  });
  const signals = { far: signal('far', 1), closer: signal('closer', 2), near: signal('near', 3) };

  return (canvas, { distancePill, cuePill }, radar) => {
    const { lit, paint } = signals[radar.band];
    drawPanel(canvas, distancePill, backing);
    drawPathAt(canvas, allBars, distancePill, unlit);
    drawPathAt(canvas, lit, distancePill, paint);
    const { x, y, width, height } = distancePill;
    const figure = { x: x + BARS_WIDTH_PT, y, width: width - BARS_WIDTH_PT, height };
    drawCentredText(canvas, `${wholeParsecs(radar)} pc`, figure, light, font);

    const cue = cueShown(radar, cues);
    if (cue) {
      drawPanel(canvas, cuePill, cue.ground);
      drawCentredText(canvas, cue.text, cuePill, cue.ink, font);
    }
  };
}
