import { type ReactElement, useState } from 'react';

import { Button } from './Button';
import { ConfirmDialog, type Question } from './ConfirmDialog';

interface Props {
  readonly question: Question;
  readonly onConfirm: () => void;
}

/** A button that deletes something, and asks first. */
export function ConfirmButton({ question, onConfirm }: Props): ReactElement {
  const [isAsking, setAsking] = useState(false);
  const confirm = (): void => {
    setAsking(false);
    onConfirm();
  };
  return (
    <>
      <Button title={question.action} tone="danger" onPress={() => setAsking(true)} />
      {isAsking && (
        <ConfirmDialog question={question} onConfirm={confirm} onCancel={() => setAsking(false)} />
      )}
    </>
  );
}
