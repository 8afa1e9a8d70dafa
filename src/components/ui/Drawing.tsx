import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import type { Size } from '@/models/viewport';

// Small diagrams made of plain views. Each shape is placed by its middle, from the drawing's middle.

export function bar(
  x: number,
  y: number,
  width: number,
  height: number,
  color: string,
  turnDeg = 0,
): ViewStyle {
  return {
    position: 'absolute',
    width,
    height,
    backgroundColor: color,
    transform: [{ translateX: x }, { translateY: y }, { rotate: `${turnDeg}deg` }],
  };
}

export function disc(x: number, y: number, radius: number, color: string): ViewStyle {
  return { ...bar(x, y, 2 * radius, 2 * radius, color), borderRadius: radius };
}

export function ring(x: number, y: number, radius: number, color: string, width = 1): ViewStyle {
  return { ...disc(x, y, radius, 'transparent'), borderWidth: width, borderColor: color };
}

/** Points up, until it is turned clockwise. */
export function chevron(x: number, y: number, color: string, turnDeg = 0): ViewStyle {
  const corner = bar(x, y, 8, 8, 'transparent', turnDeg + 45);
  return { ...corner, borderTopWidth: 2, borderLeftWidth: 2, borderColor: color };
}

const styles = StyleSheet.create({ drawing: { alignItems: 'center', justifyContent: 'center' } });

interface Props extends Size {
  readonly shapes: readonly ViewStyle[];
}

export function Drawing({ shapes, width, height }: Props): ReactElement {
  return (
    <View aria-hidden style={[styles.drawing, { width, height }]}>
      {shapes.map((shape, index) => (
        <View key={index} style={shape} />
      ))}
    </View>
  );
}
