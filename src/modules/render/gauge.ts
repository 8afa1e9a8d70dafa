'worklet';

import type { SkCanvas } from '@shopify/react-native-skia';

import { WARP_BADGE } from '@/constants/cues';
import { GAUGE } from '@/constants/instruments';
import { LABEL_HEIGHT_PT } from '@/constants/labels';
import { COLORS } from '@/constants/theme';
import { WARP_THROTTLE } from '@/models/camera';
import type { Box } from '@/models/viewport';
import type { Thumbs } from '@/modules/flight/controls';

import { type Graphics, drawCentredText, drawPanel, fill, smallFont, stroke } from './drawHelpers';

const MARK_PT = 9;

export type GaugePainter = (canvas: SkCanvas, gauge: Box, thumbs: Thumbs) => void;

/** The throttle, with a mark where warp begins. */
export function gaugePainter({ regular }: Graphics): GaugePainter {
  const font = smallFont(regular);
  const halo = fill(COLORS.text, 0.25);
  const knob = fill(COLORS.text);
  const shadow = stroke(COLORS.background, GAUGE.trackWidth + 4, 0.5);
  const track = stroke(COLORS.text, GAUGE.trackWidth, 0.2);
  const cruising = stroke(COLORS.text, GAUGE.trackWidth, 0.85);
  const warping = stroke(COLORS.warp, GAUGE.trackWidth);
  const backing = fill(COLORS.background);
  const [warpLine, warpInk] = [stroke(COLORS.warp, 2), fill(COLORS.warp)];

  return (canvas, gauge, { throttle, isThrottleHeld }) => {
    const x = gauge.x + gauge.width - MARK_PT - 2;
    const top = gauge.y + GAUGE.knobRadius;
    const bottom = gauge.y + gauge.height - GAUGE.knobRadius;
    const levelY = bottom + throttle * (top - bottom);
    const warpY = bottom + WARP_THROTTLE * (top - bottom);
    const badge = {
      x: gauge.x,
      y: warpY - LABEL_HEIGHT_PT / 2,
      width: x - MARK_PT - gauge.x,
      height: LABEL_HEIGHT_PT,
    };

    canvas.drawLine(x, bottom, x, top, shadow);
    canvas.drawLine(x, bottom, x, top, track);
    canvas.drawLine(x, bottom, x, levelY, throttle > WARP_THROTTLE ? warping : cruising);
    drawPanel(canvas, badge, backing);
    drawCentredText(canvas, WARP_BADGE, badge, warpInk, font);
    canvas.drawLine(x - MARK_PT, warpY, x + MARK_PT, warpY, warpLine);
    if (isThrottleHeld) canvas.drawCircle(x, levelY, 2 * GAUGE.knobRadius, halo);
    canvas.drawCircle(x, levelY, GAUGE.knobRadius, knob);
  };
}
