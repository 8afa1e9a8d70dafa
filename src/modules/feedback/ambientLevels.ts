import {
  AMBIENT_RATE,
  AMBIENT_RATE_HYSTERESIS_STEPS,
  AMBIENT_RATE_STEPS,
  AMBIENT_VOLUME,
} from '@/constants/audio';
import { MAX_SPEED_PC_PER_SEC } from '@/constants/flight';
import { clamp, lerp } from '@/models/scalar';

export interface Mix {
  readonly masterVolume: number;
  readonly throttle: number;
  readonly speed: number;
}

/** How the ambient loop is played. */
export interface AmbientLevels {
  readonly volume: number;
  readonly rate: number;
}

const RATE_STEP = (AMBIENT_RATE.full - AMBIENT_RATE.idle) / AMBIENT_RATE_STEPS;

function rateFor(speed: number, last: AmbientLevels | null): number {
  const rateAt = (share: number): number => lerp(AMBIENT_RATE.idle, AMBIENT_RATE.full, share);
  const share = speed / MAX_SPEED_PC_PER_SEC;
  if (last && Math.abs(rateAt(share) - last.rate) < AMBIENT_RATE_HYSTERESIS_STEPS * RATE_STEP) {
    return last.rate;
  }
  return rateAt(Math.round(share * AMBIENT_RATE_STEPS) / AMBIENT_RATE_STEPS);
}

export function ambientLevelsFor(
  { masterVolume, throttle, speed }: Mix,
  last: AmbientLevels | null,
): AmbientLevels {
  const level = lerp(AMBIENT_VOLUME.idle, AMBIENT_VOLUME.full, throttle);
  return { volume: clamp(level * masterVolume, 0, 1), rate: rateFor(speed, last) };
}
