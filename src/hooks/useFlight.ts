import type { SkPicture } from '@shopify/react-native-skia';
import { useCallback, useMemo, useState } from 'react';
import { type SharedValue, useReducedMotion, useSharedValue } from 'react-native-reanimated';

import { CALM_MOTION } from '@/constants/sky';
import type { GameEvent } from '@/models/event';
import { drawSeed } from '@/models/random';
import type { Size } from '@/models/viewport';
import { startGame } from '@/modules/game/advance';
import { FIRST_HINT, nextHint } from '@/modules/game/hint';
import { type Readout, readoutOf } from '@/modules/game/readout';
import type { Setup } from '@/modules/game/scene';
import { layOut } from '@/modules/instruments/layout';

import { useDesktopControls } from './useDesktopControls';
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
export function useFlight(pausing: Pause, hudSize: Size): FlightView {
  const settings = useStored('settings');
  const { size, insets } = useSteadyScreen();
  const motion = useReducedMotion() ? CALM_MOTION : 1;
  const [start] = useState(() => startGame(drawSeed(Math.random)));
  const [readout, setReadout] = useState(() => readoutOf(start));
  const [hint, setHint] = useState(FIRST_HINT);

  const steer = !settings.tutorialSeen && hint.shown === 'steer';
  const throttle = !settings.tutorialSeen && hint.shown === 'throttle';
  const setup = useMemo(
    () => ({
      layout: layOut({ size, insets, figures: hudSize, hints: { steer, throttle } }),
      settings,
      motion,
    }),
    [size, insets, hudSize, steer, throttle, settings, motion],
  );

  const playFeedback = useFeedback(readout, settings, pausing);
  const onReport = useCallback(
    (next: Readout, events: readonly GameEvent[]) => {
      playFeedback(events);
      setReadout(next);
      setHint((last) => nextHint(last, next));
    },
    [playFeedback],
  );

  const flightSec = useSharedValue(0);
  const { touchState, gestures } = useThumbs(pausing, size, flightSec);
  useDesktopControls(touchState, pausing, size);
  const picture = useFlightLoop({ start, setup, touchState, flightSec, pausing, onReport });
  return { picture, gestures, readout, setup };
}
