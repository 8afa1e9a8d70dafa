'worklet';

import type { SkCanvas } from '@shopify/react-native-skia';

import { STAR_MARK_PT } from '@/constants/labels';
import { COLORS } from '@/constants/theme';
import { clamp } from '@/models/scalar';
import type { Label } from '@/modules/instruments/labels';

import { type Graphics, drawCentredText, drawPanel, fill, smallFont, stroke } from './drawHelpers';

/** Dark enough for a contrast of 4.5 over pure white. */
const BACKING_ALPHA = 0.72;
const OUTLINE_ALPHA = 0.45;
const LINE_ALPHA = 0.8;

export type LabelPainter = (canvas: SkCanvas, labels: readonly Label[]) => void;

/** A ring on each named star, and a line from there to its name. */
export function labelPainter({ regular }: Graphics): LabelPainter {
  const font = smallFont(regular);
  const [text, backing] = [fill(COLORS.text), fill(COLORS.background)];
  const [line, outline] = [stroke(COLORS.text, 1), stroke(COLORS.background, 3)];
  let paintAlpha = NaN;

  /** Most labels are at full strength, so the paints seldom need to change. */
  const setAlpha = (alpha: number): void => {
    if (alpha === paintAlpha) return;
    paintAlpha = alpha;
    outline.setAlphaf(OUTLINE_ALPHA * alpha);
    line.setAlphaf(LINE_ALPHA * alpha);
    backing.setAlphaf(BACKING_ALPHA * alpha);
    text.setAlphaf(alpha);
  };

  const drawTieLine = (canvas: SkCanvas, { star, box, alpha }: Label): void => {
    const endX = clamp(star.x, box.x + 1, box.x + box.width - 1);
    const endY = clamp(star.y, box.y + 1, box.y + box.height - 1);
    const toRing = STAR_MARK_PT / Math.max(STAR_MARK_PT, Math.hypot(endX - star.x, endY - star.y));
    const startX = star.x + (endX - star.x) * toRing;
    const startY = star.y + (endY - star.y) * toRing;
    setAlpha(alpha);
    for (const paint of [outline, line]) {
      canvas.drawCircle(star.x, star.y, STAR_MARK_PT, paint);
      canvas.drawLine(startX, startY, endX, endY, paint);
    }
  };

  return (canvas, labels) => {
    // Every line first, so that none crosses a name.
    for (const label of labels) drawTieLine(canvas, label);
    for (const { name, box, alpha } of labels) {
      setAlpha(alpha);
      drawPanel(canvas, box, backing);
      drawCentredText(canvas, name, box, text, font);
    }
  };
}
