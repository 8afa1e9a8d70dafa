import type { ReactElement } from 'react';
import { View } from 'react-native';

import { layout } from './layout';
import { Text } from './Text';

interface Props {
  readonly name: string;
  readonly value: string | number;
}

export function Fact({ name, value }: Props): ReactElement {
  return (
    <View accessible style={[layout.pair, layout.ruled]}>
      <Text variant="muted" style={layout.shrink}>
        {name}
      </Text>
      <Text variant="strong" style={layout.shrink}>
        {value}
      </Text>
    </View>
  );
}
