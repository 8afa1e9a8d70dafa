'worklet';

import { LABEL_RANGE_PC } from '@/constants/labels';
import { type NamedStar, starsWithin } from '@/models/star';
import { distance, type Vec3 } from '@/models/vec3';

/** The list reaches this far beyond the labels' range, so it lasts until the ship has flown as far. */
const MARGIN_PC = 3;

/** A short list that holds every named star near enough to be labelled or passed. */
export interface NearbyStars {
  readonly centre: Vec3;
  readonly stars: readonly NamedStar[];
}

export function nearbyStarsAt(
  position: Vec3,
  namedStars: readonly NamedStar[],
  last: NearbyStars | null,
): NearbyStars {
  if (last && distance(position, last.centre) <= MARGIN_PC) return last;
  return { centre: position, stars: starsWithin(namedStars, position, LABEL_RANGE_PC + MARGIN_PC) };
}
