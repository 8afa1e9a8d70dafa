'worklet';

import type { SkCanvas, SkPaint } from '@shopify/react-native-skia';

import { SLOW_MARK, WARP_BADGE } from '@/constants/cues';
import { GAUGE } from '@/constants/instruments';
import { LABEL_CHARACTER_PT, LABEL_HEIGHT_PT } from '@/constants/labels';
import { COLORS } from '@/constants/theme';
import { throttleFor, WARP_THROTTLE } from '@/models/camera';
import type { Box } from '@/models/viewport';
import type { RadarReading } from '@/modules/flight/radar';
import type { Thumbs } from '@/modules/flight/thumbs';

import { type Art, drawCentredText, fill, smallFont, stroke } from './kit';

const MARK_PT = 9;

export type GaugePainter = (
  canvas: SkCanvas,
  gauge: Box,
  thumbs: Thumbs,
  radar: RadarReading,
) => void;

/** The throttle, with marks where warp begins and, while the ship is too fast, for what would do. */
export function gaugePainter({ regular }: Art): GaugePainter {
  const font = smallFont(regular);
  const halo = fill(COLORS.text, 0.25);
  const knob = fill(COLORS.text);
  const shadow = stroke(COLORS.background, GAUGE.trackWidth + 4, 0.5);
  const track = stroke(COLORS.text, GAUGE.trackWidth, 0.2);
  const cruising = stroke(COLORS.text, GAUGE.trackWidth, 0.85);
  const warping = stroke(COLORS.warp, GAUGE.trackWidth);
  const excess = stroke(COLORS.caution, GAUGE.trackWidth);
  const [warpLine, warpInk] = [stroke(COLORS.warp, 2), fill(COLORS.warp)];
  const [slowLine, slowInk] = [stroke(COLORS.caution, 3), fill(COLORS.caution)];

  return (canvas, gauge, { throttle, isThrottleHeld }, { isTooFast, slowEnough }) => {
    const x = gauge.x + gauge.width - MARK_PT - 2;
    const top = gauge.y + GAUGE.knobRadius;
    const bottom = gauge.y + gauge.height - GAUGE.knobRadius;
    const levelY = bottom + throttle * (top - bottom);
    const warpY = bottom + WARP_THROTTLE * (top - bottom);
    const slowY = isTooFast ? bottom + throttleFor(slowEnough) * (top - bottom) : Infinity;
    const drawCaption = (text: string, y: number, ink: SkPaint): void => {
      const box = { x: gauge.x, y, width: text.length * LABEL_CHARACTER_PT, height: 0 };
      drawCentredText(canvas, text, box, ink, font);
    };

    canvas.drawLine(x, bottom, x, top, shadow);
    canvas.drawLine(x, bottom, x, top, track);
    canvas.drawLine(x, bottom, x, levelY, throttle > WARP_THROTTLE ? warping : cruising);
    canvas.drawLine(x - MARK_PT, warpY, x + MARK_PT, warpY, warpLine);
    if (Math.abs(slowY - warpY) > LABEL_HEIGHT_PT) drawCaption(WARP_BADGE, warpY, warpInk);
    if (isTooFast) {
      canvas.drawLine(x, slowY, x, levelY, excess);
      canvas.drawLine(x - MARK_PT, slowY, x + MARK_PT, slowY, slowLine);
      drawCaption(SLOW_MARK, slowY, slowInk);
    }
    if (isThrottleHeld) canvas.drawCircle(x, levelY, 2 * GAUGE.knobRadius, halo);
    canvas.drawCircle(x, levelY, GAUGE.knobRadius, knob);
  };
}
