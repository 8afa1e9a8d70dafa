import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACE } from '@/constants/theme';

import { Scroller } from './Scroller';
import { shared } from './sharedStyles';

const styles = StyleSheet.create({ content: { gap: SPACE.l } });

/** A screen's centred column. */
export function Page({ children, style }: ComponentProps<typeof Scroller>): ReactElement {
  return <Scroller style={[shared.column, styles.content, style]}>{children}</Scroller>;
}
