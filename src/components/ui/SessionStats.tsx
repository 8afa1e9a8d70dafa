import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/theme';
import { isBestRate, prizesPerMinute, starsFirstPassed } from '@/models/achievements';
import { durationText } from '@/models/format';
import type { Session } from '@/models/session';

import { shared } from './sharedStyles';
import { StarNames } from './StarNames';
import { StatRow } from './StatRow';

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: SPACE.l },
  shortRow: { paddingVertical: SPACE.xs },
});

interface Props {
  readonly session: Session;
  /** The player's other flights. If they are given, a best rate and new stars stand out. */
  readonly earlier?: readonly Session[] | null;
  /** Puts the stars beside the figures, in shorter rows. */
  readonly isWide?: boolean;
}

export function SessionStats({ session, earlier, isWide }: Props): ReactElement {
  const names = session.namedStarsPassed;
  const newStars = earlier ? starsFirstPassed(session, earlier) : [];
  const rate = prizesPerMinute(session);
  const row = (name: string, value: string | number, isBest = false): ReactElement => (
    <StatRow name={name} value={value} isBest={isBest} style={isWide && styles.shortRow} />
  );
  return (
    <View style={isWide && styles.columns}>
      <View style={isWide && shared.fill}>
        {row('Duration', durationText(session.durationSec))}
        {row('Prizes', session.prizes)}
        {rate !== null && row('Prizes a minute', rate.toFixed(1), isBestRate(rate, earlier ?? []))}
        {row('Distance flown', `${session.distancePc.toFixed(1)} pc`)}
        {row('Top speed', `${session.topSpeedPc.toFixed(1)} pc/s`)}
        {row('Warp time', `${session.warpSec.toFixed(1)} s`)}
      </View>
      <View style={isWide && shared.fill}>
        {row('Named stars passed', names.length)}
        {newStars.length > 0 && row('For the first time', newStars.length)}
        {names.length > 0 && <StarNames names={names} highlighted={newStars} />}
      </View>
    </View>
  );
}
