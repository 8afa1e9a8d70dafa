'worklet';

import { STAR_PASSED_PC } from '@/constants/flight';
import { type Camera, isWarp } from '@/models/camera';
import type { FlightStats } from '@/models/flightStats';
import { type NamedStar, starsWithin } from '@/models/star';
import { distance, distanceSqToSegment, length, type Vec3 } from '@/models/vec3';

export interface Progress {
  readonly from: Vec3;
  readonly camera: Camera;
  readonly elapsedSec: number;
  /** How much of `elapsedSec` was flown. The rest of a stalled frame is not time in warp. */
  readonly motionSec: number;
  readonly collected: boolean;
}

/**
 * A few stars are already in range at the Sun, where a flight starts. To pass one, the ship must
 * halve its distance to it, or go out of range and come back.
 */
function passRadiusPc(star: NamedStar, from: Vec3): number {
  const startPc = length(star);
  const isAlreadyInRange = startPc <= STAR_PASSED_PC && distance(star, from) <= STAR_PASSED_PC;
  return isAlreadyInRange ? startPc / 2 : STAR_PASSED_PC;
}

/** Adds one step to a flight's figures. A star is passed only while the ship moves. */
export function updateStats(
  stats: FlightStats,
  { from, camera, elapsedSec, motionSec, collected }: Progress,
  namedStars: readonly NamedStar[],
): FlightStats {
  const flownPc = distance(from, camera.position);
  let passed = stats.namedStarsPassed;
  if (flownPc > 0) {
    for (const star of starsWithin(namedStars, from, STAR_PASSED_PC + flownPc)) {
      const isNear =
        distanceSqToSegment(star, from, camera.position) <= passRadiusPc(star, from) ** 2;
      if (isNear && !passed.includes(star.name)) passed = [...passed, star.name];
    }
  }
  return {
    elapsedSec: stats.elapsedSec + elapsedSec,
    prizes: stats.prizes + (collected ? 1 : 0),
    distancePc: stats.distancePc + flownPc,
    topSpeedPc: Math.max(stats.topSpeedPc, camera.speed),
    warpSec: stats.warpSec + (isWarp(camera.speed) ? motionSec : 0),
    namedStarsPassed: passed,
  };
}
