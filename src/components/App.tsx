import type { ReactElement } from 'react';
import { Text } from 'react-native';

export function App(): ReactElement {
  return <Text>Star Flythrough Explorer</Text>;
}
