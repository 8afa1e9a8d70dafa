import { FIRST_DESTINATION } from '@/constants/destinations';
import { OPENING_STAR } from '@/constants/flight';
import type { NamedStar } from '@/models/star';
import { length } from '@/models/vec3';

import type { Itinerary } from './route';

function costOf(star: NamedStar): number {
  const { near, far } = FIRST_DESTINATION;
  const fromSunPc = length(star);
  if (fromSunPc < near.withinPc) return star.mag + near.cost;
  return star.mag + far.perPc * Math.max(0, fromSunPc - far.beyondPc);
}

/**
 * The star that a flight sets out for: one that is bright from Earth, and new to the player if any
 * is. Flights take turns among the best few, so that one never reached does not open them all.
 */
function firstDestination(
  namedStars: readonly NamedStar[],
  seenBefore: ReadonlySet<string>,
  flightsFlown: number,
): NamedStar {
  const opening = namedStars.find(({ name }) => name === OPENING_STAR.name);
  if (opening && flightsFlown === 0) return opening;

  const { ofNew, ofAll } = FIRST_DESTINATION.shortlist;
  const unseen = namedStars.filter(({ name }) => !seenBefore.has(name));
  const [stars, count] = unseen.length > 0 ? [unseen, ofNew] : [namedStars, ofAll];
  const shortlist = stars
    .map((star) => ({ star, cost: costOf(star) }))
    .sort((a, b) => a.cost - b.cost)
    .slice(0, count);
  return shortlist[flightsFlown % shortlist.length]!.star;
}

export function itineraryFor(
  namedStars: readonly NamedStar[],
  seenBefore: ReadonlySet<string>,
  flightsFlown: number,
): Itinerary {
  return {
    destination: firstDestination(namedStars, seenBefore, flightsFlown),
    seenBefore: Object.fromEntries(Array.from(seenBefore, (name) => [name, true])),
  };
}
