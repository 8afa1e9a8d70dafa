import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { OVERLAY_TEXT } from '@/constants/instruments';
import { SPACE } from '@/constants/theme';
import { describeStar } from '@/models/describeStar';
import type { NamedStar } from '@/models/star';
import type { Box } from '@/models/viewport';

import { shared } from '../ui/sharedStyles';
import { Text } from '../ui/Text';

import { CanvasOverlay } from './CanvasOverlay';

const { maxScale, linePt, nameLinePt } = OVERLAY_TEXT;

const styles = StyleSheet.create({
  room: { alignItems: 'center' },
  panel: { maxWidth: '100%', paddingHorizontal: SPACE.s, paddingVertical: SPACE.xs },
  name: { textAlign: 'center', lineHeight: nameLinePt },
  description: { textAlign: 'center', lineHeight: linePt },
});

interface Props {
  readonly box: Box;
  readonly star: NamedStar;
}

/** Each readout brings a new copy of the star, so stars are compared by their ids. */
const isSame = (a: Props, b: Props): boolean => a.box === b.box && a.star.id === b.star.id;

export const StarCaption = memo(function StarCaption({ box, star }: Props): ReactElement {
  const color = `rgb(${star.r}, ${star.g}, ${star.b})`;
  return (
    <CanvasOverlay box={box} style={styles.room}>
      <View testID="star-passed" accessible style={[shared.darkBacking, styles.panel]}>
        <Text variant="strong" maxFontSizeMultiplier={maxScale} style={[styles.name, { color }]}>
          {star.name}
        </Text>
        <Text variant="small" maxFontSizeMultiplier={maxScale} style={styles.description}>
          {describeStar(star)}
        </Text>
      </View>
    </CanvasOverlay>
  );
}, isSame);
