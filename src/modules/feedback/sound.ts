import { EFFECT_TIMEOUT_MS } from '@/constants/audio';
import { clamp } from '@/models/scalar';

import { type AmbientLevels, ambientLevelsFor, type Mix } from './ambientLevels';
import type { OpenPlayers, Players, SoundName } from './players';

export type Effect = Exclude<SoundName, 'ambient'>;

/** No method throws or needs awaiting: a flight goes on whatever the audio device does. */
export interface Sound {
  /** Opens the players ahead of need. They are kept for the life of the app. */
  prepare(): void;
  /** Starts the ambient loop, or updates its volume and pitch. */
  follow(mix: Mix): void;
  /** Does nothing while silenced, or if the device is too slow to answer. */
  play(effect: Effect): void;
  silence(): void;
  /** Subscribes to the system stopping the loop, as when headphones come out. Returns unsubscribe. */
  onInterrupted(listener: () => void): () => void;
}

/** Async, so that one player's throw does not keep the others playing. */
async function stop(player: Players[SoundName]): Promise<void> {
  // Both systems may restart a player when the app returns to the foreground.
  player.volume = 0;
  player.pause();
}

export function createSound(openPlayers: OpenPlayers): Sound {
  const listeners = new Set<() => void>();
  let opening: Promise<Players> | null = null;
  let mix: Mix | null = null;
  let playing: AmbientLevels | null = null;

  const onAmbientStopped = (): void => {
    if (playing) listeners.forEach((listener) => listener());
  };
  const open = (): Promise<Players> => (opening ??= openPlayers(onAmbientStopped));
  // Players that failed to open get another try at the next start, not at each readout.
  const forgetFailure = (): void => void opening?.catch(() => (opening = null));
  const withPlayers = async (action: (players: Players) => unknown): Promise<unknown> =>
    opening?.then(action).catch(() => undefined);

  return {
    prepare() {
      open();
      forgetFailure();
    },

    follow(next) {
      mix = next;
      open();
      withPlayers(({ ambient }) => {
        if (mix !== next) return;
        const levels = ambientLevelsFor(next, playing);
        if (levels.volume !== playing?.volume) ambient.volume = levels.volume;
        if (levels.rate !== playing?.rate) ambient.setPlaybackRate(levels.rate);
        if (!playing) ambient.play();
        playing = levels;
      });
    },

    play(effect) {
      let isLate = false;
      const timer = setTimeout(() => (isLate = true), EFFECT_TIMEOUT_MS);
      withPlayers(async ({ [effect]: player }) => {
        // A native player stays at its end until it is rewound.
        if (!isLate) await player.seekTo(0);
        if (isLate || !mix) return;
        player.volume = clamp(mix.masterVolume, 0, 1);
        player.play();
      }).finally(() => clearTimeout(timer));
    },

    silence() {
      mix = null;
      playing = null;
      forgetFailure();
      withPlayers((players) => Promise.all(Object.values(players).map(stop)));
    },

    onInterrupted(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
