import { createPicture, type SkPicture } from '@shopify/react-native-skia';
import { useCallback, useEffect } from 'react';
import { Platform } from 'react-native';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

const BLANK = createPicture(() => undefined);
/** CanvasKit frees nothing by itself. A phone collects a picture once no thread is drawing it. */
const MUST_DISPOSE = Platform.OS === 'web';

interface PictureSlot {
  readonly picture: SharedValue<SkPicture>;
  /** A worklet. Shows a picture, and frees the one that it replaces. */
  readonly show: (next: SkPicture) => void;
}

export function usePicture(): PictureSlot {
  const picture = useSharedValue(BLANK);

  const show = useCallback(
    (next: SkPicture) => {
      'worklet';
      const last = picture.get();
      picture.set(next);
      if (MUST_DISPOSE && last !== BLANK) last.dispose();
    },
    [picture],
  );

  useEffect(() => {
    if (MUST_DISPOSE) return () => scheduleOnUI(show, BLANK);
  }, [show]);

  return { picture, show };
}
