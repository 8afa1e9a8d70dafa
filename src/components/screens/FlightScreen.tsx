import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { useFlight } from '@/hooks/useFlight';
import { usePause } from '@/hooks/usePause';
import { useSessionRecorder } from '@/hooks/useSessionRecorder';
import { radarLabel } from '@/modules/flight/radarLabel';

import { Hud } from '../flight/Hud';
import { PauseOverlay } from '../flight/PauseOverlay';
import { Pinned } from '../flight/Pinned';
import { ThumbHints } from '../flight/ThumbHints';
import { ThumbZones } from '../flight/ThumbZones';
import { WhileFlying } from '../flight/WhileFlying';
import type { ScreenProps } from '../routes';
import { shared } from '../ui/sharedStyles';
import { SkyCanvas } from '../ui/SkyCanvas';

export function FlightScreen({ navigation }: ScreenProps<'Flight'>): ReactElement {
  const pausing = usePause();
  const { isPaused, pause, resume } = pausing;
  const [hudBottom, setHudBottom] = useState(0);
  const { picture, gestures, readout, layout } = useFlight(pausing, hudBottom);
  const endSession = useSessionRecorder(readout.stats, isPaused);

  return (
    <View style={shared.fill}>
      <SkyCanvas picture={picture} />
      <ThumbZones {...gestures} />
      <ThumbHints steerHint={layout.steerHint} throttleHint={layout.throttleHint} />
      <Pinned
        box={layout.radar}
        testID="radar"
        accessible
        role="img"
        aria-label={radarLabel(readout.radar)}
      />
      <Hud readout={readout} onPause={pause} onBottomChange={setHudBottom} />
      {isPaused ? (
        <PauseOverlay
          onResume={resume}
          onHowToPlay={() => navigation.navigate('HowToPlay')}
          onEnd={() => navigation.replace('Summary', { session: endSession() })}
        />
      ) : (
        <WhileFlying />
      )}
    </View>
  );
}
