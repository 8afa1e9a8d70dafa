import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/theme';
import { durationText } from '@/models/format';
import type { Session } from '@/models/session';

import { StatRow } from './StatRow';
import { Text } from './Text';

const styles = StyleSheet.create({ names: { paddingTop: SPACE.s + SPACE.xs } });

interface Props {
  readonly session: Session;
  /** The stars that no earlier flight passed. If given, they are counted and highlighted. */
  readonly newStars?: readonly string[] | null;
}

export function SessionStats({ session, newStars }: Props): ReactElement {
  const names = session.namedStarsPassed;
  const listVariant = newStars?.length ? 'muted' : 'body';
  return (
    <View>
      <StatRow name="Duration" value={durationText(session.durationSec)} />
      <StatRow name="Prizes" value={session.prizes} />
      <StatRow name="Distance flown" value={`${session.distancePc.toFixed(1)} pc`} />
      <StatRow name="Top speed" value={`${session.topSpeedPc.toFixed(1)} pc/s`} />
      <StatRow name="Warp time" value={`${session.warpSec.toFixed(1)} s`} />
      <StatRow name="Named stars passed" value={names.length} />
      {newStars && names.length > 0 && (
        <StatRow name="For the first time" value={newStars.length} />
      )}
      {names.length > 0 && (
        <Text variant={listVariant} style={styles.names}>
          {names.map((name, at) => (
            <Fragment key={at}>
              {at > 0 && ', '}
              {newStars?.includes(name) ? <Text variant="strong">{name}</Text> : name}
            </Fragment>
          ))}
        </Text>
      )}
    </View>
  );
}
