import { AMBIENT_RATE, AMBIENT_VOLUME } from '@/constants/audio';
import { MAX_SPEED_PC_PER_SEC } from '@/constants/flight';
import { clamp, lerp } from '@/models/scalar';

import type { Players } from './players';

export type Effect = 'warp' | 'chime';

interface Mix {
  readonly masterVolume: number;
  readonly throttle: number;
  readonly speed: number;
}

/** No method throws or needs awaiting: a flight goes on whatever the audio device does. */
export interface Sound {
  /** Starts the ambient loop, or brings it into line with the ship. */
  follow(mix: Mix): void;
  /** Does nothing while silenced. */
  play(effect: Effect): void;
  silence(): void;
}

/** Opens the players at first need, and keeps them for the life of the app. */
export function createSound(openPlayers: () => Promise<Players>): Sound {
  let opening: Promise<Players> | null = null;
  let mix: Mix | null = null;
  let playing: { volume: number; rate: number } | null = null;

  const withPlayers = (action: (players: Players) => void | Promise<void>): void => {
    opening?.then(action).catch(() => undefined);
  };

  return {
    follow(next) {
      mix = next;
      opening ??= openPlayers();
      const level = lerp(AMBIENT_VOLUME.idle, AMBIENT_VOLUME.full, next.throttle);
      const volume = clamp(level * next.masterVolume, 0, 1);
      const rate = lerp(AMBIENT_RATE.idle, AMBIENT_RATE.full, next.speed / MAX_SPEED_PC_PER_SEC);
      withPlayers(({ ambient }) => {
        if (!mix) return;
        if (volume !== playing?.volume) ambient.volume = volume;
        if (rate !== playing?.rate) ambient.setPlaybackRate(rate);
        if (!playing) ambient.play();
        playing = { volume, rate };
      });
    },

    play(effect) {
      withPlayers(async ({ [effect]: player }) => {
        // A native player stays at its end until it is rewound.
        await player.seekTo(0);
        if (!mix) return;
        player.volume = clamp(mix.masterVolume, 0, 1);
        player.play();
      });
    },

    silence() {
      mix = null;
      playing = null;
      // Players that failed to open get another try at the next start.
      opening?.catch(() => (opening = null));
      for (const name of ['ambient', 'warp', 'chime'] as const) {
        withPlayers(({ [name]: player }) => {
          // Both systems may restart a player when the app returns to the foreground.
          player.volume = 0;
          player.pause();
        });
      }
    },
  };
}
