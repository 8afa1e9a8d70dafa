import type { ReactElement } from 'react';
import { Modal, View } from 'react-native';

import { Button } from './Button';
import { Overlay } from './Overlay';
import { shared } from './sharedStyles';
import { Text } from './Text';

export interface Question {
  readonly title: string;
  readonly message: string;
  readonly action: string;
}

interface Props {
  readonly question: Question;
  readonly onConfirm: () => void;
  /** Called whichever way the question is answered. */
  readonly onClose: () => void;
}

export function ConfirmDialog({ question, onConfirm, onClose }: Props): ReactElement {
  const confirm = (): void => {
    onClose();
    onConfirm();
  };
  return (
    <Modal
      transparent
      aria-label={question.title}
      onRequestClose={onClose}
      // Otherwise iOS would turn the screen upright for it.
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
    >
      <Overlay title={question.title}>
        <Text variant="muted">{question.message}</Text>
        <View style={shared.stack}>
          <Button title={question.action} tone="danger" onPress={confirm} />
          <Button title="Cancel" onPress={onClose} />
        </View>
      </Overlay>
    </Modal>
  );
}
