'worklet';

import type { SkCanvas } from '@shopify/react-native-skia';

import { COLORS } from '@/constants/theme';
import type { Thumbs } from '@/modules/flight/controls';

import { fill, stroke } from './drawHelpers';

/** Wider than a thumb, which would otherwise hide them. */
const ORIGIN_RING_PT = 34;
const KNOB_PT = 22;

export type StickPainter = (canvas: SkCanvas, stick: NonNullable<Thumbs['stick']>) => void;

/** Where the steering thumb landed, and where it is. */
export function stickPainter(): StickPainter {
  const line = stroke(COLORS.text, 1.5, 0.5);
  const knob = fill(COLORS.text, 0.25);
  const solid = fill(COLORS.text);

  return (canvas, { origin, offset }) => {
    canvas.drawCircle(origin.x, origin.y, ORIGIN_RING_PT, line);
    canvas.drawCircle(origin.x, origin.y, 2, solid);
    canvas.drawLine(origin.x, origin.y, origin.x + offset.x, origin.y + offset.y, line);
    canvas.drawCircle(origin.x + offset.x, origin.y + offset.y, KNOB_PT, knob);
  };
}
