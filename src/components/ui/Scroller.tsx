import { type ReactElement, type ReactNode, useState } from 'react';
import { ScrollView, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { COLORS, SPACE } from '@/constants/theme';

import { chevron, Drawing } from './Drawing';
import { Text } from './Text';

/** Content ends in this much padding, which is not worth scrolling to. */
const PADDING_PT = SPACE.m;
const ARROW = [chevron(0, -2, COLORS.text, 180)];

const styles = StyleSheet.create({
  frame: { flexGrow: 1, flexShrink: 1 },
  content: { flexGrow: 1, paddingVertical: PADDING_PT },
  sign: {
    flexDirection: 'row',
    justifyContent: 'center',
    alignItems: 'center',
    gap: SPACE.s,
    paddingVertical: SPACE.xs,
    backgroundColor: COLORS.background,
    borderTopWidth: 1,
    borderColor: COLORS.hairline,
  },
  // It keeps its room, so that nothing moves as the end comes into view.
  unseen: { opacity: 0 },
});

interface Props {
  readonly children: ReactNode;
  readonly style?: StyleProp<ViewStyle>;
}

/** Scrolls when it must, by keyboard too, and says so while more lies below. */
export function Scroller({ children, style }: Props): ReactElement {
  const [frameHeight, setFrameHeight] = useState(Infinity);
  const [viewHeight, setViewHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const [scrolled, setScrolled] = useState(0);
  const end = contentHeight - PADDING_PT;

  return (
    <View
      style={styles.frame}
      onLayout={({ nativeEvent }) => setFrameHeight(nativeEvent.layout.height)}
    >
      <ScrollView
        testID="scroller"
        tabIndex={0}
        alwaysBounceVertical={false}
        scrollEventThrottle={16}
        onLayout={({ nativeEvent }) => setViewHeight(nativeEvent.layout.height)}
        onContentSizeChange={(_, height) => setContentHeight(height)}
        onScroll={({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.y)}
        contentContainerStyle={[styles.content, style]}
      >
        {children}
      </ScrollView>
      {end > frameHeight && (
        <View aria-hidden style={[styles.sign, scrolled + viewHeight >= end && styles.unseen]}>
          <Text variant="caption">More below</Text>
          <Drawing shapes={ARROW} width={12} height={12} />
        </View>
      )}
    </View>
  );
}
