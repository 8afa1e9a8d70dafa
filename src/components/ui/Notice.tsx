import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { COLORS, CORNER_RADIUS_PT, SPACE } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { Text } from './Text';

const styles = StyleSheet.create({
  notice: {
    padding: SPACE.s + SPACE.xs,
    color: COLORS.caution,
    backgroundColor: COLORS.surface,
    borderWidth: 1,
    borderColor: COLORS.caution,
    borderRadius: CORNER_RADIUS_PT,
  },
});

export function Notice({ children }: { readonly children: string }): ReactElement {
  useAnnouncement(children);
  return (
    <Text role="alert" aria-live="polite" style={styles.notice}>
      {children}
    </Text>
  );
}
