import { use, useMemo, useRef, useState } from 'react';
import { PointerType, type TapGesture, type TapGestureConfig } from 'react-native-gesture-handler';

import { SAME_SPOT_PT } from '@/constants/taps';
import { type Point, screenDistance } from '@/models/viewport';
import { tapGuard } from '@/modules/taps/tapGuard';

import { ScrollTimeContext } from './useScrollTime';
import { useTapTouches } from './useTouches';

/**
 * The taps on one control. Only its newest finger counts, so a thumb may rest even on the same
 * control. A browser's Enter and Space arrive here too, and give no point.
 */
export function useTap(
  onTap: (point?: Point) => void,
  enabled: boolean,
): { gesture: TapGesture; isPressed: boolean } {
  const scrolledAtMs = use(ScrollTimeContext);
  const newest = useRef<{ id: number; start: Point; shouldAct: () => boolean }>(null);
  const [isPressed, setPressed] = useState(false);
  const config = useMemo((): TapGestureConfig => {
    const release = (): void => {
      newest.current = null;
      setPressed(false);
    };
    return {
      enabled,
      runOnJS: true,
      shouldCancelWhenOutside: true,
      onTouchesDown: ({ changedTouches }) => {
        for (const { id, absoluteX, absoluteY } of changedTouches) {
          const start = { x: absoluteX, y: absoluteY };
          newest.current = { id, start, shouldAct: tapGuard.beginTouch(start, scrolledAtMs) };
        }
        setPressed(true);
      },
      onTouchesMove: ({ changedTouches }) => {
        const finger = newest.current;
        for (const { id, absoluteX: x, absoluteY: y } of changedTouches) {
          if (id === finger?.id && screenDistance(finger.start, { x, y }) > SAME_SPOT_PT) release();
        }
      },
      onTouchesUp: ({ changedTouches, pointerType }) => {
        const finger = newest.current;
        if (!finger || !changedTouches.some(({ id }) => id === finger.id)) return;
        release();
        if (pointerType === PointerType.KEY) onTap();
        else if (finger.shouldAct()) onTap(finger.start);
      },
      onFinalize: release,
    };
  }, [enabled, onTap, scrolledAtMs]);
  return { gesture: useTapTouches(config), isPressed };
}
