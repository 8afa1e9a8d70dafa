import { HINT_DELAY_SEC, HINT_DONE_THROTTLE } from '@/constants/flight';

import type { Readout } from './readout';

export interface Hint {
  /** Null once the player has flown on course, for the rest of the flight. */
  readonly shown: 'steer' | 'throttle' | null;
  /** When it was last the right advice. */
  readonly appliedAtSec: number;
}

export const FIRST_HINT: Hint = { shown: 'steer', appliedAtSec: 0 };

/** Teaches the chase in its order, one hint at a time: get on course, and then speed up. */
export function nextHint(hint: Hint, { throttle, radar, stats }: Readout): Hint {
  if (hint.shown === null) return hint;
  const nowSec = stats.elapsedSec;
  const hasAimed = radar.isOnCourse || hint.shown === 'throttle';
  if (hasAimed && throttle >= HINT_DONE_THROTTLE) return { shown: null, appliedAtSec: nowSec };

  const wanted = radar.isOnCourse ? 'throttle' : 'steer';
  const isDue = wanted === hint.shown || nowSec - hint.appliedAtSec >= HINT_DELAY_SEC[wanted];
  return isDue ? { shown: wanted, appliedAtSec: nowSec } : hint;
}
