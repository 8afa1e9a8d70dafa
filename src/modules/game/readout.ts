'worklet';

import type { FlightStats } from '@/models/flightStats';
import type { NamedStar } from '@/models/star';
import { distance } from '@/models/vec3';
import type { RadarReading } from '@/modules/flight/radar';

import type { Game } from './scene';

/** The part of a flight that React needs for the HUD, the sound and the session record. */
export interface Readout {
  readonly throttle: number;
  readonly speed: number;
  readonly radar: RadarReading;
  readonly stats: FlightStats;
  /** Its distance is in whole parsecs. */
  readonly destination: { readonly name: string; readonly distancePc: number };
  readonly captionedStar: NamedStar | null;
}

export function readoutOf({ flight, instruments }: Game): Readout {
  const { camera, radar, stats } = flight;
  const { destination } = flight.route;
  const distancePc = Math.round(distance(destination, camera.position));
  return {
    throttle: camera.throttle,
    speed: camera.speed,
    radar,
    stats,
    destination: { name: destination.name, distancePc },
    captionedStar: instruments.caption?.star ?? null,
  };
}
