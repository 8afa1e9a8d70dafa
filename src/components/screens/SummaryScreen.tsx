import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MESSAGES } from '@/constants/texts';
import { COLORS } from '@/constants/theme';
import { useKnownHistory } from '@/hooks/useKnownHistory';
import { isNewBest, starsFirstPassed } from '@/models/achievements';
import { prizesText } from '@/models/format';
import { isTooShort } from '@/models/session';

import type { ScreenProps } from '../routes';
import { Button } from '../ui/Button';
import { Footer } from '../ui/Footer';
import { Notice } from '../ui/Notice';
import { Page } from '../ui/Page';
import { Screen } from '../ui/Screen';
import { SessionStats } from '../ui/SessionStats';
import { StorageNotice } from '../ui/StorageNotice';
import { Text } from '../ui/Text';

const styles = StyleSheet.create({ newBest: { color: COLORS.gold } });

export function SummaryScreen({ navigation, route }: ScreenProps<'Summary'>): ReactElement {
  const { session } = route.params;
  const history = useKnownHistory();
  // A flight that is too short to save adds nothing to Home's count, so it claims no new stars.
  const earlier = isTooShort(session) ? null : history?.filter(({ id }) => id !== session.id);
  return (
    <Screen title="Session Summary">
      <Page>
        {isTooShort(session) ? <Notice>{MESSAGES.tooShort}</Notice> : <StorageNotice />}
        {earlier && isNewBest(session.prizes, earlier) && (
          <Text variant="heading" style={styles.newBest}>
            New best: {prizesText(session.prizes)}
          </Text>
        )}
        <SessionStats session={session} newStars={earlier && starsFirstPassed(session, earlier)} />
      </Page>
      <Footer>
        <Button title="Fly Again" tone="primary" onPress={() => navigation.replace('Flight')} />
        <Button title="Home" onPress={() => navigation.popToTop()} />
      </Footer>
    </Screen>
  );
}
