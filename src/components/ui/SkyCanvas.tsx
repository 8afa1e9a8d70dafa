import { Canvas, type CanvasRef, Picture, type SkPicture } from '@shopify/react-native-skia';
import { memo, type ReactElement, useEffect, useRef } from 'react';
import { AppState, StyleSheet } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

/** An opaque canvas would otherwise be a SurfaceView, which does not fade or slide with its screen. */
const ANDROID = { surfaceType: 'TextureView' } as const;

/** Memoised, because each render of a canvas records its scene again. */
export const SkyCanvas = memo(function SkyCanvas({
  picture,
}: {
  readonly picture: SharedValue<SkPicture>;
}): ReactElement {
  const canvas = useRef<CanvasRef>(null);

  // iOS may drop a canvas's pixels in the background, and Skia redraws only when a picture changes.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') canvas.current?.redraw();
    });
    return () => subscription.remove();
  }, []);

  return (
    // In Display P3 the nebula's map would be converted as if its channels were colours.
    <Canvas ref={canvas} opaque android={ANDROID} colorSpace="srgb" style={StyleSheet.absoluteFill}>
      <Picture picture={picture} />
    </Canvas>
  );
});
