import { Canvas, type CanvasRef, Picture, type SkPicture } from '@shopify/react-native-skia';
import { memo, type ReactElement, useCallback, useEffect, useRef, useState } from 'react';
import { AppState, StyleSheet } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { CANVAS_RETRY_MS } from '@/constants/launch';
import { useContextLoss } from '@/hooks/useContextLoss';

/** An opaque canvas would otherwise be a SurfaceView, which does not fade or slide with its screen. */
const ANDROID = { surfaceType: 'TextureView' } as const;

/** Memoised, because each render of a canvas records its scene again. */
export const SkyCanvas = memo(function SkyCanvas({
  picture,
}: {
  readonly picture: SharedValue<SkPicture>;
}): ReactElement | null {
  const canvas = useRef<CanvasRef>(null);

  // iOS may drop a canvas's pixels in the background, and Skia redraws only when a picture changes.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') canvas.current?.redraw();
    });
    return () => subscription.remove();
  }, []);

  // A browser may never restore a lost context, so the canvas is removed and then made anew.
  const [isLost, setLost] = useState(false);
  useContextLoss(
    useCallback(() => {
      setLost(true);
      setTimeout(() => setLost(false), CANVAS_RETRY_MS);
    }, []),
  );
  if (isLost) return null;

  return (
    // In Display P3 the nebula's map would be converted as if its channels were colours.
    <Canvas ref={canvas} opaque android={ANDROID} colorSpace="srgb" style={StyleSheet.absoluteFill}>
      <Picture picture={picture} />
    </Canvas>
  );
});
