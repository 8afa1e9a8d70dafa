'worklet';

import { LATER_DESTINATION } from '@/constants/destinations';
import { axesOf } from '@/models/quat';
import { distance, dot, subtract, type Vec3 } from '@/models/vec3';

import { flyingDistancePc, TIGHTEST_LOOP } from './flyingDistance';
import type { Pose } from './leg';
import type { StarInterest } from './starTargets';

/** The named star that the prizes lead to. */
export interface Destination extends Vec3 {
  readonly name: string;
}

interface DestinationContext extends StarInterest {
  readonly destination: Destination;
}

/**
 * Keeps a destination that still lies ahead. Otherwise it takes a bright star that is new to the
 * player, and that a loop home from this pose can take in.
 */
export function chooseDestination(
  { position, orientation }: Pose,
  { destination, namedStars, passed, seenBefore }: DestinationContext,
): Destination {
  const { forward } = axesOf(orientation);
  const isAhead = (star: Vec3): boolean => dot(subtract(star, position), forward) > 0;
  if (isAhead(destination) && !passed.includes(destination.name)) return destination;

  const { perPcFromSun, perPcFlown, ifSeenBefore, ifCurrent, minAheadPc } = LATER_DESTINATION;
  let best = destination;
  let lowestCost = Infinity;
  for (const star of namedStars) {
    const { x, y, z, name, mag } = star;
    let cost = mag + perPcFromSun * Math.sqrt(x * x + y * y + z * z);
    if (seenBefore[name]) cost += ifSeenBefore;
    if (name === destination.name) cost += ifCurrent;
    // This runs in a frame, so most stars are ruled out without a call.
    if (cost >= lowestCost) continue;
    cost += perPcFlown * flyingDistancePc(position, forward, star, TIGHTEST_LOOP);
    if (cost >= lowestCost || passed.includes(name)) continue;
    if (isAhead(star) && distance(star, position) < minAheadPc) continue;
    best = star;
    lowestCost = cost;
  }
  return best;
}
