import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { OVERLAY_TEXT } from '@/constants/instruments';
import { SPACE } from '@/constants/theme';
import type { Layout } from '@/modules/instruments/layout';

import { shared } from '../ui/sharedStyles';
import { Text } from '../ui/Text';

import { CanvasOverlay } from './CanvasOverlay';

const styles = StyleSheet.create({
  line: {
    maxWidth: '100%',
    paddingHorizontal: SPACE.s,
    paddingVertical: 2,
    lineHeight: OVERLAY_TEXT.linePt,
  },
});

interface Props {
  readonly layout: Layout;
  readonly name: string;
  readonly distancePc: number;
}

export const DestinationLine = memo(function DestinationLine({
  layout: { destination: box, viewport },
  name,
  distancePc,
}: Props): ReactElement | null {
  if (!box) return null;
  const alignItems = box.x > viewport.centre.x ? 'flex-end' : 'flex-start';
  return (
    <CanvasOverlay box={box} style={{ alignItems }}>
      <Text
        testID="destination"
        variant="small"
        maxFontSizeMultiplier={OVERLAY_TEXT.maxScale}
        style={[shared.darkBacking, styles.line]}
      >
        {`To ${name}, ${distancePc} pc`}
      </Text>
    </CanvasOverlay>
  );
});
