import { useMemo } from 'react';
import {
  type PanGesture,
  type PanGestureConfig,
  type TapGesture,
  type TapGestureConfig,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';

import { MAX_TAP_DURATION_MS } from '@/constants/taps';

// Gestures that are used only to report each finger. Their kind decides who may take a finger away.

/** Active from the start, so that no other gesture can take a finger that is still at rest. */
export function useDragTouches(config: PanGestureConfig): PanGesture {
  return usePanGesture(useMemo(() => ({ ...config, minDistance: 0 }), [config]));
}

/** Gives a finger up to a swipe that starts on the same view. */
export function useTapTouches(config: TapGestureConfig): TapGesture {
  return useTapGesture(useMemo(() => ({ ...config, maxDuration: MAX_TAP_DURATION_MS }), [config]));
}
