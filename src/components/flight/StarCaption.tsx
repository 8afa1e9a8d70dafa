import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/theme';
import type { NamedStar } from '@/models/star';
import { starFact } from '@/models/starFact';
import type { Box } from '@/models/viewport';

import { shared } from '../ui/sharedStyles';
import { Text } from '../ui/Text';

import { Pinned } from './Pinned';

/** Larger text would cover the radar's cue. */
const MAX_TEXT_SCALE = 1.2;
/** A longer name wraps, and "and 7 more" then shares its second line. */
const MAX_ONE_LINE_NAME = 15;

const styles = StyleSheet.create({
  room: { alignItems: 'center' },
  panel: { paddingHorizontal: SPACE.s, paddingVertical: SPACE.xs },
  text: { textAlign: 'center' },
});

interface Props {
  readonly box: Box;
  readonly star: NamedStar;
  readonly others: number;
}

export function StarCaption({ box, star, others }: Props): ReactElement {
  const color = `rgb(${star.r}, ${star.g}, ${star.b})`;
  const separator = star.name.length > MAX_ONE_LINE_NAME ? ' ' : '\n';
  return (
    <Pinned box={box} style={styles.room}>
      <View testID="star-passed" accessible style={[shared.backed, styles.panel]}>
        <Text variant="small" maxFontSizeMultiplier={MAX_TEXT_SCALE} style={styles.text}>
          Passed{' '}
          <Text variant="strong" style={{ color }}>
            {star.name}
          </Text>
          {others > 0 && `${separator}and ${others} more`}
        </Text>
        <Text variant="small" maxFontSizeMultiplier={MAX_TEXT_SCALE} style={styles.text}>
          {starFact(star)}
        </Text>
      </View>
    </Pinned>
  );
}
