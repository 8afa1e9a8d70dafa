import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { clamp } from '@/models/scalar';

import { shared } from './sharedStyles';
import { Slider } from './Slider';
import type { SliderProps } from './sliderProps';
import { Text } from './Text';

const styles = StyleSheet.create({ row: { paddingBottom: 0 } });

export function SliderRow(props: SliderProps): ReactElement {
  const { name, valueText, range, onChange } = props;
  // A native slider counts in single precision, and can end a hair outside its range.
  const change = (raw: number): void =>
    onChange(clamp(Number(raw.toFixed(2)), range.min, range.max));
  return (
    <View style={[shared.ruled, styles.row]}>
      <View style={shared.pair}>
        <Text style={shared.shrink}>{name}</Text>
        <Text variant="strong">{valueText}</Text>
      </View>
      <Slider {...props} onChange={change} />
    </View>
  );
}
