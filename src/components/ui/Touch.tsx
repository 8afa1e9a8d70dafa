import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import {
  Pressable,
  type StyleProp,
  StyleSheet,
  View,
  type ViewProps,
  type ViewStyle,
} from 'react-native';
import { GestureDetector, useTapGesture } from 'react-native-gesture-handler';

import { MIN_TOUCH_PT, PRESSED_OPACITY } from '@/constants/theme';

import { stopGhostClicks } from './ghostClicks';

const SLOWEST_TAP_MS = 10_000;
const ACTIVATE = [{ name: 'activate' }];

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_PT, minHeight: MIN_TOUCH_PT, justifyContent: 'center' },
  dimmed: { opacity: PRESSED_OPACITY },
});

export interface TouchProps extends Omit<ViewProps, 'style'> {
  readonly onPress: () => void;
  readonly disabled?: boolean;
  readonly style?: StyleProp<ViewStyle>;
  readonly children: ReactNode;
}

/** Large enough for a thumb, and dimmed while pressed. */
export function Touch({ style, ...props }: TouchProps): ReactElement {
  return (
    <Pressable
      role="button"
      {...props}
      style={({ pressed }) => [styles.target, style, (pressed || props.disabled) && styles.dimmed]}
    />
  );
}

/**
 * A touch target that also works while other fingers are on the flight controls. On Android neither
 * React Native's Pressable nor gesture-handler's does, so this one is a tap gesture.
 */
export function FlightTouch({ onPress, style, ...props }: TouchProps): ReactElement {
  const [isPressed, setPressed] = useState(false);
  const config = useMemo(
    () => ({
      runOnJS: true,
      maxDuration: SLOWEST_TAP_MS,
      onBegin: () => setPressed(true),
      onActivate: () => onPress(),
      onFinalize: () => setPressed(false),
    }),
    [onPress],
  );
  const tap = useTapGesture(config);
  return (
    <GestureDetector gesture={tap} touchAction="pan-y">
      <View
        ref={stopGhostClicks}
        role="button"
        accessible
        accessibilityActions={ACTIVATE}
        onAccessibilityAction={() => onPress()}
        {...props}
        style={[styles.target, style, isPressed && styles.dimmed]}
      />
    </GestureDetector>
  );
}
