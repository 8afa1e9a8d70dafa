import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { BURST_SEC } from '@/constants/prize';
import { COLORS, CORNER_RADIUS_PT, SPACE } from '@/constants/theme';

const GROWTH = 0.3;

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    inset: -SPACE.xs,
    opacity: 0,
    borderWidth: 2,
    borderColor: COLORS.gold,
    borderRadius: CORNER_RADIUS_PT,
  },
});

interface Props {
  readonly count: number;
  readonly motionScale: number;
  readonly children: ReactNode;
}

/** A gold frame that grows and fades around its children each time that `count` rises. */
export function Pulse({ count, motionScale, children }: Props): ReactElement {
  const pulse = {
    animationName: {
      from: { opacity: 1, transform: [{ scale: 1 }] },
      to: { opacity: 0, transform: [{ scale: 1 + GROWTH * motionScale }] },
    },
    animationDuration: 1000 * BURST_SEC,
  };
  return (
    <View>
      {count > 0 && <Animated.View key={count} testID="hud-pulse" style={[styles.frame, pulse]} />}
      {children}
    </View>
  );
}
