import { memo, type ReactElement, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { QUESTIONS } from '@/constants/texts';
import { COLORS, SPACE } from '@/constants/theme';
import { useDateText } from '@/hooks/useDateText';
import { useTaps } from '@/hooks/useTaps';
import { durationText, prizesText } from '@/models/format';
import type { Session } from '@/models/session';

import { shared } from '../ui/sharedStyles';
import { Text } from '../ui/Text';
import { Touch } from '../ui/Touch';

const { deleteFlight } = QUESTIONS;
/** A row ignores drags to the right, which on iOS go back. */
const NEVER_PT = 10_000;
const ACTIONS = [{ name: 'delete', label: deleteFlight.action }];

const styles = StyleSheet.create({
  opaque: { paddingHorizontal: SPACE.m, backgroundColor: COLORS.background },
  // The row slides out to the screen's edge, past the list's margin.
  bleed: { marginHorizontal: -SPACE.m },
  prizes: { color: COLORS.gold },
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
  /** For a row that stays. Closing one that is being removed updates a gesture that is gone. */
  readonly closeRow: () => void;
}

interface Props {
  readonly session: Session;
  readonly onOpen: (session: Session) => void;
  readonly onAsk: (deletion: Deletion) => void;
}

export const HistoryRow = memo(function HistoryRow({
  session,
  onOpen,
  onAsk,
}: Props): ReactElement {
  const swipes = useTaps();
  const dateText = useDateText();
  const swipeable = useRef<SwipeableMethods>(null);
  // A mouse that swipes the row also clicks it.
  const isSwiped = useRef(false);
  const closeRow = (): void => swipeable.current?.close();
  const ask = (): void => onAsk({ session, closeRow });
  const beginSwipe = (): void => {
    isSwiped.current = true;
    swipes.begin();
  };

  return (
    <Swipeable
      ref={swipeable}
      testID="swipeable"
      renderRightActions={renderUnderlay}
      overshootRight={false}
      dragOffsetFromLeft={NEVER_PT}
      onSwipeableOpenStartDrag={beginSwipe}
      onSwipeableClose={() => (isSwiped.current = false)}
      onSwipeableWillOpen={() => (swipes.end() ? ask() : closeRow())}
      containerStyle={styles.bleed}
      childrenContainerStyle={styles.opaque}
    >
      <Touch
        testID="history-row"
        onPress={() => isSwiped.current || onOpen(session)}
        accessibilityActions={ACTIONS}
        onAccessibilityAction={ask}
        style={shared.ruled}
      >
        <View style={shared.pair}>
          <Text style={shared.shrink}>{dateText(session.startedAt)}</Text>
          <Text variant="strong" style={styles.prizes}>
            {prizesText(session.prizes)}
          </Text>
        </View>
        <Text variant="muted">{durationText(session.durationSec)}</Text>
      </Touch>
    </Swipeable>
  );
});
