import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { clamp } from '@/models/scalar';

import { shared } from './sharedStyles';
import { Slider, type SliderProps } from './Slider';
import { Text } from './Text';

const styles = StyleSheet.create({ row: { paddingBottom: 0 } });

export function SliderRow(props: SliderProps): ReactElement {
  const { name, valueText, range, onChange } = props;
  // A native slider uses single precision, so its value can be just outside its range.
  const change = (raw: number): void =>
    onChange(clamp(Number(raw.toFixed(2)), range.min, range.max));
  return (
    <View style={[shared.dividedRow, styles.row]}>
      <View style={shared.labelAndValue}>
        <Text style={shared.shrink}>{name}</Text>
        <Text variant="strong">{valueText}</Text>
      </View>
      <Slider {...props} onChange={change} />
    </View>
  );
}
