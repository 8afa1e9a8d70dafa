'worklet';

import { THROTTLE_TRAVEL_PT } from '@/constants/flight';
import { clamp } from '@/models/scalar';

import type { Thumbs } from './controls';
import { EMPTY_ZONE, forgetMoves, recentre, type Zone } from './zone';

export type ZoneName = 'steerZone' | 'throttleZone';

/** The fingers on the two halves of the screen, and the throttle that they have set. */
export interface TouchState extends Readonly<Record<ZoneName, Zone>> {
  readonly throttle: number;
  /** The drag that a browser's arrow keys stand for, while one is held. */
  readonly keyStick: Thumbs['stick'];
}

export const NO_TOUCHES: TouchState = {
  steerZone: EMPTY_ZONE,
  throttleZone: EMPTY_ZONE,
  throttle: 0,
  keyStick: null,
};

/** Each move is clamped alone, so after an overshoot the first point back counts. */
export function dragThrottle(state: TouchState, upPt: number): TouchState {
  return { ...state, throttle: clamp(state.throttle + upPt / THROTTLE_TRAVEL_PT, 0, 1) };
}

/** In a pause the fingers are tracked but change nothing, so the flight resumes as it was left. */
export function withZone(
  state: TouchState,
  name: ZoneName,
  zone: Zone,
  isPaused: boolean,
): TouchState {
  if (isPaused) return { ...state, [name]: forgetMoves(zone) };
  if (name === 'steerZone') return { ...state, steerZone: zone };
  const upPt = zone.active ? zone.active.origin.y - zone.active.touch.y : 0;
  return dragThrottle({ ...state, throttleZone: recentre(zone) }, upPt);
}

export function thumbsOf({ steerZone, throttleZone, throttle, keyStick }: TouchState): Thumbs {
  const { active } = steerZone;
  const stick = active && {
    origin: active.origin,
    offset: { x: active.touch.x - active.origin.x, y: active.touch.y - active.origin.y },
  };
  return { stick: keyStick ?? stick, throttle, isThrottleHeld: throttleZone.active !== null };
}
