import { type ReactElement, type ReactNode, useLayoutEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { DIALOG_SIZE_PT } from '@/constants/taps';
import { COLORS, CORNER_RADIUS_PT, SPACE } from '@/constants/theme';
import { useHeight } from '@/hooks/useHeight';
import { inflate, type Point, safeAreaOf } from '@/models/viewport';
import { dialogArea } from '@/modules/taps/dialogArea';
import { tapGuard } from '@/modules/taps/tapGuard';

import { Scroller } from './Scroller';
import { shared } from './sharedStyles';
import { Text } from './Text';

const BORDER_PT = 1;

const styles = StyleSheet.create({
  scrim: { backgroundColor: COLORS.scrim },
  area: { position: 'absolute', justifyContent: 'center', alignItems: 'center' },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: DIALOG_SIZE_PT.width,
    overflow: 'hidden',
    backgroundColor: COLORS.background,
    borderWidth: BORDER_PT,
    borderColor: COLORS.hairline,
    borderRadius: CORNER_RADIUS_PT,
  },
  content: { gap: SPACE.s + SPACE.xs, padding: SPACE.m },
  aboveFooter: { paddingBottom: SPACE.xs },
  title: { pointerEvents: 'none' },
  scroller: { paddingTop: 0 },
});

interface Props {
  readonly title: string;
  readonly children: ReactNode;
  /** Stays in view while the rest scrolls, unless large text makes it fill over half the room. */
  readonly footer?: ReactNode;
  /** A spot that no button may cover. */
  readonly avoid?: Point;
}

/** A titled panel over a dimmed screen. A touch beside its buttons reaches what lies beneath. */
export function Overlay({ title, children, footer, avoid }: Props): ReactElement {
  useLayoutEffect(() => {
    tapGuard.noteViewChange();
    return tapGuard.noteViewChange;
  }, []);
  const [contentHeight, measureContent] = useHeight();
  const [footerHeight, measureFooter] = useHeight();
  const fullHeight = Math.ceil(contentHeight + footerHeight) + 2 * BORDER_PT;
  const measured = { height: fullHeight, buttonsHeight: footer ? footerHeight : fullHeight };
  const bounds = inflate(safeAreaOf(useSafeAreaFrame(), useSafeAreaInsets()), -SPACE.m);
  const { x, y, width, height } = dialogArea(
    bounds,
    contentHeight ? measured : DIALOG_SIZE_PT,
    avoid,
  );
  const isFooterPinned = footerHeight <= height / 2;

  const footerView = <View onLayout={measureFooter}>{footer}</View>;
  const body = (
    <>
      <View
        onLayout={measureContent}
        style={[styles.content, !!footer && styles.aboveFooter, shared.passesTouches]}
      >
        <View style={styles.title}>
          <Text variant="heading" role="heading">
            {title}
          </Text>
        </View>
        {children}
      </View>
      {!isFooterPinned && footerView}
    </>
  );
  return (
    <View
      accessibilityViewIsModal
      style={[StyleSheet.absoluteFill, styles.scrim, shared.passesTouches]}
    >
      <View style={[styles.area, shared.passesTouches, { left: x, top: y, width, height }]}>
        <View style={[styles.panel, shared.passesTouches]}>
          {/* On iOS a scroll view takes every touch, so there is none unless it is needed. */}
          {fullHeight > height ? <Scroller style={styles.scroller}>{body}</Scroller> : body}
          {isFooterPinned && footerView}
        </View>
      </View>
    </View>
  );
}
