import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import {
  Pressable,
  type StyleProp,
  StyleSheet,
  View,
  type ViewProps,
  type ViewStyle,
} from 'react-native';
import {
  GestureDetector,
  PointerType,
  type TapGestureConfig,
  useTapGesture,
} from 'react-native-gesture-handler';

import { MAX_TAP_DURATION_MS, MAX_TAP_TRAVEL_PT } from '@/constants/taps';
import { MIN_TOUCH_PT, PRESSED_OPACITY } from '@/constants/theme';
import { tapGuard, useTaps } from '@/hooks/useTaps';
import type { Point } from '@/models/viewport';

import { stopGhostClicks } from './ghostClicks';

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

/** Where a finger or mouse pressed. A key has no point on a phone, and `detail` 0 in a browser. */
export function pointOf(event: {
  pageX?: number;
  pageY?: number;
  detail?: number;
}): Point | undefined {
  const { pageX: x, pageY: y, detail } = event;
  return x === undefined || y === undefined || detail === 0 ? undefined : { x, y };
}

function pressUnguarded(onPress: () => void, point?: Point): void {
  tapGuard.noteTap(point);
  onPress();
}

/** A control that dims while pressed. Touches go through the tap guard; keys and screen readers don't. */
export function Touch({ onPress, style, ...props }: TouchProps): ReactElement {
  const taps = useTaps();
  return (
    <Pressable
      role="button"
      {...props}
      onPressIn={({ nativeEvent }) => taps.begin(pointOf(nativeEvent))}
      onPress={({ nativeEvent }) =>
        pointOf(nativeEvent) ? taps.end() && onPress() : pressUnguarded(onPress)
      }
      onAccessibilityTap={() => props.disabled || pressUnguarded(onPress)}
      style={({ pressed }) => [styles.target, style, pressed && styles.dimmed]}
    />
  );
}

interface GestureTouchProps extends TouchProps {
  /** Acts on every touch that lifts inside it, however hurried. */
  readonly isUnguarded?: boolean;
}

/**
 * A `Touch` that also works while other fingers are on the flight controls. On Android neither
 * React Native's Pressable nor gesture-handler's does, so this one is a tap gesture.
 */
export function GestureTouch({
  onPress,
  style,
  isUnguarded,
  ...props
}: GestureTouchProps): ReactElement {
  const taps = useTaps();
  const [isPressed, setPressed] = useState(false);
  const config = useMemo(
    (): TapGestureConfig => ({
      runOnJS: true,
      maxDuration: MAX_TAP_DURATION_MS,
      // On Android, scrolling does not cancel a tap gesture.
      ...(!isUnguarded && { maxDistance: MAX_TAP_TRAVEL_PT }),
      onBegin: ({ absoluteX: x, absoluteY: y }) => {
        taps.begin({ x, y });
        setPressed(true);
      },
      onActivate: ({ absoluteX: x, absoluteY: y, pointerType }) => {
        // In a browser a key arrives both here and in `onClick`.
        if (pointerType === PointerType.KEY) return;
        if (isUnguarded) pressUnguarded(onPress, { x, y });
        else if (taps.end()) onPress();
      },
      onFinalize: () => setPressed(false),
    }),
    [taps, onPress, isUnguarded],
  );
  const tap = useTapGesture(config);
  return (
    <GestureDetector gesture={tap}>
      <View
        ref={stopGhostClicks}
        role="button"
        accessible
        focusable
        onClick={({ nativeEvent }) => pointOf(nativeEvent) || pressUnguarded(onPress)}
        onAccessibilityTap={() => pressUnguarded(onPress)}
        {...props}
        style={[styles.target, style, isPressed && styles.dimmed]}
      />
    </GestureDetector>
  );
}
