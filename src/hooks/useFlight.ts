import type { SkPicture } from '@shopify/react-native-skia';
import { useCallback, useMemo, useState } from 'react';
import { type SharedValue, useReducedMotion } from 'react-native-reanimated';

import { CALM_MOTION } from '@/constants/sky';
import type { GameEvent } from '@/models/event';
import { drawSeed } from '@/models/random';
import type { Size } from '@/models/viewport';
import { NO_HANDS } from '@/modules/flight/hands';
import { startGame } from '@/modules/game/advance';
import { type Readout, readoutOf } from '@/modules/game/readout';
import type { Setup } from '@/modules/game/scene';
import { layOut } from '@/modules/instruments/layout';

import { useFeedback } from './useFeedback';
import { useFlightLoop } from './useFlightLoop';
import { useStored } from './useLogbook';
import type { Pause } from './usePause';
import { useSteadyScreen } from './useSteadyScreen';
import { type ThumbGestures, useThumbs } from './useThumbs';

interface FlightView {
  readonly picture: SharedValue<SkPicture>;
  readonly gestures: ThumbGestures;
  readonly readout: Readout;
  readonly setup: Setup;
}

/** One flight, from a fresh seed: its controls, frames, sound and readout. */
export function useFlight(pausing: Pause, figures: Size): FlightView {
  const settings = useStored('settings');
  const { size, insets } = useSteadyScreen();
  const motion = useReducedMotion() ? CALM_MOTION : 1;
  const [start] = useState(() => startGame(drawSeed(Math.random)));
  const [readout, setReadout] = useState(() => readoutOf(start, NO_HANDS));

  const steer = !settings.tutorialSeen && !readout.hasSteered;
  const throttle = !settings.tutorialSeen && !readout.hasThrottled;
  const setup = useMemo(
    () => ({
      layout: layOut({ size, insets, figures, hints: { steer, throttle } }),
      settings,
      motion,
    }),
    [size, insets, figures, steer, throttle, settings, motion],
  );

  const answer = useFeedback(readout, settings, pausing);
  const onReport = useCallback(
    (next: Readout, events: readonly GameEvent[]) => {
      answer(events);
      setReadout(next);
    },
    [answer],
  );

  const { hands, gestures } = useThumbs(pausing, size);
  const picture = useFlightLoop({ start, setup, hands, pausing, onReport });
  return { picture, gestures, readout, setup };
}
