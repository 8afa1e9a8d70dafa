import type { ReactElement } from 'react';

import { MESSAGES } from '@/constants/texts';
import { isTooShort } from '@/models/session';

import type { ScreenProps } from '../routes';
import { Button } from '../ui/Button';
import { Footer } from '../ui/Footer';
import { Notice } from '../ui/Notice';
import { Page } from '../ui/Page';
import { Screen } from '../ui/Screen';
import { SessionFacts } from '../ui/SessionFacts';
import { StorageNotice } from '../ui/StorageNotice';

export function SummaryScreen({ navigation, route }: ScreenProps<'Summary'>): ReactElement {
  const { session } = route.params;
  return (
    <Screen title="Session Summary">
      <Page>
        {isTooShort(session) ? <Notice>{MESSAGES.tooShort}</Notice> : <StorageNotice />}
        <SessionFacts session={session} />
      </Page>
      <Footer>
        <Button title="Fly Again" tone="primary" onPress={() => navigation.replace('Flight')} />
        <Button title="Home" onPress={() => navigation.popToTop()} />
      </Footer>
    </Screen>
  );
}
