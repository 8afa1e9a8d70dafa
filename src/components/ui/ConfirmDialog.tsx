import type { ReactElement } from 'react';
import { Modal, View } from 'react-native';

import { Button } from './Button';
import { Overlay } from './Overlay';
import { shared } from './sharedStyles';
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

export function ConfirmDialog({ question, onConfirm, onCancel }: Props): ReactElement {
  return (
    <Modal
      transparent
      aria-label={question.title}
      onRequestClose={onCancel}
      // Otherwise iOS would turn the screen upright for it.
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
    >
      <Overlay title={question.title}>
        {question.subject && <Text>{question.subject}</Text>}
        <Text variant="muted">{question.message}</Text>
        <View style={shared.stack}>
          <Button title={question.action} tone="danger" onPress={onConfirm} />
          <Button title="Cancel" onPress={onCancel} />
        </View>
      </Overlay>
    </Modal>
  );
}
