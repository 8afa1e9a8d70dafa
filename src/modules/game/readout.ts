'worklet';

import type { FlightStats } from '@/models/flightStats';
import type { Hands } from '@/modules/flight/hands';
import type { RadarReading } from '@/modules/flight/radar';
import type { Flight } from '@/modules/flight/step';

/** The little of a flight that React needs: for the HUD, the sound and the session record. */
export interface Readout {
  readonly throttle: number;
  readonly speed: number;
  readonly radar: RadarReading;
  readonly stats: FlightStats;
  readonly hasSteered: boolean;
  readonly hasThrottled: boolean;
}

export function readoutOf(
  { camera, radar, stats }: Flight,
  { hasSteered, hasThrottled }: Hands,
): Readout {
  return { throttle: camera.throttle, speed: camera.speed, radar, stats, hasSteered, hasThrottled };
}
