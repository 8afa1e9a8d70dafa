import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/theme';
import { hasMouse, useEscapeKey } from '@/hooks/useDesktopControls';
import { useLogbook, useStored } from '@/hooks/useLogbook';

import type { ScreenProps } from '../routes';
import { Button } from '../ui/Button';
import { Drawing } from '../ui/Drawing';
import { Footer } from '../ui/Footer';
import { Page } from '../ui/Page';
import { Screen } from '../ui/Screen';
import { shared } from '../ui/sharedStyles';
import { Text } from '../ui/Text';

import { lessonsFor } from './lessons';

const DONT_SHOW_NOTE = `“Don't show again” hides the hints in flight.`;

const styles = StyleSheet.create({
  lesson: { flexDirection: 'row', alignItems: 'center', gap: SPACE.m },
  lessonText: { gap: SPACE.xs },
});

export function HowToPlayScreen({ navigation }: ScreenProps<'HowToPlay'>): ReactElement {
  const logbook = useLogbook();
  const settings = useStored('settings');
  const hideHintsAndClose = (): void => {
    void logbook.changeSettings({ tutorialSeen: true });
    navigation.goBack();
  };
  useEscapeKey(navigation.goBack);
  return (
    <Screen title="How to Play">
      <Page>
        {lessonsFor(settings, hasMouse()).map(({ title, text, shapes }) => (
          <View key={title} style={styles.lesson}>
            <Drawing shapes={shapes} width={80} height={80} />
            <View style={[shared.fill, styles.lessonText]}>
              <Text variant="strong" role="heading">
                {title}
              </Text>
              <Text variant="muted">{text}</Text>
            </View>
          </View>
        ))}
        <Text variant="small">{DONT_SHOW_NOTE}</Text>
      </Page>
      <Footer>
        <Button title="Got it" tone="primary" onPress={() => navigation.goBack()} />
        <Button title="Don't show again" onPress={hideHintsAndClose} />
      </Footer>
    </Screen>
  );
}
