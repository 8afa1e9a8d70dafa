import { memo, type ReactElement, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { QUESTIONS } from '@/constants/texts';
import { COLORS, SPACE } from '@/constants/theme';
import { useTaps } from '@/hooks/useTaps';
import type { Session } from '@/models/session';
import type { Point } from '@/models/viewport';

import { shared } from '../ui/sharedStyles';
import { Text } from '../ui/Text';
import { pointOf, Touch } from '../ui/Touch';

import { HistoryRowText } from './HistoryRowText';

const { deleteFlight } = QUESTIONS;
/** Longer than any drag. A row must ignore drags to the right, which go back on iOS. */
const UNREACHABLE_PT = 10_000;
const ACTIONS = [{ name: 'delete', label: deleteFlight.action }];

const styles = StyleSheet.create({
  opaque: { paddingHorizontal: SPACE.m, backgroundColor: COLORS.background },
  // The row slides out to the screen's edge, past the list's margin.
  bleed: { marginHorizontal: -SPACE.m },
  underlay: {
    justifyContent: 'center',
    paddingHorizontal: SPACE.l,
    backgroundColor: COLORS.danger,
  },
  underlayText: { color: COLORS.background },
});

const renderUnderlay = (): ReactElement => (
  <View aria-hidden style={styles.underlay}>
    <Text variant="strong" style={styles.underlayText}>
      {deleteFlight.action}
    </Text>
  </View>
);

/** A deletion that the player has yet to confirm. */
export interface Deletion {
  readonly session: Session;
  /** Call on Cancel only: closing a deleted row would update a gesture that no longer exists. */
  readonly closeRow: () => void;
}

interface Props {
  readonly session: Session;
  readonly height: number;
  readonly onOpen: (session: Session) => void;
  readonly onAsk: (deletion: Deletion) => void;
}

export const HistoryRow = memo(function HistoryRow({
  session,
  height,
  onOpen,
  onAsk,
}: Props): ReactElement {
  const swipes = useTaps();
  const touchStart = useRef<Point>(undefined);
  const swipeable = useRef<SwipeableMethods>(null);
  // A mouse that swipes the row also clicks it.
  const isSwiped = useRef(false);
  const closeRow = (): void => swipeable.current?.close();
  const ask = (): void => onAsk({ session, closeRow });
  const beginSwipe = (): void => {
    isSwiped.current = true;
    swipes.begin(touchStart.current);
  };

  return (
    <Swipeable
      ref={swipeable}
      testID="swipeable"
      renderRightActions={renderUnderlay}
      overshootRight={false}
      dragOffsetFromLeft={UNREACHABLE_PT}
      onSwipeableOpenStartDrag={beginSwipe}
      onSwipeableClose={() => (isSwiped.current = false)}
      onSwipeableWillOpen={() => (swipes.end() ? ask() : closeRow())}
      containerStyle={styles.bleed}
      childrenContainerStyle={styles.opaque}
    >
      <Touch
        testID="history-row"
        onPress={() => isSwiped.current || onOpen(session)}
        onTouchStart={({ nativeEvent }) => {
          touchStart.current = pointOf(nativeEvent.changedTouches[0] ?? {});
        }}
        accessibilityActions={ACTIONS}
        onAccessibilityAction={ask}
        style={[shared.dividedRow, { minHeight: height }]}
      >
        <HistoryRowText {...session} />
      </Touch>
    </Swipeable>
  );
});
