import { useIsFocused } from '@react-navigation/native';
import type { SkPicture } from '@shopify/react-native-skia';
import { useCallback, useEffect, useState } from 'react';
import type { SharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

import { WARMUP_FRAME_MS } from '@/constants/launch';
import { type Size, viewportOf } from '@/models/viewport';
import { WARMUP_FRAMES } from '@/modules/game/shaderWarmup';
import { drawStartingSky } from '@/modules/render/frame';

import { useGuardedWorklet } from './useGuardedWorklet';
import { usePicture } from './usePicture';
import { useRenderer } from './useRenderer';

/** A still picture, blank until the catalog is loaded. */
export function useStartingSky({ width, height }: Size): SharedValue<SkPicture> {
  const { status, renderer } = useRenderer();
  const { picture, show } = usePicture();

  // On a first launch How to Play covers Home, whose canvas then draws nothing.
  const isShowing = useIsFocused() && status === 'ready';
  const [warmup, setWarmup] = useState(WARMUP_FRAMES.busy);
  useEffect(() => {
    if (!isShowing) return;
    const timer = setTimeout(() => setWarmup(WARMUP_FRAMES.sparse), WARMUP_FRAME_MS);
    return () => clearTimeout(timer);
  }, [isShowing]);

  const draw = useCallback(() => {
    'worklet';
    show(drawStartingSky(renderer.get()!, viewportOf({ width, height }), warmup));
  }, [renderer, show, width, height, warmup]);
  const guardedDraw = useGuardedWorklet(draw);

  useEffect(() => {
    if (status === 'ready') scheduleOnUI(guardedDraw);
  }, [status, guardedDraw]);

  return picture;
}
