import type { SkPicture } from '@shopify/react-native-skia';
import { useEffect } from 'react';
import type { SharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

import { type Size, viewportOf } from '@/models/viewport';
import { drawStartingSky } from '@/modules/render/frame';

import { usePicture } from './usePicture';
import { useSky } from './useSky';

/** A still picture, blank until the catalog is loaded. */
export function useStartingSky({ width, height }: Size): SharedValue<SkPicture> {
  const { status, stage } = useSky();
  const { picture, show } = usePicture();

  useEffect(() => {
    if (status !== 'ready') return;
    scheduleOnUI(() => {
      show(drawStartingSky(stage.get()!, viewportOf({ width, height })));
    });
  }, [status, stage, show, width, height]);

  return picture;
}
