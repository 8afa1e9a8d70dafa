import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { COLORS, SPACE } from '@/constants/theme';

import { shared } from './sharedStyles';
import { Text } from './Text';
import { Touch } from './Touch';

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', minHeight: 56 },
  back: { alignItems: 'center', marginLeft: -SPACE.m },
  chevron: {
    width: 12,
    height: 12,
    borderLeftWidth: 2,
    borderBottomWidth: 2,
    borderColor: COLORS.text,
    transform: [{ translateX: 3 }, { rotate: '45deg' }],
  },
});

interface Props {
  readonly title: string;
  readonly onBack?: () => void;
  readonly children: ReactNode;
}

export function Screen({ title, onBack, children }: Props): ReactElement {
  return (
    <SafeAreaView style={shared.fill}>
      <View style={[shared.column, styles.header]}>
        {onBack && (
          <Touch aria-label="Back" onPress={onBack} style={styles.back}>
            <View style={styles.chevron} />
          </Touch>
        )}
        <Text variant="heading" role="heading" style={shared.shrink}>
          {title}
        </Text>
      </View>
      {children}
    </SafeAreaView>
  );
}
