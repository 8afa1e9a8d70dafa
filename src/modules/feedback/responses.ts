import type { GameEvent } from '@/models/event';

import type { Effect } from './sound';

interface Response {
  readonly effect: Effect | null;
  readonly vibrates: boolean;
}

/** What the player hears and feels for each event. */
export const RESPONSES: Readonly<Record<GameEvent, Response>> = {
  collected: { effect: 'chime', vibrates: true },
  warpEntered: { effect: 'warp', vibrates: false },
};
