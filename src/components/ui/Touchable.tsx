import { type ReactElement, useCallback } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { MIN_TOUCH_PT, PRESSED_OPACITY } from '@/constants/theme';
import { useTap } from '@/hooks/useTap';
import type { Point } from '@/models/viewport';
import { tapGuard } from '@/modules/taps/tapGuard';

import { preventBrowserClicks } from './preventBrowserClicks';

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_PT, minHeight: MIN_TOUCH_PT, justifyContent: 'center' },
  enabled: { cursor: 'pointer' },
  pressed: { opacity: PRESSED_OPACITY },
});

interface Props extends ViewProps {
  readonly onPress: () => void;
  readonly disabled?: boolean;
  /** It opens and closes nothing, so other fingers' taps still count after it. */
  readonly keepsView?: boolean;
}

/**
 * What every control is made of. It is a gesture, because React Native's Pressable serves one
 * finger at a time, and on Android none while a thumb is on the flight controls.
 */
export function Touchable({ onPress, disabled, keepsView, style, ...props }: Props): ReactElement {
  const press = useCallback(
    (point?: Point) => {
      if (disabled) return;
      if (!keepsView) tapGuard.noteTap(point);
      onPress();
    },
    [disabled, keepsView, onPress],
  );
  const { gesture, isPressed } = useTap(press, !disabled);
  return (
    <GestureDetector gesture={gesture}>
      <View
        ref={preventBrowserClicks}
        role="button"
        aria-disabled={disabled}
        accessible
        focusable
        // Screen readers and Android's keyboard click. A mouse's click has a count, and has already acted.
        onClick={({ nativeEvent }) => ('detail' in nativeEvent && nativeEvent.detail) || press()}
        onAccessibilityTap={() => press()}
        {...props}
        style={[styles.target, !disabled && styles.enabled, style, isPressed && styles.pressed]}
      />
    </GestureDetector>
  );
}
