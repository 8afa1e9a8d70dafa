import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Platform } from 'react-native';

import ambientFile from '@assets/sounds/ambient.wav';
import chimeFile from '@assets/sounds/chime.wav';
import warpFile from '@assets/sounds/warp.wav';

/** Every sound in the game. `ambient` loops, and the others are effects that play once. */
const SOUND_FILES = { ambient: ambientFile, warp: warpFile, chime: chimeFile };

export type SoundName = keyof typeof SOUND_FILES;
type Player = Pick<AudioPlayer, 'volume' | 'play' | 'pause' | 'seekTo' | 'setPlaybackRate'>;
export type Players = Readonly<Record<SoundName, Player>>;
export type OpenPlayers = (onAmbientStopped: () => void) => Promise<Players>;

/** iOS would otherwise shut its audio session whenever one sound ends, and stall the next. */
const OPTIONS = { keepAudioSessionActive: true };

/** expo-audio has no event for an interruption, so a stop is read from the player's status. */
function watchForStops(player: AudioPlayer, onStopped: () => void): void {
  let hasPlayed = false;
  player.addListener('playbackStatusUpdate', ({ playing, isLoaded }) => {
    hasPlayed ||= playing;
    // A stall, the loop's seam and a status that arrives late all say "not playing" too, so the
    // player itself is asked. One that has failed is not loaded, and must not stop the game.
    if (!hasPlayed || playing || !player.paused) return;
    hasPlayed = false;
    if (isLoaded) onStopped();
  });
}

export const openPlayers: OpenPlayers = async (onAmbientStopped) => {
  await setAudioModeAsync({
    interruptionMode: 'mixWithOthers',
    shouldPlayInBackground: false,
    // Obeys the iPhone's mute switch. On Android, false would also mute vibrate mode.
    playsInSilentMode: Platform.OS !== 'ios',
  });
  const players = Object.fromEntries(
    Object.entries(SOUND_FILES).map(([name, file]) => [name, createAudioPlayer(file, OPTIONS)]),
  ) as Record<SoundName, AudioPlayer>;
  const { ambient } = players;
  // The rate is there to change the pitch. iOS copies both settings when looping is switched on.
  ambient.shouldCorrectPitch = false;
  ambient.setPlaybackRate(1);
  ambient.loop = true;
  watchForStops(ambient, onAmbientStopped);
  return players;
};
