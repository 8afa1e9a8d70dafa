import { StyleSheet } from 'react-native';

import { COLORS, CORNER_RADIUS_PT, MAX_COLUMN_PT, SPACE } from '@/constants/theme';

export const shared = StyleSheet.create({
  fill: { flex: 1 },
  /** Keeps lines readable in landscape and on tablets. */
  column: {
    width: '100%',
    maxWidth: MAX_COLUMN_PT,
    alignSelf: 'center',
    paddingHorizontal: SPACE.m,
  },
  stack: { gap: SPACE.s },
  /** A name and its value, which take a line each when large text needs it. */
  labelAndValue: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    alignItems: 'center',
    columnGap: SPACE.m,
  },
  dividedRow: {
    paddingVertical: SPACE.s + SPACE.xs,
    borderBottomWidth: 1,
    borderColor: COLORS.hairline,
  },
  /** Keeps text readable over the sky. */
  darkBacking: { backgroundColor: COLORS.backing, borderRadius: CORNER_RADIUS_PT },
  /** A touch that misses the view's children goes to what lies beneath it. */
  passesTouches: { pointerEvents: 'box-none' },
  shrink: { flexShrink: 1 },
});
