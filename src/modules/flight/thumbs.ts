import type { Point } from '@/models/viewport';

/** The two controls, in points on the screen. */
export interface Thumbs {
  /** The steering thumb, while it is down. */
  readonly stick: { readonly origin: Point; readonly offset: Point } | null;
  readonly throttle: number;
  readonly isThrottleHeld: boolean;
}

export const IDLE_THUMBS: Thumbs = { stick: null, throttle: 0, isThrottleHeld: false };
