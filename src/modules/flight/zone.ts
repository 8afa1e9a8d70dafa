'worklet';

import { FINGER_MOVING, MIN_DRAG_PT, TAKEOVER_PT } from '@/constants/flight';
import { clamp } from '@/models/scalar';
import { type Point, screenDistance } from '@/models/viewport';

/** A finger as the touch screen reports it. Its id may be reused once it lifts. */
export interface Touch extends Point {
  readonly id: number;
  readonly timeSec: number;
}

interface Finger {
  readonly touch: Touch;
  /** Where its current move began. Resting or creeping ends a move. */
  readonly moveStart: Point;
  readonly lastSpeedCheck: Touch;
  /** If so, `touch` is still in the old coordinates. */
  readonly hasScreenRotated: boolean;
}

interface ActiveFinger extends Finger {
  /** Where its drag is measured from. */
  readonly origin: Point;
  readonly longestMovePt: number;
}

/** The fingers on one half of the screen. Only the active one works the control. */
export interface Zone {
  readonly active: ActiveFinger | null;
  readonly idle: readonly Finger[];
}

export const EMPTY_ZONE: Zone = { active: null, idle: [] };

function fingerAt(touch: Touch): Finger {
  return { touch, moveStart: touch, lastSpeedCheck: touch, hasScreenRotated: false };
}

function endMove(finger: Finger): Finger {
  return { ...fingerAt(finger.touch), hasScreenRotated: finger.hasScreenRotated };
}

function movedTo(finger: Finger, touch: Touch): Finger {
  if (finger.hasScreenRotated) return fingerAt(touch);
  const hasRested = touch.timeSec - finger.lastSpeedCheck.timeSec >= FINGER_MOVING.withinSec;
  const before = hasRested ? fingerAt({ ...finger.touch, timeSec: touch.timeSec }) : finger;
  const isMoving = screenDistance(before.lastSpeedCheck, touch) >= FINGER_MOVING.distancePt;
  return { ...before, touch, lastSpeedCheck: isMoving ? touch : before.lastSpeedCheck };
}

function moveLength({ moveStart, touch }: Finger): number {
  return screenDistance(moveStart, touch);
}

function activate(finger: Finger): ActiveFinger {
  return { ...finger, origin: finger.moveStart, longestMovePt: moveLength(finger) };
}

function takeOver({ active, idle }: Zone, finger: Finger): Zone {
  const others = idle.filter(({ touch }) => touch.id !== finger.touch.id);
  return { active: activate(finger), idle: (active ? [...others, active] : others).map(endMove) };
}

/** A new finger is active from its first point, unless another holds a drag. */
export function land(zone: Zone, touch: Touch): Zone {
  const finger = fingerAt(touch);
  const isInUse = zone.active !== null && zone.active.longestMovePt >= MIN_DRAG_PT;
  return isInUse ? { ...zone, idle: [...zone.idle, finger] } : takeOver(zone, finger);
}

/** An idle finger takes over by making a long enough move while the active one rests. */
export function move(zone: Zone, touch: Touch): Zone {
  const { active, idle } = zone;
  if (active?.touch.id === touch.id) {
    const finger = movedTo(active, touch);
    const origin = active.hasScreenRotated ? touch : active.origin;
    const longestMovePt = Math.max(active.longestMovePt, moveLength(finger));
    const isMoving = finger.lastSpeedCheck === touch;
    return {
      active: { ...finger, origin, longestMovePt },
      idle: isMoving ? idle.map(endMove) : idle,
    };
  }
  const previous = idle.find((other) => other.touch.id === touch.id);
  if (!previous) return zone;
  const finger = movedTo(previous, touch);
  const neededPt = clamp(active?.longestMovePt ?? 0, TAKEOVER_PT.min, TAKEOVER_PT.max);
  if (moveLength(finger) > neededPt) return takeOver(zone, finger);
  return { active, idle: idle.map((other) => (other === previous ? finger : other)) };
}

/** Control never passes to a finger that is left behind. */
export function lift({ active, idle }: Zone, { id }: Touch): Zone {
  if (active?.touch.id === id) return { active: null, idle: idle.map(endMove) };
  return { active, idle: idle.filter(({ touch }) => touch.id !== id) };
}

/** Measures the drag from where the active finger now is. */
export function recentre({ active, idle }: Zone): Zone {
  return { active: active && { ...active, origin: active.touch }, idle };
}

/** Forgets how far every finger has moved so far. */
export function forgetMoves({ active, idle }: Zone): Zone {
  return recentre({ active: active && { ...active, ...endMove(active) }, idle: idle.map(endMove) });
}

/** A rotation changes every finger's coordinates, which must not count as a drag. */
export function afterRotation({ active, idle }: Zone): Zone {
  return recentre({
    active: active && { ...active, hasScreenRotated: true },
    idle: idle.map((finger) => ({ ...finger, hasScreenRotated: true })),
  });
}
