import { useCallback, useEffect } from 'react';

import type { Settings } from '@/models/settings';
import { thump } from '@/modules/feedback/haptics';
import { openPlayers } from '@/modules/feedback/players';
import { createSound } from '@/modules/feedback/sound';
import type { Readout } from '@/modules/flight/readout';
import type { FlightEvents } from '@/modules/flight/step';

const sound = createSound(openPlayers);

/** Keeps the ambient sound in step with the ship, and returns what answers a flight's events. */
export function useFeedback(
  { throttle, speed }: Readout,
  { soundOn, hapticsOn, volume }: Settings,
  isPaused: boolean,
): (events: FlightEvents) => void {
  const isAudible = soundOn && !isPaused;

  useEffect(() => {
    if (isAudible) sound.follow({ masterVolume: volume, throttle, speed });
  }, [isAudible, volume, throttle, speed]);

  useEffect(() => (isAudible ? sound.silence : undefined), [isAudible]);

  return useCallback(
    ({ collected, warpSounds }) => {
      if (warpSounds) sound.play('warp');
      if (collected) sound.play('chime');
      if (collected && hapticsOn) thump();
    },
    [hapticsOn],
  );
}
