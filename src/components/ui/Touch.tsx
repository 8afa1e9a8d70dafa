import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import {
  type GestureResponderEvent,
  Pressable,
  type StyleProp,
  StyleSheet,
  View,
  type ViewProps,
  type ViewStyle,
} from 'react-native';
import {
  GestureDetector,
  type TapGestureConfig,
  useTapGesture,
} from 'react-native-gesture-handler';

import { MIN_TOUCH_PT, PRESSED_OPACITY } from '@/constants/theme';
import { useTaps } from '@/hooks/useTaps';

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

/** Large enough for a thumb, dimmed while pressed, and deaf to slips. */
export function Touch({ onPress, style, ...props }: TouchProps): ReactElement {
  const taps = useTaps();
  const begin = ({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void =>
    taps.begin(pageX === undefined ? undefined : { x: pageX, y: pageY });
  return (
    <Pressable
      role="button"
      {...props}
      onPressIn={begin}
      onPress={() => taps.end() && onPress()}
      style={({ pressed }) => [styles.target, style, pressed && styles.dimmed]}
    />
  );
}

/**
 * A touch target that also works while other fingers are on the flight controls. On Android neither
 * React Native's Pressable nor gesture-handler's does, so this one is a tap gesture.
 */
export function GestureTouch({
  onPress,
  style,
  isUrgent,
  ...props
}: TouchProps & { readonly isUrgent?: boolean }): ReactElement {
  const taps = useTaps(isUrgent);
  const [isPressed, setPressed] = useState(false);
  const config = useMemo(
    (): TapGestureConfig => ({
      runOnJS: true,
      maxDuration: SLOWEST_TAP_MS,
      onBegin: ({ absoluteX, absoluteY }) => {
        taps.begin({ x: absoluteX, y: absoluteY });
        setPressed(true);
      },
      onActivate: () => taps.end() && onPress(),
      onFinalize: () => setPressed(false),
    }),
    [taps, onPress],
  );
  const tap = useTapGesture(config);
  return (
    <GestureDetector gesture={tap}>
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

/** A control of the running flight, which answers every tap at once. */
export function FlightTouch(props: TouchProps): ReactElement {
  return <GestureTouch {...props} isUrgent />;
}
