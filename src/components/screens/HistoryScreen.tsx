import { type ReactElement, useCallback } from 'react';
import { FlatList } from 'react-native';

import { MESSAGES, QUESTIONS } from '@/constants/texts';
import { useLogbook, useStored } from '@/hooks/useLogbook';
import type { Session } from '@/models/session';

import type { ScreenProps } from '../routes';
import { ConfirmButton } from '../ui/ConfirmButton';
import { Footer } from '../ui/Footer';
import { Screen } from '../ui/Screen';
import { shared } from '../ui/sharedStyles';
import { StorageNotice } from '../ui/StorageNotice';
import { Text } from '../ui/Text';

import { HistoryRow } from './HistoryRow';

/** Rows are mounted for the screen in view and one on either side. */
const SCREENS_MOUNTED = 3;

export function HistoryScreen({ navigation }: ScreenProps<'History'>): ReactElement {
  const logbook = useLogbook();
  const sessions = useStored('sessions');
  const open = useCallback(
    (session: Session) => navigation.navigate('SessionDetail', { session }),
    [navigation],
  );
  return (
    <Screen title="History" onBack={() => navigation.goBack()}>
      <FlatList
        data={sessions}
        renderItem={({ item }) => <HistoryRow session={item} onOpen={open} />}
        windowSize={SCREENS_MOUNTED}
        contentContainerStyle={shared.column}
        ListHeaderComponent={StorageNotice}
        ListEmptyComponent={
          <Text variant="muted" style={shared.ruled}>
            {MESSAGES.historyEmpty}
          </Text>
        }
      />
      {sessions.length > 0 && (
        <Footer>
          <ConfirmButton
            question={QUESTIONS.clearHistory}
            onConfirm={() => void logbook.clearSessions()}
          />
        </Footer>
      )}
    </Screen>
  );
}
