import { useEffect, useMemo } from 'react';
import {
  type PanGesture,
  type PanGestureConfig,
  usePanGesture,
} from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

import type { Size } from '@/models/viewport';
import { type Control, type Hands, NO_HANDS, withZone } from '@/modules/flight/hands';
import { EMPTY_ZONE, land, lift, move, type Touch, type Zone } from '@/modules/flight/zone';

import type { Pause } from './usePause';

/**
 * A pan's own translation follows the newest finger on Android and the average on iOS, so only its
 * touches are read. Being a pan, it ends by itself when the last of them lifts or is cancelled.
 */
function useZone(
  hands: SharedValue<Hands>,
  control: Control,
  isPaused: SharedValue<boolean>,
): PanGesture {
  const config = useMemo((): PanGestureConfig => {
    const apply = (touches: readonly Touch[], change: (zone: Zone, touch: Touch) => Zone): void => {
      'worklet';
      for (const touch of touches) {
        const current = hands.get();
        hands.set(withZone(current, control, change(current[control], touch), isPaused.get()));
      }
    };
    return {
      // Active from the start, so that no other gesture can take a finger that is still at rest.
      minDistance: 0,
      onTouchesDown: ({ changedTouches }) => {
        'worklet';
        apply(changedTouches, land);
      },
      onTouchesMove: ({ changedTouches }) => {
        'worklet';
        apply(changedTouches, move);
      },
      onTouchesUp: ({ changedTouches }) => {
        'worklet';
        apply(changedTouches, lift);
      },
      onFinalize: () => {
        'worklet';
        hands.set({ ...hands.get(), [control]: EMPTY_ZONE });
      },
    };
  }, [hands, control, isPaused]);
  return usePanGesture(config);
}

export type ThumbGestures = Readonly<Record<Control, PanGesture>>;

export function useThumbs(
  { isPaused, isPausedOnUI }: Pause,
  { width, height }: Size,
): { hands: SharedValue<Hands>; gestures: ThumbGestures } {
  const hands = useSharedValue(NO_HANDS);

  // A thumb that is held through a pause resumes at zero.
  useEffect(() => {
    if (!isPaused) return;
    hands.modify((current) => {
      'worklet';
      return withZone(current, 'steering', current.steering, true) as typeof current;
    });
  }, [hands, isPaused]);

  // Turning the screen moves it under the thumbs, which would read as a drag.
  useEffect(() => {
    hands.modify((current) => {
      'worklet';
      return { ...current, steering: EMPTY_ZONE, throttling: EMPTY_ZONE };
    });
  }, [hands, width, height]);

  const steering = useZone(hands, 'steering', isPausedOnUI);
  const throttling = useZone(hands, 'throttling', isPausedOnUI);
  return { hands, gestures: useMemo(() => ({ steering, throttling }), [steering, throttling]) };
}
