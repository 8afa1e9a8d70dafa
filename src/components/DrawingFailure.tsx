import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { Platform } from 'react-native';

import { MESSAGES } from '@/constants/texts';

import { Button } from './ui/Button';
import { Footer } from './ui/Footer';
import { Notice } from './ui/Notice';
import { Page } from './ui/Page';
import { Screen } from './ui/Screen';
import { Text } from './ui/Text';

/** Replaces every screen after a throw in React's rendering or in a frame. */
export function DrawingFailure({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <Screen title="Something went wrong">
      <Page>
        <Notice>
          {Platform.OS === 'web' ? MESSAGES.drawingFailedInBrowser : MESSAGES.drawingFailed}
        </Notice>
        <Text variant="muted">{MESSAGES.flightsKept}</Text>
      </Page>
      <Footer>
        <Button title="Try Again" tone="primary" onPress={resetErrorBoundary} />
      </Footer>
    </Screen>
  );
}
