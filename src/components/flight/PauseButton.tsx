import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { COLORS } from '@/constants/theme';
import type { Box } from '@/models/viewport';

import { bar, Drawing } from '../ui/Drawing';
import { shared } from '../ui/sharedStyles';
import { GestureTouch } from '../ui/Touch';

import { CanvasOverlay } from './CanvasOverlay';

const ICON = [bar(-4, 0, 4, 16, COLORS.text), bar(4, 0, 4, 16, COLORS.text)];

const styles = StyleSheet.create({
  frame: { pointerEvents: 'box-none' },
  button: { alignItems: 'center' },
});

interface Props {
  readonly box: Box;
  readonly onPress: () => void;
}

export const PauseButton = memo(function PauseButton({ box, onPress }: Props): ReactElement {
  return (
    <CanvasOverlay box={box} style={styles.frame}>
      <GestureTouch
        isUnguarded
        testID="pause"
        aria-label="Pause"
        onPress={onPress}
        style={[shared.darkBacking, styles.button, { width: box.width, height: box.height }]}
      >
        <Drawing shapes={ICON} width={16} height={16} />
      </GestureTouch>
    </CanvasOverlay>
  );
});
