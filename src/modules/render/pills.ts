'worklet';

import { type SkCanvas, Skia, type SkPaint, type SkPath } from '@shopify/react-native-skia';

import { CUES, THIN_SKY_NOTICE } from '@/constants/cues';
import { PILL, PILL_LINE_PT } from '@/constants/instruments';
import { COLORS, RADAR_COLORS } from '@/constants/theme';
import type { Box } from '@/models/viewport';
import { type RadarBand, type RadarReading, wholeParsecs } from '@/modules/flight/radar';
import type { Cue } from '@/modules/instruments/cue';
import type { Instruments } from '@/modules/instruments/instruments';
import type { Layout } from '@/modules/instruments/layout';

import {
  type Graphics,
  drawCentredText,
  drawPanel,
  fill,
  path,
  smallFont,
  stroke,
} from './drawHelpers';

/** Signal bars at the left of the distance: one when far, and three when near. */
const BARS = ['M11 17V14', 'M17 17V10.5', 'M23 17V7'];
const BARS_WIDTH_PT = 22;

export type PillsPainter = (
  canvas: SkCanvas,
  layout: Layout,
  radar: RadarReading,
  shown: Pick<Instruments, 'cue' | 'thinSkyNotice'>,
) => void;

type PillPaints = Readonly<Record<'background' | 'text', SkPaint>>;

/** The distance, the cue and the thin-sky notice, in the same frame as the radar itself. */
export function pillsPainter({ semibold }: Graphics): PillsPainter {
  const font = smallFont(semibold);
  const backing = fill(COLORS.backing);
  const light = fill(COLORS.text);
  const cuePaints: Record<string, PillPaints> = {};
  for (const [name, { background, textColor }] of Object.entries(CUES)) {
    cuePaints[name] = { background: fill(background), text: fill(textColor) };
  }
  const noticePaints = { background: backing, text: fill(COLORS.muted) };
  const fadingPaints = { background: Skia.Paint(), text: Skia.Paint() };
  const paintsFor = ({ name, alpha }: Cue): PillPaints => {
    if (alpha === 1) return cuePaints[name]!;
    for (const part of ['background', 'text'] as const) {
      fadingPaints[part].setColor(cuePaints[name]![part].getColor());
      fadingPaints[part].setAlphaf(alpha);
    }
    return fadingPaints;
  };

  const allBars = path(BARS.join(''));
  const unlit = stroke(COLORS.hairline, 3);
  const signal = (band: RadarBand, bars: number): { lit: SkPath; paint: SkPaint } => ({
    lit: path(BARS.slice(0, bars).join('')),
    paint: stroke(RADAR_COLORS[band], 3),
  });
  const signals = { far: signal('far', 1), closer: signal('closer', 2), near: signal('near', 3) };

  const drawPill = (
    canvas: SkCanvas,
    box: Box,
    lines: readonly string[],
    paints: PillPaints,
  ): void => {
    drawPanel(canvas, box, paints.background);
    for (let line = 0; line < lines.length; line++) {
      const row = {
        x: box.x,
        y: box.y + line * PILL_LINE_PT,
        width: box.width,
        height: PILL.height,
      };
      drawCentredText(canvas, lines[line]!, row, paints.text, font);
    }
  };

  return (canvas, { distancePill }, radar, { cue, thinSkyNotice }) => {
    const { lit, paint } = signals[radar.band];
    drawPanel(canvas, distancePill, backing);
    const { x, y, width, height } = distancePill;
    canvas.save();
    canvas.translate(x, y);
    canvas.drawPath(allBars, unlit);
    canvas.drawPath(lit, paint);
    canvas.restore();
    const figure = { x: x + BARS_WIDTH_PT, y, width: width - BARS_WIDTH_PT, height };
    drawCentredText(canvas, `${wholeParsecs(radar)} pc`, figure, light, font);

    if (cue) drawPill(canvas, cue.box, CUES[cue.name].lines, paintsFor(cue));
    if (thinSkyNotice) drawPill(canvas, thinSkyNotice, THIN_SKY_NOTICE.lines, noticePaints);
  };
}
