'worklet';

import type { FlightStats } from '@/models/flightStats';
import type { RadarReading } from '@/modules/flight/radar';
import type { Caption } from '@/modules/instruments/caption';

import type { Game } from './scene';

/** The part of a flight that React needs for the HUD, the sound and the session record. */
export interface Readout {
  readonly throttle: number;
  readonly speed: number;
  readonly radar: RadarReading;
  readonly stats: FlightStats;
  readonly caption: Pick<Caption, 'star' | 'others'> | null;
}

export function readoutOf({ flight, instruments }: Game): Readout {
  const { camera, radar, stats } = flight;
  const { caption } = instruments;
  return {
    throttle: camera.throttle,
    speed: camera.speed,
    radar,
    stats,
    caption: caption && { star: caption.star, others: caption.others },
  };
}
