'worklet';

import { MAX_STEP_SEC, WARP_SOUND_REARM_SEC } from '@/constants/flight';
import { COLLECT_PC, RESPAWN_PC } from '@/constants/prize';
import { SLOW_DOWN } from '@/constants/radar';
import { type Camera, isWarp, START_CAMERA } from '@/models/camera';
import type { ClearView } from '@/models/clearView';
import type { GameEvent } from '@/models/event';
import { type FlightStats, NO_STATS } from '@/models/flightStats';
import type { Prize } from '@/models/prize';
import type { NamedStar } from '@/models/star';
import { distance, distanceSqToSegment } from '@/models/vec3';
import { nextLeg, planAhead, type Route, startRoute } from '@/modules/route/route';

import type { Controls } from './controls';
import { moveCamera } from './motion';
import { advancePulse, type RadarReading, readRadar, rememberTurn } from './radar';
import { tally } from './tally';

export interface Flight {
  readonly camera: Camera;
  readonly prize: Prize;
  readonly radar: RadarReading;
  readonly recentTurnRate: number;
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

export function startFlight(seed: number): Flight {
  const route = startRoute(START_CAMERA, seed);
  const prize = prizeOf(route, 0);
  return {
    camera: START_CAMERA,
    prize,
    radar: readRadar(START_CAMERA, prize.position, 0, null),
    recentTurnRate: 0,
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
  const stats = tally(flight.stats, { from, camera, elapsedSec, motionSec, collected }, namedStars);

  const context = { camera, namedStars, passed: stats.namedStarsPassed, clearView };
  let { prize, route } = flight;
  if (collected || distance(camera.position, prize.position) > RESPAWN_PC) {
    route = nextLeg(route, context);
    prize = prizeOf(route, stats.elapsedSec);
  } else {
    route = planAhead(route, context);
  }

  const lastReading = prize === flight.prize ? flight.radar : null;
  const credited = Math.max(flight.recentTurnRate, lastReading ? 0 : SLOW_DOWN.newPrizeRadPerSec);
  const recentTurnRate = rememberTurn(credited, controls.turn, motionSec);
  const radar = readRadar(camera, prize.position, recentTurnRate, lastReading);
  const inWarp = isWarp(camera.speed);
  const events: GameEvent[] = [];
  if (inWarp && flight.sinceWarpSec >= WARP_SOUND_REARM_SEC) events.push('warpEntered');
  if (collected) events.push('collected');
  return {
    flight: {
      camera,
      prize,
      radar,
      recentTurnRate,
      pulsePhase: advancePulse(flight.pulsePhase, radar.distancePc, elapsedSec),
      stats,
      route,
      sinceWarpSec: inWarp ? 0 : flight.sinceWarpSec + elapsedSec,
      sinceCollectionSec: collected ? 0 : flight.sinceCollectionSec + elapsedSec,
    },
    events,
  };
}
