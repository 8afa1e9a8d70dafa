import { type ReactElement, useCallback, useState } from 'react';
import { FlatList } from 'react-native';

import { MESSAGES, QUESTIONS } from '@/constants/texts';
import { useDateText } from '@/hooks/useDateText';
import { useLogbook, useStored } from '@/hooks/useLogbook';
import type { Session } from '@/models/session';

import type { ScreenProps } from '../routes';
import { ConfirmButton } from '../ui/ConfirmButton';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { Footer } from '../ui/Footer';
import { PinnedStorageNotice } from '../ui/PinnedStorageNotice';
import { Screen } from '../ui/Screen';
import { shared } from '../ui/sharedStyles';
import { Text } from '../ui/Text';

import { deleteQuestion } from './deleteQuestion';
import { type Deletion, HistoryRow } from './HistoryRow';

/** Rows are mounted for the screen in view and one on either side. */
const SCREENS_MOUNTED = 3;

export function HistoryScreen({ navigation }: ScreenProps<'History'>): ReactElement {
  const logbook = useLogbook();
  const sessions = useStored('sessions');
  const dateText = useDateText();
  const isUnread = useStored('notice') === 'historyUnread';
  const [asked, setAsked] = useState<Deletion | null>(null);
  const open = useCallback(
    (session: Session) => navigation.navigate('SessionDetail', { session }),
    [navigation],
  );
  return (
    <Screen title="History" onBack={() => navigation.goBack()}>
      <FlatList
        data={sessions}
        renderItem={({ item }) => <HistoryRow session={item} onOpen={open} onAsk={setAsked} />}
        windowSize={SCREENS_MOUNTED}
        contentContainerStyle={shared.column}
        ListEmptyComponent={
          <Text variant="muted" style={shared.ruled}>
            {isUnread ? MESSAGES.historyUnknown : MESSAGES.historyEmpty}
          </Text>
        }
      />
      <PinnedStorageNotice />
      {sessions.length > 0 && (
        <Footer>
          <ConfirmButton
            question={QUESTIONS.clearHistory}
            onConfirm={() => void logbook.clearSessions()}
          />
        </Footer>
      )}
      {asked && (
        <ConfirmDialog
          question={deleteQuestion(asked.session, dateText)}
          onConfirm={() => {
            setAsked(null);
            void logbook.deleteSession(asked.session.id);
          }}
          onCancel={() => {
            setAsked(null);
            asked.closeRow();
          }}
        />
      )}
    </Screen>
  );
}
