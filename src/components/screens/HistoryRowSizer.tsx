import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { lifetimeStats, type Session } from '@/models/session';

import { shared } from '../ui/sharedStyles';

import { HistoryRowText } from './HistoryRowText';

/** A local time with two digits in its day, and in its hour on either clock. */
const WIDEST_DATE = '2000-12-28T22:00';

/** Rounds up to the last second of its minute or hour, whose text is as long as any shorter time's. */
function widestUpTo(durationSec: number): number {
  const unitSec = durationSec < 3600 ? 60 : 3600;
  return durationSec - (durationSec % unitSec) + unitSec - 1;
}

const styles = StyleSheet.create({
  invisible: { position: 'absolute', opacity: 0, pointerEvents: 'none' },
});

interface Props {
  readonly sessions: readonly Session[];
  readonly onHeight: (height: number) => void;
}

/**
 * Measures an invisible row that holds the longest texts, and so wraps the most. Giving every row
 * that height tells the list its full length at any width and text size.
 */
export const HistoryRowSizer = memo(function HistoryRowSizer({
  sessions,
  onHeight,
}: Props): ReactElement {
  const durationSec = widestUpTo(Math.max(0, ...sessions.map((session) => session.durationSec)));
  const prizes = lifetimeStats(sessions).bestPrizes;
  return (
    <View aria-hidden>
      <View
        // A browser reports a height of 0 while another screen is in front.
        onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && onHeight(layout.height)}
        style={[shared.column, styles.invisible]}
      >
        <View style={shared.dividedRow}>
          <HistoryRowText startedAt={WIDEST_DATE} prizes={prizes} durationSec={durationSec} />
        </View>
      </View>
    </View>
  );
});
