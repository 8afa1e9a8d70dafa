'worklet';

import { GLARE_MAG, GLARE_SEARCH_PC } from '@/constants/glare';
import { distance, ORIGIN, type Vec3 } from '@/models/vec3';

import { faintnessAt } from './brightness';
import { type Candidates, findStars, type Planes } from './findStars';
import type { Cell } from './starIndex';

export const GLARE_FAINTNESS = faintnessAt(GLARE_MAG.start);
/** No star lies outside a plane whose normal is zero. */
const EVERY_DIRECTION: Planes = [ORIGIN, ORIGIN, ORIGIN, ORIGIN];

/** The stars that can glare from near here. The last list serves until the ship leaves its range. */
export function glareCandidatesAt<Rect>(
  index: Cell<Rect>,
  position: Vec3,
  last?: Candidates<Rect>,
): Candidates<Rect> {
  if (last && distance(position, last.search.origin) <= GLARE_SEARCH_PC) return last;
  return findStars(index, {
    origin: position,
    planes: EVERY_DIRECTION,
    maxFaintness: GLARE_FAINTNESS,
    travelPc: GLARE_SEARCH_PC,
  });
}
