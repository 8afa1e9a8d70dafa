'worklet';

import { CELLS_PER_BRANCH, STARS_PER_LEAF } from '@/constants/catalog';
import { STAR_FIELDS } from '@/models/catalog';
import type { Vec3 } from '@/models/vec3';

import { tintOf } from './atlasLayout';
import { faintnessAt } from './brightness';
import type { Sprites } from './sprites';

// Stars and cells are linked objects: Hermes reads a property far faster than an array element.

export interface IndexedStar<Rect> extends Vec3 {
  readonly faintnessPerPcSq: number;
  readonly sprites: Sprites<Rect>;
  /** The distance at which its faintness is 1. */
  readonly reach: number;
  /** The next star in its leaf, where the most luminous come first. */
  next: IndexedStar<Rect> | null;
}

/** A sphere around some stars. The root is the index. */
export interface Cell<Rect> extends Vec3 {
  readonly radius: number;
  /** The reach of its most luminous star. */
  readonly reach: number;
  /** Only a leaf holds stars. */
  readonly stars: IndexedStar<Rect> | null;
  /** The cell to visit after this one when it is in view, and when it is not. */
  readonly enter: Cell<Rect> | null;
  readonly skip: Cell<Rect> | null;
}

interface Bounds {
  minX: number;
  minY: number;
  minZ: number;
  maxX: number;
  maxY: number;
  maxZ: number;
  reach: number;
}

function emptyBounds(): Bounds {
  const [min, max] = [Infinity, -Infinity];
  return { minX: min, minY: min, minZ: min, maxX: max, maxY: max, maxZ: max, reach: 0 };
}

function include(bounds: Bounds, x: number, y: number, z: number, reach: number): void {
  if (x < bounds.minX) bounds.minX = x;
  if (y < bounds.minY) bounds.minY = y;
  if (z < bounds.minZ) bounds.minZ = z;
  if (x > bounds.maxX) bounds.maxX = x;
  if (y > bounds.maxY) bounds.maxY = y;
  if (z > bounds.maxZ) bounds.maxZ = z;
  if (reach > bounds.reach) bounds.reach = reach;
}

function cellAround<Rect>(
  { minX, minY, minZ, maxX, maxY, maxZ, reach }: Bounds,
  { stars, enter, skip }: Pick<Cell<Rect>, 'stars' | 'enter' | 'skip'>,
): Cell<Rect> {
  const halfX = (maxX - minX) / 2;
  const halfY = (maxY - minY) / 2;
  const halfZ = (maxZ - minZ) / 2;
  return {
    x: minX + halfX,
    y: minY + halfY,
    z: minZ + halfZ,
    radius: Math.hypot(halfX, halfY, halfZ),
    reach,
    stars,
    enter,
    skip,
  };
}

/** Takes runs of consecutive stars as cells. Any order is correct; the catalog's is also fast. */
export function buildStarIndex<Rect>(
  packedStars: Float64Array,
  spritesByTint: readonly Sprites<Rect>[],
): Cell<Rect> {
  const count = packedStars.length / STAR_FIELDS;

  const linkStars = (first: number, bounds: Bounds): IndexedStar<Rect> | null => {
    const head: Pick<IndexedStar<Rect>, 'next'> = { next: null };
    const end = Math.min(first + STARS_PER_LEAF, count) * STAR_FIELDS;
    for (let at = first * STAR_FIELDS; at < end; at += STAR_FIELDS) {
      const x = packedStars[at]!;
      const y = packedStars[at + 1]!;
      const z = packedStars[at + 2]!;
      const faintnessPerPcSq = faintnessAt(packedStars[at + 3]!) / (x * x + y * y + z * z);
      const sprites = spritesByTint[tintOf(packedStars[at + 4]!)]!;
      const reach = 1 / Math.sqrt(faintnessPerPcSq);
      let before = head;
      while (before.next !== null && before.next.reach > reach) before = before.next;
      before.next = { x, y, z, faintnessPerPcSq, sprites, reach, next: before.next };
      include(bounds, x, y, z, reach);
    }
    return head.next;
  };

  const build = (
    first: number,
    span: number,
    skip: Cell<Rect> | null,
    parent: Bounds,
  ): Cell<Rect> => {
    const bounds = emptyBounds();
    const isLeaf = span === STARS_PER_LEAF;
    const childSpan = span / CELLS_PER_BRANCH;
    let enter = skip;
    for (let child = first; !isLeaf && child < Math.min(first + span, count); child += childSpan) {
      enter = build(child, childSpan, enter, bounds);
    }
    const stars = isLeaf ? linkStars(first, bounds) : null;
    include(parent, bounds.minX, bounds.minY, bounds.minZ, bounds.reach);
    include(parent, bounds.maxX, bounds.maxY, bounds.maxZ, bounds.reach);
    return cellAround(bounds, { stars, enter, skip });
  };

  let rootSpan = STARS_PER_LEAF;
  while (rootSpan < count) rootSpan *= CELLS_PER_BRANCH;
  return build(0, rootSpan, null, emptyBounds());
}
