import type { ReactElement, ReactNode } from 'react';
import { ScrollView, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { SPACE } from '@/constants/theme';

import { shared } from './sharedStyles';

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingVertical: SPACE.m, gap: SPACE.l },
});

interface Props {
  readonly children: ReactNode;
  readonly style?: StyleProp<ViewStyle>;
}

/** A centred column that scrolls when it must, by keyboard too. */
export function Page({ children, style }: Props): ReactElement {
  return (
    <ScrollView
      tabIndex={0}
      alwaysBounceVertical={false}
      contentContainerStyle={[shared.column, styles.content, style]}
    >
      {children}
    </ScrollView>
  );
}
