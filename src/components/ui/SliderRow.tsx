import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, MIN_TOUCH_PT } from '@/constants/theme';
import { clamp } from '@/models/scalar';

import { shared } from './sharedStyles';
import { Text } from './Text';

const styles = StyleSheet.create({
  row: { paddingBottom: 0 },
  slider: { height: MIN_TOUCH_PT },
});

interface Props {
  readonly name: string;
  readonly value: number;
  readonly valueText: string;
  readonly range: { readonly min: number; readonly max: number; readonly step: number };
  readonly onChange: (value: number) => void;
}

export function SliderRow({ name, value, valueText, range, onChange }: Props): ReactElement {
  // A native slider counts in single precision, and can end a hair outside its range.
  const change = (raw: number): void =>
    onChange(clamp(Number(raw.toFixed(2)), range.min, range.max));
  return (
    <View style={[shared.ruled, styles.row]}>
      <View style={shared.pair}>
        <Text style={shared.shrink}>{name}</Text>
        <Text variant="strong">{valueText}</Text>
      </View>
      <Slider
        aria-label={name}
        aria-valuemin={range.min}
        aria-valuemax={range.max}
        aria-valuenow={value}
        aria-valuetext={valueText}
        value={value}
        minimumValue={range.min}
        maximumValue={range.max}
        step={range.step}
        tapToSeek
        onValueChange={change}
        minimumTrackTintColor={COLORS.text}
        maximumTrackTintColor={COLORS.hairline}
        thumbTintColor={COLORS.text}
        style={styles.slider}
      />
    </View>
  );
}
