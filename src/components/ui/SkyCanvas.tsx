import { Canvas, Picture, type SkPicture } from '@shopify/react-native-skia';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

/** Memoised, because each render of a canvas records its scene again. */
export const SkyCanvas = memo(function SkyCanvas({
  picture,
}: {
  readonly picture: SharedValue<SkPicture>;
}): ReactElement {
  return (
    // In Display P3 the nebula's map would be converted as if its channels were colours.
    <Canvas colorSpace="srgb" style={StyleSheet.absoluteFill}>
      <Picture picture={picture} />
    </Canvas>
  );
});
