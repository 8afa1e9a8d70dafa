import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/theme';
import { durationText } from '@/models/format';
import type { Session } from '@/models/session';

import { Fact } from './Fact';
import { Text } from './Text';

const styles = StyleSheet.create({ names: { paddingTop: SPACE.s + SPACE.xs } });

export function SessionFacts({ session }: { readonly session: Session }): ReactElement {
  const names = session.namedStarsPassed;
  return (
    <View>
      <Fact name="Duration" value={durationText(session.durationSec)} />
      <Fact name="Prizes" value={session.prizes} />
      <Fact name="Distance flown" value={`${session.distancePc.toFixed(1)} pc`} />
      <Fact name="Top speed" value={`${session.topSpeedPc.toFixed(1)} pc/s`} />
      <Fact name="Warp time" value={`${session.warpSec.toFixed(1)} s`} />
      <Fact name="Named stars passed" value={names.length} />
      {names.length > 0 && <Text style={styles.names}>{names.join(', ')}</Text>}
    </View>
  );
}
