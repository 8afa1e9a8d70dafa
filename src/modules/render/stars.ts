'worklet';

import {
  BlendMode,
  type SkCanvas,
  Skia,
  type SkRect,
  type SkRSXform,
} from '@shopify/react-native-skia';

import { MAX_SPRITES } from '@/constants/sky';
import type { Catalog } from '@/models/catalog';
import type { StarField } from '@/modules/sky/sky';
import { createBatch } from '@/modules/sky/spriteBatch';
import { buildSprites } from '@/modules/sky/sprites';
import { buildStarIndex } from '@/modules/sky/starIndex';

import type { Graphics } from './drawHelpers';

/** The star field, made with Skia's rects and transforms, and a function that draws its sprites. */
export interface Stars {
  readonly field: StarField;
  readonly draw: (canvas: SkCanvas) => void;
}

export function buildStars({ atlas }: Graphics, { packedStars }: Catalog): Stars {
  const sprites = buildSprites<SkRect>(({ x, y, width, height }) =>
    Skia.XYWHRect(x, y, width, height),
  );
  const batch = createBatch<SkRect, SkRSXform>(MAX_SPRITES, () => Skia.RSXform(1, 0, 0, 0));
  const paint = Skia.Paint();
  // Light adds up without clipping, so stars that overlap keep their colour.
  paint.setBlendMode(BlendMode.Screen);

  return {
    field: { index: buildStarIndex(packedStars, sprites), batch },
    draw: (canvas) => canvas.drawAtlas(atlas, batch.rects, batch.transforms, paint),
  };
}
