'worklet';

import { THROTTLE_TRAVEL_PT } from '@/constants/flight';
import { clamp } from '@/models/scalar';
import type { Point } from '@/models/viewport';

interface Stick {
  readonly origin: Point;
  readonly offset: Point;
}

/** The two controls, in points on the screen. */
export interface Thumbs {
  /** The steering thumb, while it is down. */
  readonly stick: Stick | null;
  readonly throttle: number;
  readonly isThrottleHeld: boolean;
  /** While locked, the thumbs are followed but change nothing. */
  readonly isLocked: boolean;
  readonly hasSteered: boolean;
  readonly hasThrottled: boolean;
}

const CENTRED: Point = { x: 0, y: 0 };

export const IDLE_THUMBS: Thumbs = {
  stick: null,
  throttle: 0,
  isThrottleHeld: false,
  isLocked: false,
  hasSteered: false,
  hasThrottled: false,
};

function moved(point: Point, by: Point): Point {
  return { x: point.x + by.x, y: point.y + by.y };
}

export function pressStick(thumbs: Thumbs, at: Point): Thumbs {
  return { ...thumbs, stick: { origin: at, offset: CENTRED } };
}

export function dragStick(thumbs: Thumbs, by: Point): Thumbs {
  if (!thumbs.stick) return thumbs;
  const { origin, offset } = thumbs.stick;
  if (thumbs.isLocked) return pressStick(thumbs, moved(origin, by));
  return {
    ...thumbs,
    stick: { origin, offset: moved(offset, by) },
    hasSteered: thumbs.hasSteered || by.x !== 0 || by.y !== 0,
  };
}

export function releaseStick(thumbs: Thumbs): Thumbs {
  return { ...thumbs, stick: null };
}

export function pressThrottle(thumbs: Thumbs): Thumbs {
  return { ...thumbs, isThrottleHeld: true };
}

/** Each move is clamped alone, so after an overshoot the first point back already counts. */
export function dragThrottle(thumbs: Thumbs, by: Point): Thumbs {
  if (!thumbs.isThrottleHeld || thumbs.isLocked) return thumbs;
  const throttle = clamp(thumbs.throttle - by.y / THROTTLE_TRAVEL_PT, 0, 1);
  return { ...thumbs, throttle, hasThrottled: thumbs.hasThrottled || throttle > 0 };
}

export function releaseThrottle(thumbs: Thumbs): Thumbs {
  return { ...thumbs, isThrottleHeld: false };
}

export function releaseBoth(thumbs: Thumbs): Thumbs {
  return releaseStick(releaseThrottle(thumbs));
}

/** Steering restarts from wherever the thumb is, so one held through a pause resumes at zero. */
export function setLocked(thumbs: Thumbs, isLocked: boolean): Thumbs {
  const { stick } = thumbs;
  const recentred = stick ? pressStick(thumbs, moved(stick.origin, stick.offset)) : thumbs;
  return { ...recentred, isLocked };
}
