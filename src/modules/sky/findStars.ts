'worklet';

import type { Vec3 } from '@/models/vec3';

import type { Cell, IndexedStar } from './starIndex';

/** Each plane is given by its unit normal, which points inward. */
export type Planes = readonly [left: Vec3, right: Vec3, top: Vec3, bottom: Vec3];

export interface StarSearch {
  readonly origin: Vec3;
  /** They meet at the origin, and a star must lie inside all four. */
  readonly planes: Planes;
  /** A star must be no fainter than this from somewhere within `travelPc` of the origin. */
  readonly maxFaintness: number;
  readonly travelPc: number;
}

/** A search, and the stars that it found. */
export interface Candidates<Rect = unknown> {
  readonly search: StarSearch;
  /** In the index's order, so that the order of the sprites never depends on the search. */
  readonly stars: readonly IndexedStar<Rect>[];
}

/** Like the star pass, it reads from locals and makes no call for a star, since calls are slow. */
export function findStars<Rect>(index: Cell<Rect>, search: StarSearch): Candidates<Rect> {
  const { origin, planes, maxFaintness, travelPc } = search;
  const { x: originX, y: originY, z: originZ } = origin;
  const { x: leftX, y: leftY, z: leftZ } = planes[0];
  const { x: rightX, y: rightY, z: rightZ } = planes[1];
  const { x: topX, y: topY, z: topZ } = planes[2];
  const { x: bottomX, y: bottomY, z: bottomZ } = planes[3];
  const { sqrt } = Math;
  const reachScale = sqrt(maxFaintness);

  const stars: IndexedStar<Rect>[] = [];
  // Declared outside the loop, which is faster in Expo Go.
  let x, y, z, outside, minReach, range, star;
  let cell: Cell<Rect> | null = index;
  while (cell !== null) {
    x = cell.x - originX;
    y = cell.y - originY;
    z = cell.z - originZ;
    outside = -cell.radius;
    // A star with less reach would be too faint even at the cell's nearest point.
    minReach = (sqrt(x * x + y * y + z * z) - cell.radius - travelPc) / reachScale;
    if (
      cell.reach < minReach ||
      x * leftX + y * leftY + z * leftZ < outside ||
      x * rightX + y * rightY + z * rightZ < outside ||
      x * topX + y * topY + z * topZ < outside ||
      x * bottomX + y * bottomY + z * bottomZ < outside
    ) {
      cell = cell.skip;
      continue;
    }
    for (star = cell.stars; star !== null && star.reach >= minReach; star = star.next) {
      x = star.x - originX;
      y = star.y - originY;
      z = star.z - originZ;
      range = star.reach * reachScale + travelPc;
      if (
        x * x + y * y + z * z <= range * range &&
        x * leftX + y * leftY + z * leftZ >= 0 &&
        x * rightX + y * rightY + z * rightZ >= 0 &&
        x * topX + y * topY + z * topZ >= 0 &&
        x * bottomX + y * bottomY + z * bottomZ >= 0
      ) {
        stars[stars.length] = star;
      }
    }
    cell = cell.enter;
  }
  return { search, stars };
}
