import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Platform } from 'react-native';

import ambientFile from '@assets/sounds/ambient.wav';
import chimeFile from '@assets/sounds/chime.wav';
import warpFile from '@assets/sounds/warp.wav';

type Player = Pick<AudioPlayer, 'volume' | 'play' | 'pause' | 'seekTo' | 'setPlaybackRate'>;
export type Players = Readonly<Record<'ambient' | 'warp' | 'chime', Player>>;

/** iOS would otherwise shut its audio session whenever one sound ends, and stall the next. */
const OPTIONS = { keepAudioSessionActive: true };

export async function openPlayers(): Promise<Players> {
  await setAudioModeAsync({
    interruptionMode: 'mixWithOthers',
    shouldPlayInBackground: false,
    // Obeys the iPhone's mute switch. On Android, false would also mute vibrate mode.
    playsInSilentMode: Platform.OS !== 'ios',
  });
  const ambient = createAudioPlayer(ambientFile, OPTIONS);
  // The rate is there to change the pitch. iOS copies both settings when looping is switched on.
  ambient.shouldCorrectPitch = false;
  ambient.setPlaybackRate(1);
  ambient.loop = true;
  return {
    ambient,
    warp: createAudioPlayer(warpFile, OPTIONS),
    chime: createAudioPlayer(chimeFile, OPTIONS),
  };
}
