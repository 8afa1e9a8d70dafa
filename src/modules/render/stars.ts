'worklet';

import {
  BlendMode,
  type SkCanvas,
  Skia,
  type SkRect,
  type SkRSXform,
} from '@shopify/react-native-skia';

import type { Catalog } from '@/models/catalog';
import type { SkyView } from '@/modules/sky/skyView';
import { createBatch } from '@/modules/sky/spriteBatch';
import { buildSprites } from '@/modules/sky/sprites';
import { buildStarIndex } from '@/modules/sky/starIndex';
import { starPass } from '@/modules/sky/starPass';

import type { Art } from './kit';

/** Returns how many sprites it drew. */
export type StarPainter = (canvas: SkCanvas, view: SkyView) => number;

export function starPainter({ atlas }: Art, { packedStars }: Catalog): StarPainter {
  const sprites = buildSprites<SkRect>(({ x, y, width, height }) =>
    Skia.XYWHRect(x, y, width, height),
  );
  const index = buildStarIndex(packedStars, sprites);
  const batch = createBatch<SkRect, SkRSXform>(() => Skia.RSXform(1, 0, 0, 0));
  const paint = Skia.Paint();
  paint.setBlendMode(BlendMode.Plus);

  return (canvas, view) => {
    starPass(index, view, batch);
    canvas.drawAtlas(atlas, batch.rects, batch.transforms, paint);
    return batch.rects.length;
  };
}
