'worklet';

import { MAX_STEP_SEC, WARP_SOUND_REARM_SEC } from '@/constants/flight';
import { COLLECT_PC, RESPAWN_PC } from '@/constants/prize';
import { type Camera, isWarp, startCameraFor } from '@/models/camera';
import type { ClearView } from '@/models/clearView';
import type { GameEvent } from '@/models/event';
import { type FlightStats, NO_STATS } from '@/models/flightStats';
import type { Prize } from '@/models/prize';
import type { NamedStar } from '@/models/star';
import { distance, distanceSqToSegment } from '@/models/vec3';
import { type Pace, paceAfterLeg, paceAfterStep, START_PACE } from '@/modules/route/pace';
import {
  type Itinerary,
  nextLeg,
  planAhead,
  type Route,
  startRoute,
  reviewDestination,
} from '@/modules/route/route';

import type { Controls } from './controls';
import { moveCamera } from './motion';
import { type NearbyStars, nearbyStarsAt } from './nearbyStars';
import { advancePulse, type RadarReading, readRadar } from './radar';
import { updateStats } from './updateStats';

export interface Flight {
  readonly camera: Camera;
  readonly prize: Prize;
  readonly radar: RadarReading;
  readonly pace: Pace;
  /** Null until the first step. */
  readonly nearby: NearbyStars | null;
  readonly pulsePhase: number;
  readonly stats: FlightStats;
  readonly route: Route;
  readonly sinceWarpSec: number;
  readonly sinceCollectionSec: number;
}

export interface Surroundings {
  readonly namedStars: readonly NamedStar[];
  readonly clearView: ClearView;
}

function prizeOf({ prize, seed }: Route, flightSec: number): Prize {
  return { id: String(seed), position: prize, spawnedAt: flightSec * 1000 };
}

export function startFlight(seed: number, itinerary: Itinerary): Flight {
  const camera = startCameraFor(itinerary.destination);
  const route = startRoute(camera, itinerary, seed);
  const prize = prizeOf(route, 0);
  return {
    camera,
    prize,
    radar: readRadar(camera, prize.position, null, 0),
    pace: START_PACE,
    nearby: null,
    pulsePhase: 0,
    stats: NO_STATS,
    route,
    sinceWarpSec: Infinity,
    sinceCollectionSec: Infinity,
  };
}

/** `elapsedSec` is real time. Only motion is clamped, so a dropped frame causes no jump. */
export function stepFlight(
  flight: Flight,
  controls: Controls,
  elapsedSec: number,
  { namedStars, clearView }: Surroundings,
): { flight: Flight; events: GameEvent[] } {
  const from = flight.camera.position;
  const motionSec = Math.min(elapsedSec, MAX_STEP_SEC);
  const camera = moveCamera(flight.camera, controls, motionSec);
  const collected =
    distanceSqToSegment(flight.prize.position, from, camera.position) <= COLLECT_PC * COLLECT_PC;
  const nearby = nearbyStarsAt(camera.position, namedStars, flight.nearby);
  const progress = { from, camera, elapsedSec, motionSec, collected };
  const stats = updateStats(flight.stats, progress, nearby.stars);

  const isLegOver = collected || distance(camera.position, flight.prize.position) > RESPAWN_PC;
  let pace = paceAfterStep(
    flight.pace,
    camera.speed,
    controls.turn,
    flight.radar.hasMissed,
    motionSec,
  );
  if (isLegOver) pace = paceAfterLeg(pace, flight.radar.onCourseSec);
  const passed = stats.namedStarsPassed;
  const context = { camera, pace, namedStars, passed, clearView };
  let { prize, route } = flight;
  const hasArrived = passed.includes(route.destination.name, flight.stats.namedStarsPassed.length);
  if (hasArrived) route = reviewDestination(route, context, camera);
  if (isLegOver) {
    route = nextLeg(route, context);
    prize = prizeOf(route, stats.elapsedSec);
  } else {
    route = planAhead(route, context, flight.radar.isOnCourse);
  }

  const lastReading = prize === flight.prize ? flight.radar : null;
  const radar = readRadar(camera, prize.position, lastReading, elapsedSec);
  const inWarp = isWarp(camera.speed);
  const events: GameEvent[] = [];
  if (inWarp && flight.sinceWarpSec >= WARP_SOUND_REARM_SEC) events.push('warpEntered');
  if (collected) events.push('collected');
  return {
    flight: {
      camera,
      prize,
      radar,
      pace,
      nearby,
      pulsePhase: advancePulse(flight.pulsePhase, radar.distancePc, elapsedSec),
      stats,
      route,
      sinceWarpSec: inWarp ? 0 : flight.sinceWarpSec + elapsedSec,
      sinceCollectionSec: collected ? 0 : flight.sinceCollectionSec + elapsedSec,
    },
    events,
  };
}
