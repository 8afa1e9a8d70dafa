import { useEffect, useMemo } from 'react';
import {
  type PanGesture,
  type PanGestureConfig,
  usePanGesture,
} from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

import type { Point, Size } from '@/models/viewport';
import {
  dragStick,
  dragThrottle,
  IDLE_THUMBS,
  pressStick,
  pressThrottle,
  releaseBoth,
  releaseStick,
  releaseThrottle,
  setLocked,
  type Thumbs,
} from '@/modules/flight/thumbs';

type Change = (thumbs: Thumbs, point: Point) => Thumbs;

function useZone(
  thumbs: SharedValue<Thumbs>,
  press: Change,
  drag: Change,
  release: (thumbs: Thumbs) => Thumbs,
): PanGesture {
  const config = useMemo(
    (): PanGestureConfig => ({
      // With any slop, the first points of a drag would be lost.
      minDistance: 0,
      // So that an extra finger in the zone moves nothing as it lands or lifts.
      averageTouches: true,
      onBegin: ({ x, y }) => {
        'worklet';
        thumbs.set(press(thumbs.get(), { x, y }));
      },
      onUpdate: ({ changeX, changeY }) => {
        'worklet';
        thumbs.set(drag(thumbs.get(), { x: changeX, y: changeY }));
      },
      onFinalize: () => {
        'worklet';
        thumbs.set(release(thumbs.get()));
      },
    }),
    [thumbs, press, drag, release],
  );
  return usePanGesture(config);
}

export interface ThumbGestures {
  readonly steer: PanGesture;
  readonly throttle: PanGesture;
}

export function useThumbs(
  isPaused: boolean,
  { width, height }: Size,
): { thumbs: SharedValue<Thumbs>; gestures: ThumbGestures } {
  const thumbs = useSharedValue(IDLE_THUMBS);

  useEffect(() => {
    thumbs.modify((current) => {
      'worklet';
      return setLocked(current, isPaused);
    });
  }, [thumbs, isPaused]);

  // Turning the screen moves it under the thumbs, which would read as a drag.
  useEffect(() => {
    thumbs.modify((current) => {
      'worklet';
      return releaseBoth(current);
    });
  }, [thumbs, width, height]);

  const steer = useZone(thumbs, pressStick, dragStick, releaseStick);
  const throttle = useZone(thumbs, pressThrottle, dragThrottle, releaseThrottle);
  return { thumbs, gestures: useMemo(() => ({ steer, throttle }), [steer, throttle]) };
}
