import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/theme';
import { describeStar } from '@/models/describeStar';
import type { NamedStar } from '@/models/star';
import type { Box } from '@/models/viewport';

import { shared } from '../ui/sharedStyles';
import { Text } from '../ui/Text';

import { CanvasOverlay } from './CanvasOverlay';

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
    <CanvasOverlay box={box} style={styles.room}>
      <View testID="star-passed" accessible style={[shared.darkBacking, styles.panel]}>
        <Text variant="small" maxFontSizeMultiplier={MAX_TEXT_SCALE} style={styles.text}>
          Passed{' '}
          <Text variant="strong" style={{ color }}>
            {star.name}
          </Text>
          {others > 0 && `${separator}and ${others} more`}
        </Text>
        <Text variant="small" maxFontSizeMultiplier={MAX_TEXT_SCALE} style={styles.text}>
          {describeStar(star)}
        </Text>
      </View>
    </CanvasOverlay>
  );
}
