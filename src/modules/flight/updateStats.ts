'worklet';

import { type Camera, isWarp } from '@/models/camera';
import type { FlightStats } from '@/models/flightStats';
import type { NamedStar } from '@/models/star';
import { distance, type Vec3 } from '@/models/vec3';

import { starsPassedBetween } from './passing';

export interface Progress {
  readonly from: Vec3;
  readonly camera: Camera;
  readonly elapsedSec: number;
  /** How much of `elapsedSec` was flown. The rest of a stalled frame is not time in warp. */
  readonly motionSec: number;
  readonly collected: boolean;
}

/** Adds one step to a flight's figures. */
export function updateStats(
  stats: FlightStats,
  { from, camera, elapsedSec, motionSec, collected }: Progress,
  namedStars: readonly NamedStar[],
): FlightStats {
  const passed = stats.namedStarsPassed;
  const added = starsPassedBetween(from, camera.position, namedStars, passed);
  return {
    elapsedSec: stats.elapsedSec + elapsedSec,
    prizes: stats.prizes + (collected ? 1 : 0),
    distancePc: stats.distancePc + distance(from, camera.position),
    topSpeedPc: Math.max(stats.topSpeedPc, camera.speed),
    warpSec: stats.warpSec + (isWarp(camera.speed) ? motionSec : 0),
    namedStarsPassed: added.length > 0 ? [...passed, ...added.map(({ name }) => name)] : passed,
  };
}
