'worklet';

import { STAR_PASSED_PC } from '@/constants/flight';
import { type NamedStar, starsWithin } from '@/models/star';
import { distance, distanceSqToSegment, length, type Vec3 } from '@/models/vec3';

/**
 * A few stars are already in range at the Sun, where a flight starts. To pass one, the ship must
 * halve its distance to it, or go out of range and come back.
 */
function passRadiusPc(star: NamedStar, from: Vec3): number {
  const startPc = length(star);
  const isAlreadyInRange = startPc <= STAR_PASSED_PC && distance(star, from) <= STAR_PASSED_PC;
  return isAlreadyInRange ? startPc / 2 : STAR_PASSED_PC;
}

/** The stars that a straight flight passes, besides those already `passed`. Standing still passes none. */
export function starsPassedBetween(
  from: Vec3,
  to: Vec3,
  namedStars: readonly NamedStar[],
  passed: readonly string[],
): NamedStar[] {
  const flownPc = distance(from, to);
  if (flownPc === 0) return [];
  const middle = { x: (from.x + to.x) / 2, y: (from.y + to.y) / 2, z: (from.z + to.z) / 2 };
  return starsWithin(namedStars, middle, STAR_PASSED_PC + flownPc / 2).filter(
    (star) =>
      distanceSqToSegment(star, from, to) <= passRadiusPc(star, from) ** 2 &&
      !passed.includes(star.name),
  );
}
