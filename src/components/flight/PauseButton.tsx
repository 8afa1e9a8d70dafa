import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { COLORS } from '@/constants/theme';
import type { Box } from '@/models/viewport';

import { bar, Drawing } from '../ui/Drawing';
import { shared } from '../ui/sharedStyles';
import { Touchable } from '../ui/Touchable';

import { CanvasOverlay } from './CanvasOverlay';

const ICON = [bar(-4, 0, 4, 16, COLORS.text), bar(4, 0, 4, 16, COLORS.text)];

const styles = StyleSheet.create({ button: { alignItems: 'center' } });

interface Props {
  readonly box: Box;
  readonly onPress: () => void;
}

export const PauseButton = memo(function PauseButton({ box, onPress }: Props): ReactElement {
  return (
    <CanvasOverlay box={box} style={shared.passesTouches}>
      <Touchable
        testID="pause"
        aria-label="Pause"
        onPress={onPress}
        style={[shared.darkBacking, styles.button, { width: box.width, height: box.height }]}
      >
        <Drawing shapes={ICON} width={16} height={16} />
      </Touchable>
    </CanvasOverlay>
  );
});
