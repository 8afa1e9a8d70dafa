import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** A view's height, and the `onLayout` that measures it. */
export function useHeight(initial = 0): [number, (event: LayoutChangeEvent) => void] {
  const [height, setHeight] = useState(initial);
  return [height, ({ nativeEvent }) => setHeight(nativeEvent.layout.height)];
}
