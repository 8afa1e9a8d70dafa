import { memo, type ReactElement, useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { WARP_BADGE } from '@/constants/cues';
import { GAP_PT } from '@/constants/instruments';
import { MESSAGES } from '@/constants/texts';
import { COLORS, FONTS, SPACE } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsFlightUnsaved } from '@/hooks/useIsFlightUnsaved';
import { useKnownHistory } from '@/hooks/useKnownHistory';
import { isNewBest } from '@/models/achievements';
import type { Size } from '@/models/viewport';
import type { Layout } from '@/modules/instruments/layout';

import { shared } from '../ui/sharedStyles';
import { Stat } from '../ui/Stat';
import { Text } from '../ui/Text';

import { CanvasOverlay } from './CanvasOverlay';
import { Pulse } from './Pulse';

/** Room for "100%" and "99s", so that the panel holds still. */
const MIN_WIDTH_PT = { speed: 50, time: 38 };

const styles = StyleSheet.create({
  room: { alignItems: 'flex-start', height: 'auto' },
  hud: { maxWidth: '100%', paddingHorizontal: SPACE.s, paddingVertical: SPACE.xs },
  figures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.m },
  unsaved: { color: COLORS.caution },
  // Its two lines are as tall as the count beside them.
  newBest: { color: COLORS.gold, fontSize: 11, lineHeight: 12 },
  warp: {
    color: COLORS.background,
    backgroundColor: COLORS.warp,
    fontFamily: FONTS.semibold,
    textAlign: 'center',
  },
});

interface Props {
  readonly layout: Layout;
  readonly speedPercent: number;
  readonly isWarp: boolean;
  readonly prizes: number;
  readonly seconds: number;
  readonly motionScale: number;
  readonly onResize: (size: Size) => void;
}

/** Its props are already rounded, so it renders only when a figure on the screen changes. */
export const Hud = memo(function Hud(props: Props): ReactElement {
  const { layout, speedPercent, isWarp, prizes, seconds, motionScale, onResize } = props;
  const { hud, pause } = layout;
  const { fontScale } = useWindowDimensions();
  const warpBadge = isWarp && (
    <Text variant="caption" testID="hud-warp" style={styles.warp}>
      {WARP_BADGE}
    </Text>
  );
  const history = useKnownHistory();
  const isBest = useMemo(() => isNewBest(prizes, history ?? []), [prizes, history]);
  useAnnouncement(isBest && 'New best');
  const bestNote = isBest && (
    <Text variant="caption" role="alert" style={styles.newBest}>
      {'New\nbest'}
    </Text>
  );
  const isUnsaved = useIsFlightUnsaved();
  useAnnouncement(isUnsaved && MESSAGES.flightUnsaved);
  return (
    <CanvasOverlay box={{ ...hud, width: pause.x - 2 * GAP_PT - hud.x }} style={styles.room}>
      <View
        style={[shared.darkBacking, styles.hud]}
        onLayout={({
          nativeEvent: {
            layout: { width, height },
          },
        }) => onResize({ width, height })}
      >
        <View style={styles.figures}>
          <View style={{ minWidth: MIN_WIDTH_PT.speed * fontScale }}>
            <Stat caption="Speed" badge={warpBadge} value={`${speedPercent}%`} testID="hud-speed" />
          </View>
          <Pulse count={prizes} motionScale={motionScale}>
            <Stat caption="Prizes" note={bestNote} value={prizes} testID="hud-prizes" />
          </Pulse>
          <View style={{ minWidth: MIN_WIDTH_PT.time * fontScale }}>
            <Stat caption="Time" value={`${seconds}s`} testID="hud-time" />
          </View>
        </View>
        {isUnsaved && (
          <Text variant="small" role="alert" style={styles.unsaved}>
            {MESSAGES.flightUnsaved}
          </Text>
        )}
      </View>
    </CanvasOverlay>
  );
});
