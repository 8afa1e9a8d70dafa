import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '../ui/Button';
import { Overlay } from '../ui/Overlay';
import { shared } from '../ui/sharedStyles';
import { StorageNotice } from '../ui/StorageNotice';
import { GestureTouch } from '../ui/Touch';

interface Props {
  readonly onResume: () => void;
  readonly onHowToPlay: () => void;
  readonly onEnd: () => void;
}

export function PauseOverlay({ onResume, onHowToPlay, onEnd }: Props): ReactElement {
  return (
    <Overlay title="Paused">
      <View style={shared.stack}>
        <Button touch={GestureTouch} title="Resume" tone="primary" onPress={onResume} />
        <Button touch={GestureTouch} title="How to Play" onPress={onHowToPlay} />
        <Button touch={GestureTouch} title="End Session" onPress={onEnd} />
      </View>
      <StorageNotice />
    </Overlay>
  );
}
