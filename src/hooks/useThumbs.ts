import { useEffect, useMemo } from 'react';
import {
  type GestureTouchEvent,
  type PanGesture,
  type PanGestureConfig,
  usePanGesture,
} from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

import type { Size } from '@/models/viewport';
import { NO_TOUCHES, type TouchState, withZone, type ZoneName } from '@/modules/flight/touchState';
import { afterRotation, EMPTY_ZONE, land, lift, move, recentre } from '@/modules/flight/zone';

import type { Pause } from './usePause';

/**
 * A pan's own translation follows the newest finger on Android and the average on iOS, so only its
 * touches are read. Being a pan, it ends by itself when the last of them lifts or is cancelled.
 */
function useZoneGesture(
  name: ZoneName,
  touchState: SharedValue<TouchState>,
  isPaused: SharedValue<boolean>,
  flightSec: SharedValue<number>,
): PanGesture {
  const config = useMemo((): PanGestureConfig => {
    const apply = ({ changedTouches }: GestureTouchEvent, change: typeof move): void => {
      'worklet';
      for (const { id, x, y } of changedTouches) {
        const state = touchState.get();
        const zone = change(state[name], { id, x, y, timeSec: flightSec.get() });
        touchState.set(withZone(state, name, zone, isPaused.get()));
      }
    };
    return {
      // Active from the start, so that no other gesture can take a finger that is still at rest.
      minDistance: 0,
      onTouchesDown: (event) => {
        'worklet';
        apply(event, land);
      },
      onTouchesMove: (event) => {
        'worklet';
        apply(event, move);
      },
      onTouchesUp: (event) => {
        'worklet';
        apply(event, lift);
      },
      onFinalize: () => {
        'worklet';
        touchState.set({ ...touchState.get(), [name]: EMPTY_ZONE });
      },
    };
  }, [name, touchState, isPaused, flightSec]);
  return usePanGesture(config);
}

export type ThumbGestures = Readonly<Record<ZoneName, PanGesture>>;

/** Touch events carry no time, so a finger's speed is measured by `flightSec`. */
export function useThumbs(
  { isPaused, isPausedOnUI }: Pause,
  { width, height }: Size,
  flightSec: SharedValue<number>,
): { touchState: SharedValue<TouchState>; gestures: ThumbGestures } {
  const touchState = useSharedValue(NO_TOUCHES);

  // A thumb that is held through a pause resumes with no turn.
  useEffect(() => {
    if (!isPaused) return;
    touchState.modify((state) => {
      'worklet';
      return { ...state, steerZone: recentre(state.steerZone) };
    });
  }, [touchState, isPaused]);

  const isLandscape = width > height;
  useEffect(() => {
    touchState.modify((state) => {
      'worklet';
      return {
        ...state,
        steerZone: afterRotation(state.steerZone),
        throttleZone: afterRotation(state.throttleZone),
      };
    });
  }, [touchState, isLandscape]);

  const steerZone = useZoneGesture('steerZone', touchState, isPausedOnUI, flightSec);
  const throttleZone = useZoneGesture('throttleZone', touchState, isPausedOnUI, flightSec);
  const gestures = useMemo(() => ({ steerZone, throttleZone }), [steerZone, throttleZone]);
  return { touchState, gestures };
}
