import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS } from '@/constants/theme';
import { useDateText } from '@/hooks/useDateText';
import { durationText, prizesText } from '@/models/format';
import type { Session } from '@/models/session';

import { shared } from '../ui/sharedStyles';
import { Text } from '../ui/Text';

const styles = StyleSheet.create({ prizes: { color: COLORS.gold } });

type Props = Pick<Session, 'startedAt' | 'prizes' | 'durationSec'>;

export function HistoryRowText({ startedAt, prizes, durationSec }: Props): ReactElement {
  const dateText = useDateText();
  return (
    <>
      <View style={shared.labelAndValue}>
        <Text style={shared.shrink}>{dateText(startedAt)}</Text>
        <Text variant="strong" style={styles.prizes}>
          {prizesText(prizes)}
        </Text>
      </View>
      <Text variant="muted">{durationText(durationSec)}</Text>
    </>
  );
}
