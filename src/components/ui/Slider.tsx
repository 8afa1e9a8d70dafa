import NativeSlider from '@react-native-community/slider';
import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, MIN_TOUCH_PT } from '@/constants/theme';
import { tapGuard } from '@/modules/taps/tapGuard';

export interface SliderProps {
  readonly name: string;
  readonly value: number;
  readonly valueText: string;
  readonly range: { readonly min: number; readonly max: number; readonly step: number };
  readonly onChange: (value: number) => void;
}

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

const styles = StyleSheet.create({ slider: { height: MIN_TOUCH_PT } });

/**
 * The platform's slider, which leaves vertical drags to the page. The view around it speaks to
 * screen readers, because the library does not pass on VoiceOver's adjustments.
 */
export function Slider({ name, value, valueText, range, onChange }: SliderProps): ReactElement {
  const isRepeatTap = useRef(false);
  // The native slider moves its own knob. After an ignored tap, only remounting puts it back.
  const [remounts, setRemounts] = useState(0);
  return (
    <View
      accessible
      accessibilityRole="adjustable"
      accessibilityLabel={name}
      accessibilityValue={{ text: valueText }}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent: { actionName } }) =>
        onChange(value + (actionName === 'increment' ? range.step : -range.step))
      }
      onTouchStart={({ nativeEvent: { pageX, pageY } }) => {
        isRepeatTap.current = tapGuard.isRepeat({ x: pageX, y: pageY });
      }}
    >
      <NativeSlider
        key={remounts}
        importantForAccessibility="no"
        value={value}
        minimumValue={range.min}
        maximumValue={range.max}
        step={range.step}
        tapToSeek
        onValueChange={(next) => isRepeatTap.current || onChange(next)}
        onSlidingComplete={() => isRepeatTap.current && setRemounts(remounts + 1)}
        minimumTrackTintColor={COLORS.text}
        maximumTrackTintColor={COLORS.hairline}
        thumbTintColor={COLORS.text}
        style={styles.slider}
      />
    </View>
  );
}
