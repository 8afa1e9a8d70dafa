import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import type { ThumbGestures } from '@/hooks/useThumbs';

import { shared } from '../ui/sharedStyles';

const styles = StyleSheet.create({ halves: { flexDirection: 'row' } });

export const ThumbZones = memo(function ThumbZones({
  steerZone,
  throttleZone,
}: ThumbGestures): ReactElement {
  return (
    <View style={[StyleSheet.absoluteFill, styles.halves]}>
      <GestureDetector gesture={steerZone}>
        <View testID="steer-zone" collapsable={false} style={shared.fill} />
      </GestureDetector>
      <GestureDetector gesture={throttleZone}>
        <View testID="throttle-zone" collapsable={false} style={shared.fill} />
      </GestureDetector>
    </View>
  );
});
