import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/theme';

import { shared } from './sharedStyles';
import { Text } from './Text';

const styles = StyleSheet.create({
  value: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
});

interface Props {
  readonly caption: string;
  readonly value: string | number;
  readonly testID: string;
  /** Shown in place of the caption. */
  readonly badge?: ReactNode;
  /** Shown after the value. */
  readonly note?: ReactNode;
}

export function Stat({ caption, value, testID, badge, note }: Props): ReactElement {
  return (
    <View accessible>
      {badge || <Text variant="caption">{caption}</Text>}
      <View style={styles.value}>
        <Text variant="heading" style={shared.shrink} testID={testID}>
          {value}
        </Text>
        {note}
      </View>
    </View>
  );
}
