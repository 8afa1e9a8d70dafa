import { useMemo, useRef } from 'react';
import {
  type PanGesture,
  type PanGestureConfig,
  usePanGesture,
} from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';

import { SWIPE_PT } from '@/constants/taps';
import type { Point } from '@/models/viewport';
import { tapGuard } from '@/modules/taps/tapGuard';

/**
 * A row's swipe, and how far it has moved the row. Gesture-handler's own Swipeable takes a cancelled
 * drag for a release, and Android's Back gesture cancels one.
 */
export function useSwipeLeft(onSwipe: () => void): {
  gesture: PanGesture;
  translateX: SharedValue<number>;
} {
  const translateX = useSharedValue(0);
  const touch = useRef<{ point: Point; shouldAct: () => boolean }>(null);
  const config = useMemo(
    (): PanGestureConfig => ({
      runOnJS: true,
      // A drag to the right is left alone, since it goes back on iOS.
      activeOffsetX: -SWIPE_PT.start,
      onBegin: ({ absoluteX: x, absoluteY: y }) => {
        touch.current = { point: { x, y }, shouldAct: tapGuard.beginTouch({ x, y }) };
      },
      onUpdate: ({ translationX }) => translateX.set(Math.min(0, translationX)),
      onDeactivate: ({ translationX, canceled }) => {
        translateX.set(withTiming(0));
        if (canceled || translationX > -SWIPE_PT.finish || !touch.current?.shouldAct()) return;
        tapGuard.noteTap(touch.current.point);
        onSwipe();
      },
    }),
    [onSwipe, translateX],
  );
  return { gesture: usePanGesture(config), translateX };
}
