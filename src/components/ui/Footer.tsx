import { Children, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACE } from '@/constants/theme';

import { shared } from './sharedStyles';

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACE.s,
    paddingVertical: SPACE.s + SPACE.xs,
  },
  // Buttons grow only here. In a column, a phone would stretch them to fill the screen.
  cell: { flexGrow: 1, maxWidth: '100%' },
});

/** Buttons that stay in reach below a page. They share a line when they fit on one. */
export function Footer({ children, style }: Pick<ViewProps, 'children' | 'style'>): ReactElement {
  return (
    <View style={[shared.column, styles.footer, style]}>
      {Children.map(children, (button) => (
        <View style={styles.cell}>{button}</View>
      ))}
    </View>
  );
}
