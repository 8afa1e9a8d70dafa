import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { Pressable, type PressableProps } from 'react-native-gesture-handler';

import { MIN_TOUCH_PT, PRESSED_OPACITY } from '@/constants/theme';

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_PT, minHeight: MIN_TOUCH_PT, justifyContent: 'center' },
  dimmed: { opacity: PRESSED_OPACITY },
});

interface Props extends Omit<PressableProps, 'style'> {
  readonly style?: StyleProp<ViewStyle>;
}

/** On Android, React Native's own Pressable gets no touches while a thumb is on a flight control. */
export function Touch({ style, disabled, ...props }: Props): ReactElement {
  return (
    <Pressable
      {...props}
      role="button"
      disabled={disabled}
      aria-disabled={disabled ?? undefined}
      style={({ pressed }) => [styles.target, style, (pressed || disabled) && styles.dimmed]}
    />
  );
}
