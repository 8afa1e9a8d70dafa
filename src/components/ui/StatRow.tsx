import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { COLORS } from '@/constants/theme';

import { shared } from './sharedStyles';
import { Text } from './Text';

const styles = StyleSheet.create({ best: { color: COLORS.gold } });

interface Props {
  readonly name: string;
  readonly value: string | number;
  readonly isBest?: boolean;
  readonly style?: StyleProp<ViewStyle>;
}

export function StatRow({ name, value, isBest, style }: Props): ReactElement {
  return (
    <View accessible style={[shared.labelAndValue, shared.dividedRow, style]}>
      <Text variant="muted" style={shared.shrink}>
        {name}
      </Text>
      <Text variant="strong" style={[shared.shrink, isBest && styles.best]}>
        {isBest ? `${value}, your best` : value}
      </Text>
    </View>
  );
}
