'worklet';

import type { SkyView } from './skyView';

/** Skia's RSXform: a scaled rotation, then a move to the sprite's top left corner. */
interface Transform {
  set(scaledCos: number, scaledSin: number, x: number, y: number): void;
}

/** The two lists of one atlas call. Each frame refills them without allocating. */
export interface SpriteBatch<Rect, T extends Transform = Transform> {
  readonly rects: Rect[];
  /** The start of the pool, as long as `rects`. */
  readonly transforms: T[];
  /** Its length is the most sprites that the batch can hold. */
  readonly pool: readonly T[];
  /** The view that the lists were filled for, and its number of stars. */
  view: SkyView | null;
  starCount: number;
}

export function createBatch<Rect, T extends Transform>(
  capacity: number,
  newTransform: () => T,
): SpriteBatch<Rect, T> {
  const pool = Array.from({ length: capacity }, newTransform);
  return { rects: [], transforms: [], pool, view: null, starCount: 0 };
}

export function setSpriteCount(
  { rects, transforms, pool }: SpriteBatch<unknown>,
  sprites: number,
): void {
  while (transforms.length < sprites) transforms.push(pool[transforms.length]!);
  transforms.length = sprites;
  rects.length = sprites;
}
