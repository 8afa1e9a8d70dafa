import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { WARP_BADGE } from '@/constants/cues';
import { COLORS, FONTS, SPACE } from '@/constants/theme';
import { useSteadyScreen } from '@/hooks/useSteadyScreen';
import { isWarp } from '@/models/camera';
import { speedPercent } from '@/models/figures';
import type { Readout } from '@/modules/game/readout';

import { bar, Drawing } from '../ui/Drawing';
import { Figure } from '../ui/Figure';
import { shared } from '../ui/sharedStyles';
import { Text } from '../ui/Text';
import { FlightTouch } from '../ui/Touch';

/** Room for "100%", so that the other figures hold still. */
const SPEED_WIDTH_PT = 50;
const PAUSE_ICON = [bar(-4, 0, 4, 16, COLORS.text), bar(4, 0, 4, 16, COLORS.text)];

const styles = StyleSheet.create({
  hud: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    alignItems: 'flex-start',
    gap: SPACE.s,
    pointerEvents: 'box-none',
  },
  figures: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACE.m,
    paddingHorizontal: SPACE.s,
    paddingVertical: SPACE.xs,
    pointerEvents: 'none',
  },
  badge: {
    color: COLORS.background,
    backgroundColor: COLORS.warp,
    fontFamily: FONTS.semibold,
    textAlign: 'center',
  },
  pause: { alignItems: 'center', width: 50, height: 50 },
});

interface Props {
  readonly readout: Readout;
  readonly onPause: () => void;
  readonly onBottomChange: (bottom: number) => void;
}

export function Hud({ readout: { speed, stats }, onPause, onBottomChange }: Props): ReactElement {
  const { insets } = useSteadyScreen();
  const { fontScale } = useWindowDimensions();
  const clearance = {
    paddingTop: insets.top + SPACE.s,
    paddingLeft: insets.left + SPACE.s,
    paddingRight: insets.right + SPACE.s,
  };
  const badge = isWarp(speed) && (
    <Text variant="caption" testID="hud-warp" style={styles.badge}>
      {WARP_BADGE}
    </Text>
  );
  return (
    <View
      style={[styles.hud, clearance]}
      onLayout={({ nativeEvent }) => onBottomChange(nativeEvent.layout.height)}
    >
      <View style={[shared.backed, styles.figures]}>
        <View style={{ minWidth: SPEED_WIDTH_PT * fontScale }}>
          <Figure
            caption="Speed"
            badge={badge}
            value={`${speedPercent(speed)}%`}
            testID="hud-speed"
          />
        </View>
        <Figure caption="Prizes" value={stats.prizes} testID="hud-prizes" />
        <Figure caption="Time" value={`${Math.floor(stats.elapsedSec)}s`} testID="hud-time" />
      </View>
      <FlightTouch
        testID="pause"
        aria-label="Pause"
        onPress={onPause}
        style={[shared.backed, styles.pause]}
      >
        <Drawing shapes={PAUSE_ICON} width={16} height={16} />
      </FlightTouch>
    </View>
  );
}
