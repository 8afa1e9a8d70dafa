import type { ReactElement } from 'react';
import { View } from 'react-native';

import { shared } from './sharedStyles';
import { Text } from './Text';

interface Props {
  readonly name: string;
  readonly value: string | number;
}

export function StatRow({ name, value }: Props): ReactElement {
  return (
    <View accessible style={[shared.labelAndValue, shared.dividedRow]}>
      <Text variant="muted" style={shared.shrink}>
        {name}
      </Text>
      <Text variant="strong" style={shared.shrink}>
        {value}
      </Text>
    </View>
  );
}
