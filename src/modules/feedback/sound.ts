import { EFFECT_PATIENCE_MS } from '@/constants/audio';
import { clamp } from '@/models/scalar';

import { type Hum, humFor, type Mix } from './hum';
import type { OpenPlayers, Players } from './players';

export type Effect = 'warp' | 'chime';

/** No method throws or needs awaiting: a flight goes on whatever the audio device does. */
export interface Sound {
  /** Opens the players ahead of need. They are kept for the life of the app. */
  prepare(): void;
  /** Starts the ambient loop, or brings it into line with the ship. */
  follow(mix: Mix): void;
  /** Does nothing while silenced, or if the device is too slow to answer. */
  play(effect: Effect): void;
  silence(): void;
  /** Tells of the system stopping the loop, as when headphones come out. Returns the undoing. */
  onInterrupted(listener: () => void): () => void;
}

export function createSound(openPlayers: OpenPlayers): Sound {
  const listeners = new Set<() => void>();
  let opening: Promise<Players> | null = null;
  let mix: Mix | null = null;
  let playing: Hum | null = null;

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
        const hum = humFor(next, playing);
        if (hum.volume !== playing?.volume) ambient.volume = hum.volume;
        if (hum.rate !== playing?.rate) ambient.setPlaybackRate(hum.rate);
        if (!playing) ambient.play();
        playing = hum;
      });
    },

    play(effect) {
      let isLate = false;
      const patience = setTimeout(() => (isLate = true), EFFECT_PATIENCE_MS);
      withPlayers(async ({ [effect]: player }) => {
        // A native player stays at its end until it is rewound.
        if (!isLate) await player.seekTo(0);
        if (isLate || !mix) return;
        player.volume = clamp(mix.masterVolume, 0, 1);
        player.play();
      }).finally(() => clearTimeout(patience));
    },

    silence() {
      mix = null;
      playing = null;
      forgetFailure();
      for (const name of ['ambient', 'warp', 'chime'] as const) {
        withPlayers(({ [name]: player }) => {
          // Both systems may restart a player when the app returns to the foreground.
          player.volume = 0;
          player.pause();
        });
      }
    },

    onInterrupted(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
