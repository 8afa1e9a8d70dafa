import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useDateText } from '@/hooks/useDateText';
import { useLogbook } from '@/hooks/useLogbook';

import type { ScreenProps } from '../routes';
import { ConfirmButton } from '../ui/ConfirmButton';
import { Footer } from '../ui/Footer';
import { Page } from '../ui/Page';
import { Screen } from '../ui/Screen';
import { SessionStats } from '../ui/SessionStats';
import { StatRow } from '../ui/StatRow';
import { Text } from '../ui/Text';

import { deleteQuestion } from './deleteQuestion';

export function SessionDetailScreen({
  navigation,
  route,
}: ScreenProps<'SessionDetail'>): ReactElement {
  const logbook = useLogbook();
  const dateText = useDateText();
  const { session } = route.params;
  const deleteAndLeave = (): void => {
    void logbook.deleteSession(session.id);
    navigation.goBack();
  };
  return (
    <Screen title="Session Detail" onBack={() => navigation.goBack()}>
      <Page>
        <View>
          <StatRow name="Started" value={dateText(session.startedAt)} />
          <StatRow name="Ended" value={dateText(session.endedAt)} />
          <StatRow name="Status" value={session.status} />
          <SessionStats session={session} />
        </View>
        <Text variant="small">ID {session.id}</Text>
      </Page>
      <Footer>
        <ConfirmButton question={deleteQuestion(session, dateText)} onConfirm={deleteAndLeave} />
      </Footer>
    </Screen>
  );
}
