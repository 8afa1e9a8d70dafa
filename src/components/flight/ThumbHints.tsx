import { memo, type ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { COLORS, SPACE } from '@/constants/theme';
import type { Box } from '@/models/viewport';
import type { Layout } from '@/modules/instruments/layout';

import { chevron, Drawing, ring } from '../ui/Drawing';
import { shared } from '../ui/sharedStyles';
import { Text } from '../ui/Text';

import { Pinned } from './Pinned';

const THUMB = ring(0, 0, 10, COLORS.muted, 1.5);
const UP = chevron(0, -17, COLORS.muted);
const STEER = [
  THUMB,
  UP,
  chevron(17, 0, COLORS.muted, 90),
  chevron(0, 17, COLORS.muted, 180),
  chevron(-17, 0, COLORS.muted, 270),
];
const THROTTLE = [THUMB, UP, chevron(0, 17, COLORS.muted, 180)];

const styles = StyleSheet.create({
  // Large text grows upward, away from the instruments.
  hint: { justifyContent: 'flex-end' },
  panel: { alignItems: 'center', paddingVertical: SPACE.xs, paddingHorizontal: SPACE.s },
  text: { textAlign: 'center' },
});

function hint(box: Box | null, shapes: readonly ViewStyle[], text: string): ReactElement | null {
  return (
    box && (
      <Pinned box={box} style={styles.hint}>
        <View style={[shared.backed, styles.panel]}>
          <Drawing shapes={shapes} width={48} height={48} />
          <Text variant="small" style={styles.text}>
            {text}
          </Text>
        </View>
      </Pinned>
    )
  );
}

export const ThumbHints = memo(function ThumbHints({
  steerHint,
  throttleHint,
}: Pick<Layout, 'steerHint' | 'throttleHint'>): ReactElement {
  return (
    <>
      {hint(steerHint, STEER, 'Steer to\nthe dot')}
      {hint(throttleHint, THROTTLE, 'Drag up\nto fly')}
    </>
  );
});
