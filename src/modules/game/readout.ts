'worklet';

import type { FlightStats } from '@/models/flightStats';
import type { Hands } from '@/modules/flight/hands';
import type { RadarReading } from '@/modules/flight/radar';
import type { Caption } from '@/modules/instruments/caption';

import type { Game } from './scene';

/** The little of a flight that React needs: for the HUD, the sound and the session record. */
export interface Readout {
  readonly throttle: number;
  readonly speed: number;
  readonly radar: RadarReading;
  readonly stats: FlightStats;
  readonly caption: Pick<Caption, 'star' | 'others'> | null;
  readonly hasSteered: boolean;
  readonly hasThrottled: boolean;
}

export function readoutOf({ flight, instruments }: Game, hands: Hands): Readout {
  const { camera, radar, stats } = flight;
  const { caption } = instruments;
  return {
    throttle: camera.throttle,
    speed: camera.speed,
    radar,
    stats,
    caption: caption && { star: caption.star, others: caption.others },
    hasSteered: hands.hasSteered,
    hasThrottled: hands.hasThrottled,
  };
}
