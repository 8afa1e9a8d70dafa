import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS, CORNER_RADIUS_PT, SPACE } from '@/constants/theme';
import { useCovering } from '@/hooks/useTaps';

import { Scroller } from './Scroller';
import { Text } from './Text';

const styles = StyleSheet.create({
  scrim: {
    justifyContent: 'center',
    alignItems: 'center',
    backgroundColor: COLORS.scrim,
    pointerEvents: 'box-none',
  },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 348,
    backgroundColor: COLORS.background,
    borderWidth: 1,
    borderColor: COLORS.hairline,
    borderRadius: CORNER_RADIUS_PT,
  },
  content: { gap: SPACE.m, paddingHorizontal: SPACE.m },
});

interface Props {
  readonly title: string;
  readonly children: ReactNode;
}

/** A titled panel over a dimmed screen. A touch outside the panel reaches what lies beneath. */
export function Overlay({ title, children }: Props): ReactElement {
  useCovering();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const clearance = {
    paddingTop: top + SPACE.m,
    paddingRight: right + SPACE.m,
    paddingBottom: bottom + SPACE.m,
    paddingLeft: left + SPACE.m,
  };
  return (
    <View accessibilityViewIsModal style={[StyleSheet.absoluteFill, styles.scrim, clearance]}>
      <View style={styles.panel}>
        <Scroller style={styles.content}>
          <Text variant="heading" role="heading">
            {title}
          </Text>
          {children}
        </Scroller>
      </View>
    </View>
  );
}
