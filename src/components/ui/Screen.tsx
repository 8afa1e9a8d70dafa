import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { COLORS, MAX_PINNED_TEXT_SCALE, SPACE } from '@/constants/theme';

import { chevron, Drawing } from './Drawing';
import { shared } from './sharedStyles';
import { Text } from './Text';
import { Touchable } from './Touchable';

const BACK_ICON = [chevron(2, 0, COLORS.text, -90)];

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', minHeight: 56 },
  back: { alignItems: 'center', marginLeft: -SPACE.m },
});

interface Props {
  readonly title: string;
  readonly onBack?: () => void;
  readonly headerStyle?: StyleProp<ViewStyle>;
  readonly children: ReactNode;
}

export function Screen({ title, onBack, headerStyle, children }: Props): ReactElement {
  return (
    <SafeAreaView style={shared.fill}>
      <View style={[shared.column, styles.header, headerStyle]}>
        {onBack && (
          <Touchable aria-label="Back" onPress={onBack} style={styles.back}>
            <Drawing shapes={BACK_ICON} width={16} height={16} />
          </Touchable>
        )}
        <Text
          variant="heading"
          role="heading"
          maxFontSizeMultiplier={MAX_PINNED_TEXT_SCALE}
          style={shared.shrink}
        >
          {title}
        </Text>
      </View>
      {children}
    </SafeAreaView>
  );
}
