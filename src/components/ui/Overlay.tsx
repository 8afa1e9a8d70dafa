import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { COLORS, CORNER_RADIUS_PT, SPACE } from '@/constants/theme';

import { Page } from './Page';
import { Text } from './Text';

const styles = StyleSheet.create({
  scrim: { backgroundColor: COLORS.scrim },
  page: { justifyContent: 'center', maxWidth: 380 },
  panel: {
    gap: SPACE.m,
    padding: SPACE.m,
    backgroundColor: COLORS.background,
    borderWidth: 1,
    borderColor: COLORS.hairline,
    borderRadius: CORNER_RADIUS_PT,
  },
});

interface Props {
  readonly title: string;
  readonly children: ReactNode;
}

/** A titled panel over a dimmed screen. */
export function Overlay({ title, children }: Props): ReactElement {
  return (
    <SafeAreaView accessibilityViewIsModal style={[StyleSheet.absoluteFill, styles.scrim]}>
      <Page style={styles.page}>
        <View style={styles.panel}>
          <Text variant="heading" role="heading">
            {title}
          </Text>
          {children}
        </View>
      </Page>
    </SafeAreaView>
  );
}
