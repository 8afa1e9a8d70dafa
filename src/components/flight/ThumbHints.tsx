import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, SPACE } from '@/constants/theme';
import { hasMouse } from '@/hooks/useDesktopControls';
import type { Box } from '@/models/viewport';
import type { Layout } from '@/modules/instruments/layout';

import { chevron, Drawing, ring } from '../ui/Drawing';
import { shared } from '../ui/sharedStyles';
import { Text } from '../ui/Text';

import { CanvasOverlay } from './CanvasOverlay';

const THUMB = ring(0, 0, 10, COLORS.muted, 1.5);
const UP = chevron(0, -17, COLORS.muted);
const DOWN = chevron(0, 17, COLORS.muted, 180);
const SIDEWAYS = [chevron(17, 0, COLORS.muted, 90), chevron(-17, 0, COLORS.muted, 270)];
const STEER = {
  shapes: [THUMB, UP, DOWN, ...SIDEWAYS],
  touchText: 'Steer to\nthe dot',
  mouseText: 'Steer to\nthe dot',
  mouseControls: 'Arrow keys,\nor drag the\nleft half',
};
const THROTTLE = {
  shapes: [THUMB, UP],
  touchText: 'Drag up\na little',
  mouseText: 'Speed up\na little',
  mouseControls: 'W/S, wheel,\nor drag the\nright half',
};

const styles = StyleSheet.create({
  // Large text grows upward, away from the instruments.
  hint: { justifyContent: 'flex-end' },
  panel: { alignItems: 'center', paddingVertical: SPACE.xs },
  centred: { textAlign: 'center' },
  bright: { color: COLORS.text },
});

function renderHint(box: Box, hint: typeof STEER): ReactElement {
  const isMouse = hasMouse();
  return (
    <CanvasOverlay box={box} style={styles.hint}>
      <View style={[shared.darkBacking, styles.panel]}>
        {!isMouse && <Drawing shapes={hint.shapes} width={48} height={48} />}
        <Text variant="small" style={[styles.centred, styles.bright]}>
          {isMouse ? hint.mouseText : hint.touchText}
        </Text>
        {isMouse && (
          <Text variant="small" style={styles.centred}>
            {hint.mouseControls}
          </Text>
        )}
      </View>
    </CanvasOverlay>
  );
}

export const ThumbHints = memo(function ThumbHints({
  steerHint,
  throttleHint,
}: Pick<Layout, 'steerHint' | 'throttleHint'>): ReactElement {
  return (
    <>
      {steerHint && renderHint(steerHint, STEER)}
      {throttleHint && renderHint(throttleHint, THROTTLE)}
    </>
  );
});
