import { Fragment, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACE } from '@/constants/theme';

import { Text } from './Text';

const styles = StyleSheet.create({ names: { paddingTop: SPACE.s + SPACE.xs } });

interface Props {
  readonly names: readonly string[];
  readonly highlighted: readonly string[];
}

export function StarNames({ names, highlighted }: Props): ReactElement {
  return (
    <Text variant={highlighted.length > 0 ? 'muted' : 'body'} style={styles.names}>
      {names.map((name, at) => (
        <Fragment key={at}>
          {at > 0 && ', '}
          {highlighted.includes(name) ? <Text variant="strong">{name}</Text> : name}
        </Fragment>
      ))}
    </Text>
  );
}
