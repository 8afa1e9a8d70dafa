import type { SkPicture } from '@shopify/react-native-skia';
import { useCallback, useMemo, useState } from 'react';
import { type SharedValue, useReducedMotion, useSharedValue } from 'react-native-reanimated';

import { HINTS_UNTIL_PRIZES } from '@/constants/flight';
import { REDUCED_MOTION_SCALE } from '@/constants/sky';
import type { GameEvent } from '@/models/event';
import { nextSeed } from '@/models/random';
import { lifetimeStats } from '@/models/session';
import type { Size } from '@/models/viewport';
import { startGame } from '@/modules/game/advance';
import { FIRST_HINT, nextHint } from '@/modules/game/hint';
import { type Readout, readoutOf } from '@/modules/game/readout';
import type { Setup } from '@/modules/game/scene';
import { layOut } from '@/modules/instruments/layout';

import { useDesktopControls } from './useDesktopControls';
import { useFeedback } from './useFeedback';
import { useFlightLoop } from './useFlightLoop';
import { useItinerary } from './useItinerary';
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
export function useFlight(pauseControl: Pause, hudSize: Size): FlightView {
  const settings = useStored('settings');
  const { size, insets } = useSteadyScreen();
  const motionScale = useReducedMotion() ? REDUCED_MOTION_SCALE : 1;
  const itinerary = useItinerary();
  const [start] = useState(() => startGame(nextSeed(Math.random), itinerary));
  const [readout, setReadout] = useState(() => readoutOf(start));
  const [hint, setHint] = useState(FIRST_HINT);

  const sessions = useStored('sessions');
  const [isNewPlayer] = useState(() => lifetimeStats(sessions).totalPrizes < HINTS_UNTIL_PRIZES);
  const showsHints = isNewPlayer && !settings.tutorialSeen;
  const steer = showsHints && hint.shown === 'steer';
  const throttle = showsHints && hint.shown === 'throttle';
  const setup = useMemo(
    () => ({
      layout: layOut({ size, insets, hud: hudSize, hints: { steer, throttle } }),
      settings,
      motionScale,
    }),
    [size, insets, hudSize, steer, throttle, settings, motionScale],
  );

  const playFeedback = useFeedback(readout, settings, pauseControl);
  const onReport = useCallback(
    (next: Readout, events: readonly GameEvent[]) => {
      playFeedback(events);
      setReadout(next);
      setHint((last) => nextHint(last, next));
    },
    [playFeedback],
  );

  const flightSec = useSharedValue(0);
  const { touchState, gestures } = useThumbs(pauseControl, size, flightSec);
  useDesktopControls(touchState, pauseControl, size);
  const picture = useFlightLoop({ start, setup, touchState, flightSec, pauseControl, onReport });
  return { picture, gestures, readout, setup };
}
