import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import type { Box } from '@/models/viewport';

const styles = StyleSheet.create({ overlay: { position: 'absolute', pointerEvents: 'none' } });

/** A view over a part of the canvas, which lets the thumbs through. */
export function CanvasOverlay({
  box,
  style,
  ...props
}: ViewProps & { readonly box: Box }): ReactElement {
  const place = { left: box.x, top: box.y, width: box.width, height: box.height };
  return <View {...props} style={[styles.overlay, place, style]} />;
}
