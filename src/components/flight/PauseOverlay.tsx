import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '../ui/Button';
import { Overlay } from '../ui/Overlay';
import { shared } from '../ui/sharedStyles';
import { StorageNotice } from '../ui/StorageNotice';
import { FlightTouch } from '../ui/Touch';

interface Props {
  readonly onResume: () => void;
  readonly onHowToPlay: () => void;
  readonly onEnd: () => void;
}

export function PauseOverlay({ onResume, onHowToPlay, onEnd }: Props): ReactElement {
  return (
    <Overlay title="Paused">
      <View style={shared.stack}>
        <Button touch={FlightTouch} title="Resume" tone="primary" onPress={onResume} />
        <Button touch={FlightTouch} title="How to Play" onPress={onHowToPlay} />
        <Button touch={FlightTouch} title="End Session" onPress={onEnd} />
      </View>
      <StorageNotice />
    </Overlay>
  );
}
