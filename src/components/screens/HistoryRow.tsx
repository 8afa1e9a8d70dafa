import { memo, type ReactElement, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { QUESTIONS } from '@/constants/texts';
import { COLORS, SPACE } from '@/constants/theme';
import { useSwipeLeft } from '@/hooks/useSwipeLeft';
import type { Session } from '@/models/session';

import { shared } from '../ui/sharedStyles';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

import { HistoryRowText } from './HistoryRowText';

const { deleteFlight } = QUESTIONS;
const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: deleteFlight.action }];

const styles = StyleSheet.create({
  // The row slides out to the screen's edge, past the list's margin.
  frame: { marginHorizontal: -SPACE.m, overflow: 'hidden' },
  row: { paddingHorizontal: SPACE.m, backgroundColor: COLORS.background },
  underlay: {
    justifyContent: 'center',
    alignItems: 'flex-end',
    // Inside the row's edges, so that no rounding shows a red line around it.
    margin: 1,
    paddingHorizontal: SPACE.l,
    backgroundColor: COLORS.danger,
  },
  underlayText: { color: COLORS.background },
});

interface Props {
  readonly session: Session;
  readonly height: number;
  readonly onOpen: (session: Session) => void;
  readonly onAskToDelete: (session: Session) => void;
}

export const HistoryRow = memo(function HistoryRow({
  session,
  height,
  onOpen,
  onAskToDelete,
}: Props): ReactElement {
  const askToDelete = useCallback(() => onAskToDelete(session), [onAskToDelete, session]);
  const { gesture, translateX } = useSwipeLeft(askToDelete);
  return (
    <GestureDetector gesture={gesture}>
      <View style={styles.frame}>
        <View aria-hidden style={[StyleSheet.absoluteFill, styles.underlay]}>
          <Text variant="strong" style={styles.underlayText}>
            {deleteFlight.action}
          </Text>
        </View>
        <Animated.View style={[styles.row, { transform: [{ translateX }] }]}>
          <Touchable
            testID="history-row"
            onPress={() => onOpen(session)}
            accessibilityActions={ACCESSIBILITY_ACTIONS}
            onAccessibilityAction={askToDelete}
            style={[shared.dividedRow, { minHeight: height }]}
          >
            <HistoryRowText {...session} />
          </Touchable>
        </Animated.View>
      </View>
    </GestureDetector>
  );
});
