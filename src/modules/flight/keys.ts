import { KEY_STEER, KEY_TAP_SEC, KEY_THROTTLE_PT_PER_SEC } from '@/constants/flight';
import { clamp, lerp } from '@/models/scalar';
import type { Point } from '@/models/viewport';

export type KeyAction = 'left' | 'right' | 'up' | 'down' | 'faster' | 'slower';

interface KeyPress {
  /** The key's place on the keyboard. Its letter can change while it is held. */
  readonly code: string;
  readonly action: KeyAction;
  readonly heldSec: number;
  readonly isDown: boolean;
}

/** The keys that are down, and the taps that have not yet lasted `KEY_TAP_SEC`. */
export type Keys = readonly KeyPress[];

/** The keyboard's auto-repeat changes nothing. */
export function pressKey(keys: Keys, code: string, action: KeyAction): Keys {
  const isRepeat = keys.some((key) => key.code === code && key.isDown);
  return isRepeat ? keys : [...keys, { code, action, heldSec: 0, isDown: true }];
}

export function releaseKey(keys: Keys, code: string): Keys {
  return keys.map((key) => (key.code === code ? { ...key, isDown: false } : key));
}

function steerPt({ heldSec }: KeyPress): number {
  const buildUp = clamp((heldSec - KEY_TAP_SEC) / KEY_STEER.buildUpSec, 0, 1);
  return lerp(KEY_STEER.tapPt, KEY_STEER.fullPt, buildUp);
}

/** One frame of the keys, as the drags that thumbs would make. `offset` is null with no arrow. */
export function stepKeys(
  keys: Keys,
  stepSec: number,
): { keys: Keys; offset: Point | null; throttleUpPt: number } {
  const held = keys.filter(({ isDown, heldSec }) => isDown || heldSec + stepSec / 2 < KEY_TAP_SEC);
  const total = (action: KeyAction, dragPt: (key: KeyPress) => number): number =>
    held.reduce((sum, key) => (key.action === action ? sum + dragPt(key) : sum), 0);
  const throttlePt = (): number => KEY_THROTTLE_PT_PER_SEC * stepSec;
  const x = total('right', steerPt) - total('left', steerPt);
  const y = total('down', steerPt) - total('up', steerPt);
  return {
    keys: held.map((key) => ({ ...key, heldSec: key.heldSec + stepSec })),
    offset: x === 0 && y === 0 ? null : { x, y },
    throttleUpPt: total('faster', throttlePt) - total('slower', throttlePt),
  };
}
