'worklet';

import { EDGE_MARGIN_PT } from '@/constants/sky';
import { CORE_TEXELS, GLARE_TEXELS } from '@/constants/sprites';
import type { Viewport } from '@/models/viewport';

import { coreSizePt, GLARE_FAINTNESS, glareSizePt } from './brightness';
import type { Sprites } from './sprites';
import type { IndexedStar } from './starIndex';

/** Skia's RSXform: a scaled rotation, then a move to the sprite's top left corner. */
interface Transform {
  set(scaledCos: number, scaledSin: number, x: number, y: number): void;
}

/** The two lists of one atlas call. They are refilled each frame, and nothing in them is new. */
export interface SpriteBatch<Rect, T extends Transform = Transform> {
  readonly rects: Rect[];
  /** The start of the pool, as long as `rects`. */
  readonly transforms: T[];
  readonly pool: T[];
  readonly newTransform: () => T;
  /** Working space for the star pass. */
  readonly leaves: IndexedStar<Rect>[];
}

/** How fast a large sprite may grow, in points for each point that its star comes on screen. */
const EDGE_GROWTH = 8;

export function createBatch<Rect, T extends Transform>(
  newTransform: () => T,
): SpriteBatch<Rect, T> {
  return { rects: [], transforms: [], pool: [], newTransform, leaves: [] };
}

export function reserve({ pool, newTransform }: SpriteBatch<unknown>, sprites: number): void {
  while (pool.length < sprites) pool.push(newTransform());
}

export function trim({ rects, transforms, pool }: SpriteBatch<unknown>, sprites: number): void {
  while (transforms.length < sprites) transforms.push(pool[transforms.length]!);
  transforms.length = sprites;
  rects.length = sprites;
}

/**
 * Writes a swollen star at `slot`, and returns the next free slot. `x` and `y` are from the middle
 * of the screen. The sprites shrink as the star leaves the screen, so that they never pop.
 */
export function addBrightStar<Rect>(
  { rects, pool }: SpriteBatch<Rect>,
  slot: number,
  sprites: Sprites<Rect>,
  faintness: number,
  x: number,
  y: number,
  { centre }: Viewport,
): number {
  const insidePt = Math.min(centre.x - Math.abs(x), centre.y - Math.abs(y)) + EDGE_MARGIN_PT;
  const roomPt = 2 * EDGE_MARGIN_PT + EDGE_GROWTH * Math.max(0, insidePt);

  const corePt = Math.min(roomPt, coreSizePt(faintness));
  pool[slot]!.set(corePt / CORE_TEXELS, 0, centre.x + x - corePt / 2, centre.y + y - corePt / 2);
  rects[slot] = sprites.core;
  if (faintness >= GLARE_FAINTNESS) return slot + 1;

  const glarePt = Math.min(roomPt, glareSizePt(faintness));
  pool[slot + 1]!.set(
    glarePt / GLARE_TEXELS,
    0,
    centre.x + x - glarePt / 2,
    centre.y + y - glarePt / 2,
  );
  rects[slot + 1] = sprites.glare;
  return slot + 2;
}
