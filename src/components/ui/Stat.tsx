import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

interface Props {
  readonly caption: string;
  readonly value: string | number;
  readonly testID: string;
  /** Shown in place of the caption. */
  readonly badge?: ReactNode;
}

export function Stat({ caption, value, testID, badge }: Props): ReactElement {
  return (
    <View accessible>
      {badge || <Text variant="caption">{caption}</Text>}
      <Text variant="heading" testID={testID}>
        {value}
      </Text>
    </View>
  );
}
