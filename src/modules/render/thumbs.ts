'worklet';

import type { SkCanvas } from '@shopify/react-native-skia';

import { WARP_BADGE } from '@/constants/cues';
import { GAUGE } from '@/constants/instruments';
import { LABEL_CHARACTER_PT } from '@/constants/labels';
import { COLORS } from '@/constants/theme';
import { WARP_THROTTLE } from '@/models/camera';
import type { Box } from '@/models/viewport';
import type { Thumbs } from '@/modules/flight/thumbs';

import { type Art, drawCentredText, fill, smallFont, stroke } from './kit';

/** Wider than a thumb, which would otherwise hide them. */
const ORIGIN_RING_PT = 34;
const KNOB_PT = 22;
const MARK_PT = 9;

export type ThumbsPainter = (canvas: SkCanvas, gauge: Box, thumbs: Thumbs) => void;

export function thumbsPainter({ regular }: Art): ThumbsPainter {
  const font = smallFont(regular);
  const line = stroke(COLORS.text, 1.5, 0.5);
  const knob = fill(COLORS.text, 0.25);
  const solid = fill(COLORS.text);
  const track = stroke(COLORS.text, GAUGE.trackWidth, 0.2);
  const cruising = stroke(COLORS.text, GAUGE.trackWidth, 0.85);
  const warping = stroke(COLORS.warp, GAUGE.trackWidth);
  const mark = stroke(COLORS.warp, 2);
  const caption = fill(COLORS.warp);

  return (canvas, gauge, { stick, throttle, isThrottleHeld }) => {
    const x = gauge.x + gauge.width - GAUGE.knobRadius - 4;
    const bottom = gauge.y + gauge.height;
    const levelY = bottom - throttle * gauge.height;
    const warpY = bottom - WARP_THROTTLE * gauge.height;
    canvas.drawLine(x, bottom, x, gauge.y, track);
    canvas.drawLine(x, bottom, x, levelY, throttle > WARP_THROTTLE ? warping : cruising);
    canvas.drawLine(x - MARK_PT, warpY, x + MARK_PT, warpY, mark);
    const captionBox = {
      x: gauge.x,
      y: warpY,
      width: WARP_BADGE.length * LABEL_CHARACTER_PT,
      height: 0,
    };
    drawCentredText(canvas, WARP_BADGE, captionBox, caption, font);
    if (isThrottleHeld) canvas.drawCircle(x, levelY, 2 * GAUGE.knobRadius, knob);
    canvas.drawCircle(x, levelY, GAUGE.knobRadius, solid);

    if (stick) {
      const { origin, offset } = stick;
      canvas.drawCircle(origin.x, origin.y, ORIGIN_RING_PT, line);
      canvas.drawCircle(origin.x, origin.y, 2, solid);
      canvas.drawLine(origin.x, origin.y, origin.x + offset.x, origin.y + offset.y, line);
      canvas.drawCircle(origin.x + offset.x, origin.y + offset.y, KNOB_PT, knob);
    }
  };
}
