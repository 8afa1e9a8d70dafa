'worklet';

import { THROTTLE_TRAVEL_PT, THUMB_USED } from '@/constants/flight';
import { clamp } from '@/models/scalar';

import type { Thumbs } from './thumbs';
import { EMPTY_ZONE, recentre, type Zone } from './zone';

export type Control = 'steering' | 'throttling';

/** Every finger on the two halves of the screen, and what they have done so far. */
export interface Hands extends Readonly<Record<Control, Zone>> {
  readonly throttle: number;
  readonly hasSteered: boolean;
  readonly hasThrottled: boolean;
}

export const NO_HANDS: Hands = {
  steering: EMPTY_ZONE,
  throttling: EMPTY_ZONE,
  throttle: 0,
  hasSteered: false,
  hasThrottled: false,
};

function steered(hands: Hands, steering: Zone): Hands {
  const isRealDrag = (steering.followed?.reachPt ?? 0) >= THUMB_USED.steerPt;
  return { ...hands, steering, hasSteered: hands.hasSteered || isRealDrag };
}

/** Each move is spent and clamped alone, so after an overshoot the first point back counts. */
function throttled(hands: Hands, zone: Zone): Hands {
  const upPt = zone.followed ? zone.followed.origin.y - zone.followed.at.y : 0;
  const throttle = clamp(hands.throttle + upPt / THROTTLE_TRAVEL_PT, 0, 1);
  const hasThrottled = hands.hasThrottled || throttle >= THUMB_USED.throttle;
  return { ...hands, throttling: recentre(zone), throttle, hasThrottled };
}

/** In a pause the fingers are followed but change nothing, so the flight resumes as it was left. */
export function withZone(hands: Hands, control: Control, zone: Zone, isPaused: boolean): Hands {
  if (isPaused) return { ...hands, [control]: recentre(zone) };
  return control === 'steering' ? steered(hands, zone) : throttled(hands, zone);
}

export function thumbsOf({ steering: { followed }, throttling, throttle }: Hands): Thumbs {
  const stick = followed && {
    origin: followed.origin,
    offset: { x: followed.at.x - followed.origin.x, y: followed.at.y - followed.origin.y },
  };
  return { stick, throttle, isThrottleHeld: throttling.followed !== null };
}
