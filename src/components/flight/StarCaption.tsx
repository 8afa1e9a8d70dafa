import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/theme';
import type { NamedStar } from '@/models/star';
import { starFact } from '@/models/starFact';
import type { Box } from '@/models/viewport';

import { shared } from '../ui/sharedStyles';
import { Text } from '../ui/Text';

import { Pinned } from './Pinned';

/** Any larger, and it would grow over the cue. */
const MAX_TEXT_SCALE = 1.2;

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
  return (
    <Pinned box={box} style={styles.room}>
      <View testID="star-passed" accessible style={[shared.backed, styles.panel]}>
        <Text
          variant="strong"
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
          style={[styles.text, { color }]}
        >
          {star.name}
          {others > 0 && <Text variant="small"> +{others}</Text>}
        </Text>
        <Text variant="small" maxFontSizeMultiplier={MAX_TEXT_SCALE} style={styles.text}>
          {starFact(star)}
        </Text>
      </View>
    </Pinned>
  );
}
