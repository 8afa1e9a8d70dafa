import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

import type { GameEvent } from '@/models/event';

import type { Effect } from './sound';

interface Feedback {
  readonly effect: Effect | null;
  readonly vibrates: boolean;
}

/** What the player hears and feels for each event. */
export const FEEDBACK_BY_EVENT: Readonly<Record<GameEvent, Feedback>> = {
  collected: { effect: 'chime', vibrates: true },
  warpEntered: { effect: 'warp', vibrates: false },
};

/** Does nothing on a device that cannot vibrate. */
export function vibrate(): void {
  impactAsync(ImpactFeedbackStyle.Medium).catch(() => undefined);
}
