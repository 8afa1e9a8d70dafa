import { type ComponentRef, type ReactElement, type ReactNode, useRef, useState } from 'react';
import { ScrollView, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { COLORS, MAX_PINNED_TEXT_SCALE, SPACE } from '@/constants/theme';
import { useHeight } from '@/hooks/useHeight';
import { ScrollTimeContext, useScrollTime } from '@/hooks/useScrollTime';

import { chevron, Drawing } from './Drawing';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Content ends in this much padding, which is not worth scrolling to. */
const PADDING_PT = SPACE.m;
/** A tap on "More below" scrolls by this share of the view, so that no line is skipped. */
const PAGE_SHARE = 0.8;
const ARROW = [chevron(0, -2, COLORS.text, 180)];

const styles = StyleSheet.create({
  frame: { flexGrow: 1, flexShrink: 1 },
  content: { flexGrow: 1, paddingVertical: PADDING_PT },
  moreBelow: {
    flexDirection: 'row',
    justifyContent: 'center',
    alignItems: 'center',
    gap: SPACE.s,
    backgroundColor: COLORS.background,
    borderTopWidth: 1,
    borderColor: COLORS.hairline,
  },
  // "More below" keeps its space when hidden, so that nothing moves at the end of the page.
  invisible: { opacity: 0 },
});

interface Props {
  readonly children: ReactNode;
  readonly style?: StyleProp<ViewStyle>;
}

/** Scrolls when it must, by keyboard too, and says so while more lies below. */
export function Scroller({ children, style }: Props): ReactElement {
  const [frameHeight, measureFrame] = useHeight(Infinity);
  const [viewHeight, measureView] = useHeight();
  const [contentHeight, setContentHeight] = useState(0);
  const [scrollY, setScrollY] = useState(0);
  const scrollView = useRef<ComponentRef<typeof ScrollView>>(null);
  const { noteScroll, scrolledAtMs } = useScrollTime();
  const contentEnd = contentHeight - PADDING_PT;
  const isAtEnd = scrollY + viewHeight >= contentEnd;

  return (
    <View style={styles.frame} onLayout={measureFrame}>
      <ScrollView
        ref={scrollView}
        testID="scroller"
        tabIndex={0}
        alwaysBounceVertical={false}
        scrollEventThrottle={16}
        onLayout={measureView}
        onContentSizeChange={(_, height) => setContentHeight(height)}
        onScroll={({ nativeEvent }) => {
          noteScroll(nativeEvent.contentOffset.y);
          setScrollY(nativeEvent.contentOffset.y);
        }}
        contentContainerStyle={[styles.content, style]}
      >
        <ScrollTimeContext value={scrolledAtMs}>{children}</ScrollTimeContext>
      </ScrollView>
      {contentEnd > frameHeight && (
        <Touchable
          // Keyboards and screen readers have their own ways to scroll.
          aria-hidden
          tabIndex={-1}
          keepsView
          disabled={isAtEnd}
          onPress={() => scrollView.current?.scrollTo({ y: scrollY + PAGE_SHARE * viewHeight })}
          style={[styles.moreBelow, isAtEnd && styles.invisible]}
        >
          <Text variant="caption" maxFontSizeMultiplier={MAX_PINNED_TEXT_SCALE}>
            More below
          </Text>
          <Drawing shapes={ARROW} width={12} height={12} />
        </Touchable>
      )}
    </View>
  );
}
