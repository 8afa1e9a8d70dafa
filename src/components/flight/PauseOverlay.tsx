import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '../ui/Button';
import { Overlay } from '../ui/Overlay';
import { StorageNotice } from '../ui/StorageNotice';
import { layout } from '../ui/layout';

interface Props {
  readonly onResume: () => void;
  readonly onHowToPlay: () => void;
  readonly onEnd: () => void;
}

export function PauseOverlay({ onResume, onHowToPlay, onEnd }: Props): ReactElement {
  return (
    <Overlay title="Paused">
      <View style={layout.stack}>
        <Button title="Resume" tone="primary" onPress={onResume} />
        <Button title="How to Play" onPress={onHowToPlay} />
        <Button title="End Session" onPress={onEnd} />
      </View>
      <StorageNotice />
    </Overlay>
  );
}
