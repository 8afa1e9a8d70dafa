import { type ReactElement, useState } from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { tapGuard } from '@/modules/taps/tapGuard';

import { Button } from './Button';
import { Footer } from './Footer';
import { Overlay } from './Overlay';
import { Text } from './Text';

export interface Question {
  readonly title: string;
  /** What the question is about, where the title cannot say. */
  readonly subject?: string;
  readonly message: string;
  readonly action: string;
}

interface Props {
  readonly question: Question;
  readonly onConfirm: () => void;
  readonly onCancel: () => void;
}

/** Its buttons are clear of the tap that opened it, so that no repeat of that tap can answer it. */
export function ConfirmDialog({ question, onConfirm, onCancel }: Props): ReactElement {
  const [openingTap] = useState(tapGuard.lastTap);
  return (
    <Modal
      transparent
      aria-label={question.title}
      onRequestClose={onCancel}
      // Otherwise iOS would turn the screen upright for it.
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
    >
      {/* On Android a modal is a window of its own, which the app's gesture root does not reach. */}
      <GestureHandlerRootView>
        <Overlay
          title={question.title}
          avoid={openingTap}
          footer={
            <Footer>
              <Button title="Cancel" onPress={onCancel} />
              <Button title={question.action} tone="danger" onPress={onConfirm} />
            </Footer>
          }
        >
          {question.subject && <Text>{question.subject}</Text>}
          <Text variant="muted">{question.message}</Text>
        </Overlay>
      </GestureHandlerRootView>
    </Modal>
  );
}
