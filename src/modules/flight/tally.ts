'worklet';

import { STAR_PASSED_PC } from '@/constants/flight';
import { type Camera, isWarp } from '@/models/camera';
import type { FlightStats } from '@/models/flightStats';
import { type NamedStar, starsWithin } from '@/models/star';
import { distance, distanceSqToSegment, type Vec3 } from '@/models/vec3';

export interface Progress {
  readonly from: Vec3;
  readonly camera: Camera;
  readonly elapsedSec: number;
  /** The part of `elapsedSec` that the ship moved for. A stall is not time in warp. */
  readonly motionSec: number;
  readonly collected: boolean;
}

/** Adds one step to a flight's figures. A star is passed only while the ship moves. */
export function tally(
  stats: FlightStats,
  { from, camera, elapsedSec, motionSec, collected }: Progress,
  namedStars: readonly NamedStar[],
): FlightStats {
  const flownPc = distance(from, camera.position);
  let passed = stats.namedStarsPassed;
  if (flownPc > 0) {
    for (const star of starsWithin(namedStars, from, STAR_PASSED_PC + flownPc)) {
      const isNear = distanceSqToSegment(star, from, camera.position) <= STAR_PASSED_PC ** 2;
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
