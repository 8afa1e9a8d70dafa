'worklet';

import { MAX_STEP_SEC, MAX_TURN_RAD_PER_SEC, WARP_SOUND_REARM_SEC } from '@/constants/flight';
import { COLLECT_PC, RESPAWN_PC } from '@/constants/prize';
import { type Camera, isWarp, START_CAMERA } from '@/models/camera';
import { type FlightStats, NO_STATS } from '@/models/flightStats';
import type { Prize } from '@/models/prize';
import { drawSeed, seededRandom } from '@/models/random';
import type { NamedStar } from '@/models/star';
import { distance, distanceSqToSegment, type Vec3 } from '@/models/vec3';

import type { Controls } from './controls';
import { moveCamera } from './motion';
import { advancePulse, type RadarReading, readRadar } from './radar';
import { placeFirstPrize, type PlacePrize } from './route';
import { tally } from './tally';

export interface Flight {
  readonly camera: Camera;
  readonly prize: Prize;
  readonly radar: RadarReading;
  readonly pulsePhase: number;
  readonly stats: FlightStats;
  /** Decides the next prize. */
  readonly seed: number;
  readonly sinceWarpSec: number;
  readonly sinceCollectionSec: number;
}

/** What stays the same through a flight. */
export interface World {
  readonly namedStars: readonly NamedStar[];
  readonly placePrize: PlacePrize;
}

export interface FlightEvents {
  readonly collected: boolean;
  readonly warpSounds: boolean;
}

function prizeAt(position: Vec3, seed: number, flightSec: number): Prize {
  return { id: String(seed), position, spawnedAt: flightSec * 1000 };
}

export function startFlight(seed: number): Flight {
  const random = seededRandom(seed);
  const prize = prizeAt(placeFirstPrize(START_CAMERA, random), seed, 0);
  return {
    camera: START_CAMERA,
    prize,
    radar: readRadar(START_CAMERA, prize.position, MAX_TURN_RAD_PER_SEC, null),
    pulsePhase: 0,
    stats: NO_STATS,
    seed: drawSeed(random),
    sinceWarpSec: Infinity,
    sinceCollectionSec: Infinity,
  };
}

/** `elapsedSec` is real time. Only motion is clamped, so a dropped frame causes no jump. */
export function stepFlight(
  flight: Flight,
  controls: Controls,
  elapsedSec: number,
  { namedStars, placePrize }: World,
): { flight: Flight; events: FlightEvents } {
  const from = flight.camera.position;
  const camera = moveCamera(flight.camera, controls, Math.min(elapsedSec, MAX_STEP_SEC));
  const collected =
    distanceSqToSegment(flight.prize.position, from, camera.position) <= COLLECT_PC * COLLECT_PC;
  const stats = tally(flight.stats, { from, camera, elapsedSec, collected }, namedStars);

  let { prize, seed } = flight;
  if (collected || distance(camera.position, prize.position) > RESPAWN_PC) {
    const random = seededRandom(seed);
    const position = placePrize(camera, { random, namedStars, passed: stats.namedStarsPassed });
    prize = prizeAt(position, seed, stats.elapsedSec);
    seed = drawSeed(random);
  }

  const lastReading = prize === flight.prize ? flight.radar : null;
  const radar = readRadar(camera, prize.position, controls.reachableRate, lastReading);
  const inWarp = isWarp(camera.speed);
  return {
    flight: {
      camera,
      prize,
      radar,
      pulsePhase: advancePulse(flight.pulsePhase, radar.distancePc, elapsedSec),
      stats,
      seed,
      sinceWarpSec: inWarp ? 0 : flight.sinceWarpSec + elapsedSec,
      sinceCollectionSec: collected ? 0 : flight.sinceCollectionSec + elapsedSec,
    },
    events: { collected, warpSounds: inWarp && flight.sinceWarpSec >= WARP_SOUND_REARM_SEC },
  };
}
