import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';

import { COLORS, FONT_SIZES, FONTS } from '@/constants/theme';

const styles = StyleSheet.create({
  body: { fontFamily: FONTS.regular, fontSize: FONT_SIZES.body, color: COLORS.text },
  strong: { fontFamily: FONTS.semibold },
  muted: { color: COLORS.muted },
  small: { fontSize: FONT_SIZES.caption, color: COLORS.muted },
  caption: { fontSize: FONT_SIZES.caption, color: COLORS.muted, textTransform: 'uppercase' },
  heading: { fontFamily: FONTS.semibold, fontSize: FONT_SIZES.heading },
  title: { fontFamily: FONTS.semibold, fontSize: FONT_SIZES.title },
});

interface Props extends TextProps {
  readonly variant?: keyof typeof styles;
}

export function Text({ variant = 'body', style, ...props }: Props): ReactElement {
  return <NativeText {...props} style={[styles.body, styles[variant], style]} />;
}
