import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { useFlight } from '@/hooks/useFlight';
import { usePause } from '@/hooks/usePause';
import { useSessionRecorder } from '@/hooks/useSessionRecorder';
import { isWarp } from '@/models/camera';
import { speedPercent } from '@/models/speedPercent';
import { radarLabel } from '@/modules/flight/radarLabel';

import { CanvasOverlay } from '../flight/CanvasOverlay';
import { DestinationLine } from '../flight/DestinationLine';
import { HiddenSystemBars } from '../flight/HiddenSystemBars';
import { Hud } from '../flight/Hud';
import { KeepAwake } from '../flight/KeepAwake';
import { PauseButton } from '../flight/PauseButton';
import { PauseOverlay } from '../flight/PauseOverlay';
import { StarCaption } from '../flight/StarCaption';
import { ThumbHints } from '../flight/ThumbHints';
import { ThumbZones } from '../flight/ThumbZones';
import type { ScreenProps } from '../routes';
import { shared } from '../ui/sharedStyles';
import { SkyCanvas } from '../ui/SkyCanvas';

export function FlightScreen({ navigation }: ScreenProps<'Flight'>): ReactElement {
  const isInFront = useIsFocused();
  const pauseControl = usePause();
  const { isPaused, pause, resume } = pauseControl;
  const [hudSize, setHudSize] = useState({ width: 0, height: 0 });
  const { picture, gestures, readout, setup } = useFlight(pauseControl, hudSize);
  const { layout, settings, motionScale } = setup;
  const { speed, stats, destination, captionedStar } = readout;
  const endSession = useSessionRecorder(stats, isPaused);

  return (
    <View style={shared.fill}>
      <SkyCanvas picture={picture} />
      <ThumbZones {...gestures} />
      <ThumbHints steerHint={layout.steerHint} throttleHint={layout.throttleHint} />
      <CanvasOverlay
        box={layout.radar}
        testID="radar"
        accessible
        role="img"
        aria-label={radarLabel(readout.radar)}
      />
      {settings.labelsOn && <DestinationLine layout={layout} {...destination} />}
      {captionedStar && layout.caption && <StarCaption box={layout.caption} star={captionedStar} />}
      <Hud
        layout={layout}
        speedPercent={speedPercent(speed)}
        isWarp={isWarp(speed)}
        prizes={stats.prizes}
        seconds={Math.floor(stats.elapsedSec)}
        motionScale={motionScale}
        onResize={setHudSize}
      />
      <PauseButton box={layout.pause} onPress={pause} />
      {isPaused ? (
        <PauseOverlay
          onResume={resume}
          onHowToPlay={() => navigation.navigate('HowToPlay')}
          onEnd={() => navigation.replace('Summary', { session: endSession() })}
        />
      ) : (
        <KeepAwake />
      )}
      {isInFront && <HiddenSystemBars />}
    </View>
  );
}
