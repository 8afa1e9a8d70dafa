import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACE } from '@/constants/theme';
import { useStored } from '@/hooks/useLogbook';

import { shared } from './sharedStyles';
import { StorageNotice } from './StorageNotice';

const styles = StyleSheet.create({
  // In large text it scrolls, and leaves the screen its room.
  place: { flexGrow: 0, flexShrink: 0, maxHeight: '35%' },
  content: { paddingVertical: SPACE.s },
});

/** Goes below a page or list: in view however far that has scrolled, and moving nothing above it. */
export function PinnedStorageNotice(): ReactElement | null {
  const notice = useStored('notice');
  return (
    notice && (
      <ScrollView
        tabIndex={0}
        alwaysBounceVertical={false}
        style={styles.place}
        contentContainerStyle={[shared.column, styles.content]}
      >
        <StorageNotice />
      </ScrollView>
    )
  );
}
