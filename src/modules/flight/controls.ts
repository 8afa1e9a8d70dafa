'worklet';

import { MAX_TURN_RAD_PER_SEC, STEER_RAD_PER_SEC_PER_PT } from '@/constants/flight';
import { NOT_TURNING, type TurnRates } from '@/models/camera';
import { clamp } from '@/models/scalar';
import type { Settings } from '@/models/settings';
import type { Point } from '@/models/viewport';

/** The two controls, in points on the screen. */
export interface Thumbs {
  /** The steering thumb, while it is down. */
  readonly stick: { readonly origin: Point; readonly offset: Point } | null;
  readonly throttle: number;
  readonly isThrottleHeld: boolean;
}

export type SteeringSettings = Pick<Settings, 'sensitivity' | 'invertPitch'>;

/** What the pilot asks of the ship in one step. */
export interface Controls {
  readonly throttle: number;
  readonly turn: TurnRates;
}

function turnRate(offsetPt: number, sensitivity: number): number {
  const rate = offsetPt * STEER_RAD_PER_SEC_PER_PT * sensitivity;
  return clamp(rate, -MAX_TURN_RAD_PER_SEC, MAX_TURN_RAD_PER_SEC);
}

function turnRates(offset: Point, { sensitivity, invertPitch }: SteeringSettings): TurnRates {
  return {
    yaw: turnRate(offset.x, sensitivity),
    pitch: turnRate(invertPitch ? offset.y : -offset.y, sensitivity),
  };
}

export function controlsFrom({ stick, throttle }: Thumbs, settings: SteeringSettings): Controls {
  return { throttle, turn: stick ? turnRates(stick.offset, settings) : NOT_TURNING };
}
