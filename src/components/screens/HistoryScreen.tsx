import { type ReactElement, useCallback, useState } from 'react';
// On Android, React Native's own list would let a row's swipe interrupt a scroll.
import { FlatList } from 'react-native-gesture-handler';

import { MESSAGES, QUESTIONS } from '@/constants/texts';
import { useDateText } from '@/hooks/useDateText';
import { useKnownHistory } from '@/hooks/useKnownHistory';
import { useLogbook, useStored } from '@/hooks/useLogbook';
import { ScrollTimeContext, useScrollTime } from '@/hooks/useScrollTime';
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
import { HistoryRow } from './HistoryRow';
import { HistoryRowSizer } from './HistoryRowSizer';

/** Rows are mounted for the screen in view and one on either side. */
const SCREENS_MOUNTED = 3;
/** A row's height at the default text size, used until it has been measured. */
const DEFAULT_ROW_PT = 63;

export function HistoryScreen({ navigation }: ScreenProps<'History'>): ReactElement {
  const logbook = useLogbook();
  const sessions = useStored('sessions');
  const dateText = useDateText();
  const isHistoryUnknown = useKnownHistory() === null;
  const [toDelete, setToDelete] = useState<Session | null>(null);
  const { noteScroll, scrolledAtMs } = useScrollTime();
  const [rowHeight, setRowHeight] = useState(DEFAULT_ROW_PT);
  const open = useCallback(
    (session: Session) => navigation.navigate('SessionDetail', { session }),
    [navigation],
  );
  return (
    <Screen title="History" onBack={() => navigation.goBack()}>
      <HistoryRowSizer sessions={sessions} onHeight={setRowHeight} />
      <ScrollTimeContext value={scrolledAtMs}>
        <FlatList
          testID="history-list"
          data={sessions}
          renderItem={({ item }) => (
            <HistoryRow
              session={item}
              height={rowHeight}
              onOpen={open}
              onAskToDelete={setToDelete}
            />
          )}
          getItemLayout={(_, index) => ({ index, length: rowHeight, offset: index * rowHeight })}
          scrollEventThrottle={16}
          onScroll={({ nativeEvent }) => noteScroll(nativeEvent.contentOffset.y)}
          windowSize={SCREENS_MOUNTED}
          contentContainerStyle={shared.column}
          ListEmptyComponent={
            <Text variant="muted" style={shared.dividedRow}>
              {isHistoryUnknown ? MESSAGES.historyUnknown : MESSAGES.historyEmpty}
            </Text>
          }
        />
      </ScrollTimeContext>
      <PinnedStorageNotice />
      {sessions.length > 0 && (
        <Footer>
          <ConfirmButton
            question={QUESTIONS.clearHistory}
            onConfirm={() => void logbook.clearSessions()}
          />
        </Footer>
      )}
      {toDelete && (
        <ConfirmDialog
          question={deleteQuestion(toDelete, dateText)}
          onConfirm={() => {
            setToDelete(null);
            void logbook.deleteSession(toDelete.id);
          }}
          onCancel={() => setToDelete(null)}
        />
      )}
    </Screen>
  );
}
