import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, SPACE } from '@/constants/theme';

import { shared } from './sharedStyles';
import { Text } from './Text';
import { Touchable } from './Touchable';

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.m },
  track: { width: 48, padding: 3, borderRadius: 14, borderWidth: 1, borderColor: COLORS.muted },
  trackOn: { alignItems: 'flex-end', backgroundColor: COLORS.text, borderColor: COLORS.text },
  knob: { width: 20, height: 20, borderRadius: 10, backgroundColor: COLORS.muted },
  knobOn: { backgroundColor: COLORS.background },
});

interface Props {
  readonly name: string;
  readonly isOn: boolean;
  readonly onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, since the platform's own is under 44 pt tall. */
export function Toggle({ name, isOn, onChange }: Props): ReactElement {
  return (
    <Touchable
      keepsView
      role="switch"
      aria-label={name}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={[shared.dividedRow, styles.row]}
    >
      <Text style={shared.fill}>{name}</Text>
      <View style={[styles.track, isOn && styles.trackOn]}>
        <View style={[styles.knob, isOn && styles.knobOn]} />
      </View>
    </Touchable>
  );
}
