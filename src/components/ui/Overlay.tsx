import { type ReactElement, type ReactNode, useLayoutEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { DIALOG_SIZE_PT } from '@/constants/taps';
import { COLORS, CORNER_RADIUS_PT, SPACE } from '@/constants/theme';
import { tapGuard } from '@/hooks/useTaps';
import { inflate, type Point, safeAreaOf } from '@/models/viewport';
import { dialogArea } from '@/modules/taps/dialogArea';

import { Scroller } from './Scroller';
import { Text } from './Text';

const styles = StyleSheet.create({
  scrim: { backgroundColor: COLORS.scrim, pointerEvents: 'box-none' },
  area: {
    position: 'absolute',
    justifyContent: 'center',
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: DIALOG_SIZE_PT.width,
    overflow: 'hidden',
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
  /** Stays in view while the rest scrolls, unless large text makes it fill over half the room. */
  readonly footer?: ReactNode;
  /** A spot that the panel must not cover. */
  readonly avoid?: Point;
}

/** A titled panel over a dimmed screen. A touch outside the panel reaches what lies beneath. */
export function Overlay({ title, children, footer, avoid }: Props): ReactElement {
  useLayoutEffect(() => {
    tapGuard.noteViewChange();
    return tapGuard.noteViewChange;
  }, []);
  const safeArea = safeAreaOf(useSafeAreaFrame(), useSafeAreaInsets());
  const { x, y, width, height } = dialogArea(inflate(safeArea, -SPACE.m), avoid);
  const [footerHeight, setFooterHeight] = useState(0);
  const isFooterPinned = footerHeight <= height / 2;
  const measuredFooter = (
    <View onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}>{footer}</View>
  );
  return (
    <View accessibilityViewIsModal style={[StyleSheet.absoluteFill, styles.scrim]}>
      <View style={[styles.area, { left: x, top: y, width, height }]}>
        <View style={styles.panel}>
          <Scroller>
            <View style={styles.content}>
              <Text variant="heading" role="heading">
                {title}
              </Text>
              {children}
            </View>
            {!isFooterPinned && measuredFooter}
          </Scroller>
          {isFooterPinned && measuredFooter}
        </View>
      </View>
    </View>
  );
}
