import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { MESSAGES } from '@/constants/texts';
import { COLORS, SPACE } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useItinerary } from '@/hooks/useItinerary';
import { useKnownHistory } from '@/hooks/useKnownHistory';
import { isNewBest } from '@/models/achievements';
import { prizesText } from '@/models/format';
import { isTooShort } from '@/models/session';

import type { ScreenProps } from '../routes';
import { Button } from '../ui/Button';
import { Footer } from '../ui/Footer';
import { Notice } from '../ui/Notice';
import { Page } from '../ui/Page';
import { Screen } from '../ui/Screen';
import { SessionStats } from '../ui/SessionStats';
import { shared } from '../ui/sharedStyles';
import { StorageNotice } from '../ui/StorageNotice';
import { Text } from '../ui/Text';

/** The next destination is pinned too, and any larger would crowd out the page when sideways. */
const MAX_NEXT_TEXT_SCALE = 1.5;

const styles = StyleSheet.create({
  wideColumn: { maxWidth: 760 },
  widePage: { gap: SPACE.xs, paddingTop: 0 },
  newBest: { color: COLORS.gold },
  next: { paddingTop: SPACE.xs },
});

export function SummaryScreen({ navigation, route }: ScreenProps<'Summary'>): ReactElement {
  const { session } = route.params;
  const history = useKnownHistory();
  // A flight that is too short to save adds nothing to Home's count, so it claims no new stars.
  const earlier = isTooShort(session) ? null : history?.filter(({ id }) => id !== session.id);
  const newBest =
    isNewBest(session.prizes, earlier ?? []) && `New best: ${prizesText(session.prizes)}`;
  useAnnouncement(newBest);
  const { destination } = useItinerary();
  const { width, height } = useSafeAreaFrame();
  const isWide = width > height;
  const column = isWide && styles.wideColumn;
  return (
    <Screen title="Session Summary" headerStyle={column}>
      <Page style={[column, isWide && styles.widePage]}>
        {isTooShort(session) ? <Notice>{MESSAGES.tooShort}</Notice> : <StorageNotice />}
        {newBest && (
          <Text variant="heading" style={styles.newBest}>
            {newBest}
          </Text>
        )}
        <SessionStats session={session} earlier={earlier} isWide={isWide} />
      </Page>
      <Text
        variant="muted"
        maxFontSizeMultiplier={MAX_NEXT_TEXT_SCALE}
        style={[shared.column, column, styles.next]}
      >
        Next: <Text variant="strong">{destination.name}</Text>
      </Text>
      <Footer style={column}>
        <Button title="Fly Again" tone="primary" onPress={() => navigation.replace('Flight')} />
        <Button title="Home" onPress={() => navigation.popToTop()} />
      </Footer>
    </Screen>
  );
}
