import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACE } from '@/constants/theme';
import { useStored } from '@/hooks/useLogbook';

import { shared } from './sharedStyles';
import { StorageNotice } from './StorageNotice';

const styles = StyleSheet.create({
  // With large text the notice scrolls, so that it never fills the screen.
  container: { flexGrow: 0, flexShrink: 0, maxHeight: '35%' },
  content: { paddingVertical: SPACE.s },
});

/** Goes below a page or list, so that it stays in view and moves nothing when it appears. */
export function PinnedStorageNotice(): ReactElement | null {
  const notice = useStored('notice');
  return (
    notice && (
      <ScrollView
        tabIndex={0}
        alwaysBounceVertical={false}
        style={styles.container}
        contentContainerStyle={[shared.column, styles.content]}
      >
        <StorageNotice />
      </ScrollView>
    )
  );
}
