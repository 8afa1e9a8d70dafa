import { useEffect, useMemo } from 'react';
import type { GestureTouchEvent, PanGesture, PanGestureConfig } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

import type { Size } from '@/models/viewport';
import { NO_TOUCHES, type TouchState, withZone, type ZoneName } from '@/modules/flight/touchState';
import { afterRotation, EMPTY_ZONE, land, lift, move, recentre } from '@/modules/flight/zone';

import type { Pause } from './usePause';
import { useDragTouches } from './useTouches';

/** Reads each touch, since a pan follows the newest finger on Android and their average on iOS. */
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
  return useDragTouches(config);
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
