import type { SkPicture } from '@shopify/react-native-skia';
import { useCallback, useEffect } from 'react';
import type { SharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

import { type Size, viewportOf } from '@/models/viewport';
import { drawStartingSky } from '@/modules/render/frame';

import { useGuardedWorklet } from './useGuardedWorklet';
import { usePicture } from './usePicture';
import { useSky } from './useSky';

/** A still picture, blank until the catalog is loaded. */
export function useStartingSky({ width, height }: Size): SharedValue<SkPicture> {
  const { status, stage } = useSky();
  const { picture, show } = usePicture();

  const draw = useCallback(() => {
    'worklet';
    show(drawStartingSky(stage.get()!, viewportOf({ width, height })));
  }, [stage, show, width, height]);
  const guardedDraw = useGuardedWorklet(draw);

  useEffect(() => {
    if (status === 'ready') scheduleOnUI(guardedDraw);
  }, [status, guardedDraw]);

  return picture;
}
