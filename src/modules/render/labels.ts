'worklet';

import type { SkCanvas } from '@shopify/react-native-skia';

import { LABEL_FADE_SEC } from '@/constants/labels';
import { COLORS } from '@/constants/theme';
import { clamp } from '@/models/scalar';
import type { Label } from '@/modules/instruments/labels';

import { type Art, drawCentredText, fill, smallFont } from './kit';

/** A new label is faint rather than unseen, since in warp its star is gone in 0.3 s. */
const FIRST_ALPHA = 0.2;

export type LabelPainter = (canvas: SkCanvas, labels: readonly Label[]) => void;

export function labelPainter({ regular }: Art): LabelPainter {
  const font = smallFont(regular);
  const paint = fill(COLORS.text);

  return (canvas, labels) => {
    for (const { name, box, ageSec } of labels) {
      paint.setAlphaf(clamp(ageSec / LABEL_FADE_SEC, FIRST_ALPHA, 1));
      drawCentredText(canvas, name, box, paint, font);
    }
  };
}
