'worklet';

import { RESTING_DRIFT_PT } from '@/constants/flight';
import { type Point, pointsApart } from '@/models/viewport';

/** A finger as the touch screen reports it. Its id is its own only while it is down. */
export interface Touch extends Point {
  readonly id: number;
}

interface Finger {
  readonly id: number;
  readonly start: Point;
  /** Where its drag is measured from. */
  readonly origin: Point;
  readonly at: Point;
  /** The farthest that it has been from its start. */
  readonly reachPt: number;
}

/** One half of the screen. It follows the finger that drags, whatever else rests there. */
export interface Zone {
  readonly followed: Finger | null;
  readonly resting: readonly Finger[];
}

export const EMPTY_ZONE: Zone = { followed: null, resting: [] };

function landedAt({ id, x, y }: Touch): Finger {
  const at = { x, y };
  return { id, start: at, origin: at, at, reachPt: 0 };
}

function movedTo(finger: Finger, { x, y }: Point): Finger {
  const at = { x, y };
  return { ...finger, at, reachPt: Math.max(finger.reachPt, pointsApart(finger.start, at)) };
}

function following(finger: Finger, { followed, resting }: Zone): Zone {
  const others = resting.filter(({ id }) => id !== finger.id);
  return { followed: finger, resting: followed ? [...others, followed] : others };
}

/** A new finger is followed from its first point, unless another is really dragging. */
export function land(zone: Zone, touch: Touch): Zone {
  const finger = landedAt(touch);
  const isInUse = zone.followed !== null && zone.followed.reachPt > RESTING_DRIFT_PT;
  return isInUse ? { ...zone, resting: [...zone.resting, finger] } : following(finger, zone);
}

/** A resting finger takes over by dragging farther than the followed one ever has. */
export function move(zone: Zone, touch: Touch): Zone {
  const { followed, resting } = zone;
  if (followed?.id === touch.id) return { followed: movedTo(followed, touch), resting };
  const last = resting.find(({ id }) => id === touch.id);
  if (!last) return zone;
  const finger = movedTo(last, touch);
  if (finger.reachPt > Math.max(RESTING_DRIFT_PT, followed?.reachPt ?? 0)) {
    return following(finger, zone);
  }
  return { followed, resting: resting.map((other) => (other === last ? finger : other)) };
}

/** What the fingers left behind have drifted so far is forgotten, so that none takes over by it. */
export function lift({ followed, resting }: Zone, { id }: Touch): Zone {
  return {
    followed: followed?.id === id ? null : followed,
    resting: resting
      .filter((finger) => finger.id !== id)
      .map((finger) => landedAt({ id: finger.id, ...finger.at })),
  };
}

/** The drag starts again from wherever the finger now is. */
export function recentre({ followed, resting }: Zone): Zone {
  return { followed: followed && { ...followed, origin: followed.at }, resting };
}
