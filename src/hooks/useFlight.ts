import type { SkPicture } from '@shopify/react-native-skia';
import { useCallback, useMemo, useState } from 'react';
import { type SharedValue, useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { CALM_MOTION } from '@/constants/sky';
import { drawSeed } from '@/models/random';
import { type Readout, readoutOf } from '@/modules/flight/readout';
import type { FlightEvents } from '@/modules/flight/step';
import { IDLE_THUMBS } from '@/modules/flight/thumbs';
import { startScene } from '@/modules/render/frame';
import { layOut, type Layout } from '@/modules/render/layout';

import { useFeedback } from './useFeedback';
import { useFlightLoop } from './useFlightLoop';
import { useStored } from './useLogbook';
import { type ThumbGestures, useThumbs } from './useThumbs';

interface FlightView {
  readonly picture: SharedValue<SkPicture>;
  readonly gestures: ThumbGestures;
  readonly readout: Readout;
  readonly layout: Layout;
}

/** One flight, from a fresh seed: its controls, frames, sound and readout. */
export function useFlight(isPaused: boolean, hudBottom: number): FlightView {
  const settings = useStored('settings');
  const size = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const motion = useReducedMotion() ? CALM_MOTION : 1;
  const [start] = useState(() => startScene(drawSeed(Math.random)));
  const [readout, setReadout] = useState(() => readoutOf(start.flight, IDLE_THUMBS));

  const steer = !settings.tutorialSeen && !readout.hasSteered;
  const throttle = !settings.tutorialSeen && !readout.hasThrottled;
  const setup = useMemo(
    () => ({
      layout: layOut({ size, insets, hudBottom, hints: { steer, throttle } }),
      settings,
      motion,
    }),
    [size, insets, hudBottom, steer, throttle, settings, motion],
  );

  const answer = useFeedback(readout, settings, isPaused);
  const onReport = useCallback(
    (next: Readout, events: FlightEvents) => {
      answer(events);
      setReadout(next);
    },
    [answer],
  );

  const { thumbs, gestures } = useThumbs(isPaused, size);
  const picture = useFlightLoop({ start, setup, thumbs, isPaused, onReport });
  return { picture, gestures, readout, layout: setup.layout };
}
