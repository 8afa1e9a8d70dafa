'worklet';

import type { SkCanvas } from '@shopify/react-native-skia';

import { COLORS } from '@/constants/theme';
import { RAD_PER_DEG } from '@/models/scalar';
import type { Pointer } from '@/modules/instruments/pointer';

import { fill, path, stroke } from './drawHelpers';

const OUTLINE_ALPHA = 0.7;

export type PointerPainter = (canvas: SkCanvas, pointer: Pointer) => void;

export function pointerPainter(): PointerPainter {
  const arrow = path('M11 0L-7 -10L-2.5 0L-7 10Z');
  const gold = fill(COLORS.gold);
  const outline = stroke(COLORS.background, 4);

  return (canvas, { at, angleRad, alpha }) => {
    outline.setAlphaf(OUTLINE_ALPHA * alpha);
    gold.setAlphaf(alpha);
    canvas.save();
    canvas.translate(at.x, at.y);
    canvas.rotate(angleRad / RAD_PER_DEG, 0, 0);
    canvas.drawPath(arrow, outline);
    canvas.drawPath(arrow, gold);
    canvas.restore();
  };
}
