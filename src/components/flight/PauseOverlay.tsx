import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';

import type { Point } from '@/models/viewport';
import { tapGuard } from '@/modules/taps/tapGuard';

import { Button } from '../ui/Button';
import { Overlay } from '../ui/Overlay';
import { shared } from '../ui/sharedStyles';
import { StorageNotice } from '../ui/StorageNotice';

interface Props {
  readonly onResume: () => void;
  readonly onHowToPlay: () => void;
  readonly onEnd: () => void;
}

export function PauseOverlay({ onResume, onHowToPlay, onEnd }: Props): ReactElement {
  // End Session must not come back under the tap that closed How to Play.
  const [closingTap, setClosingTap] = useState<Point>();
  const navigation = useNavigation();
  useEffect(
    () => navigation.addListener('focus', () => setClosingTap(tapGuard.lastTap)),
    [navigation],
  );
  return (
    <Overlay title="Paused" avoid={closingTap}>
      <View style={[shared.stack, shared.passesTouches]}>
        <Button title="Resume" tone="primary" onPress={onResume} />
        <Button title="How to Play" onPress={onHowToPlay} />
        <Button title="End Session" onPress={onEnd} />
      </View>
      <StorageNotice />
    </Overlay>
  );
}
