import { useCallback, useEffect } from 'react';

import type { GameEvent } from '@/models/event';
import type { Settings } from '@/models/settings';
import { vibrate, FEEDBACK_BY_EVENT } from '@/modules/feedback/eventFeedback';
import { openPlayers } from '@/modules/feedback/players';
import { createSound } from '@/modules/feedback/sound';
import type { Readout } from '@/modules/game/readout';

import type { Pause } from './usePause';

const sound = createSound(openPlayers);

/**
 * Opens the players before a flight, since on Android that blocks the thread that draws. It also
 * sets the phone's audio route, so it waits until Sound is on.
 */
export function usePreparedSound(soundOn: boolean): void {
  useEffect(() => {
    if (soundOn) sound.prepare();
  }, [soundOn]);
}

/** Keeps the ambient sound in step with the ship, and returns the handler for a flight's events. */
export function useFeedback(
  { throttle, speed }: Readout,
  { soundOn, hapticsOn, volume }: Settings,
  { isPaused, pause }: Pause,
): (events: readonly GameEvent[]) => void {
  const isAudible = soundOn && !isPaused;

  useEffect(() => {
    if (isAudible) sound.follow({ masterVolume: volume, throttle, speed });
  }, [isAudible, volume, throttle, speed]);

  useEffect(() => (isAudible ? sound.silence : undefined), [isAudible]);

  // Pausing silences the loop, and Resume starts it afresh.
  useEffect(() => sound.onInterrupted(pause), [pause]);

  return useCallback(
    (events) => {
      for (const event of events) {
        const { effect, vibrates } = FEEDBACK_BY_EVENT[event];
        if (effect) sound.play(effect);
        if (vibrates && hapticsOn) vibrate();
      }
    },
    [hapticsOn],
  );
}
