'worklet';

import { GLARE_MAG, GLARE_SEARCH_PC } from '@/constants/glare';
import { distance, type Vec3 } from '@/models/vec3';

import { FAINTNESS_LIMIT, faintnessAt } from './brightness';
import type { Cell, IndexedStar } from './starIndex';

/** Every star that can glare from anywhere within `GLARE_SEARCH_PC` of `centre`, in any direction. */
export interface GlareCandidates<Rect> {
  readonly centre: Vec3;
  readonly stars: readonly IndexedStar<Rect>[];
}

export const GLARE_FAINTNESS = faintnessAt(GLARE_MAG.start);
const REACH_GAIN = Math.sqrt(GLARE_FAINTNESS / FAINTNESS_LIMIT);

function search<Rect>(index: Cell<Rect>, { x, y, z }: Vec3): IndexedStar<Rect>[] {
  const { abs, max, sqrt } = Math;
  const found: IndexedStar<Rect>[] = [];
  // Declared outside the loop, which is faster in Expo Go.
  let dx, dy, dz, range, star;
  let cell: Cell<Rect> | null = index;
  while (cell !== null) {
    dx = max(0, abs(cell.x - x) - cell.halfX);
    dy = max(0, abs(cell.y - y) - cell.halfY);
    dz = max(0, abs(cell.z - z) - cell.halfZ);
    range = cell.reach * REACH_GAIN + GLARE_SEARCH_PC;
    if (dx * dx + dy * dy + dz * dz > range * range) {
      cell = cell.skip;
      continue;
    }
    for (star = cell.stars; star !== null; star = star.next) {
      dx = star.x - x;
      dy = star.y - y;
      dz = star.z - z;
      range = sqrt(GLARE_FAINTNESS / star.faintnessPerPcSq) + GLARE_SEARCH_PC;
      if (dx * dx + dy * dy + dz * dz <= range * range) found.push(star);
    }
    cell = cell.enter;
  }
  return found;
}

/** Reuses the last list until the ship leaves the region that it covers. */
export function glareCandidatesAt<Rect>(
  index: Cell<Rect>,
  position: Vec3,
  last: GlareCandidates<Rect> | undefined,
): GlareCandidates<Rect> {
  if (last && distance(position, last.centre) <= GLARE_SEARCH_PC) return last;
  return { centre: position, stars: search(index, position) };
}
