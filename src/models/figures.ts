import { MAX_SPEED_PC_PER_SEC, WARP_SPEED_PC_PER_SEC } from '@/constants/flight';

import { isWarp } from './camera';

export const WARP_PERCENT = (100 * WARP_SPEED_PC_PER_SEC) / MAX_SPEED_PC_PER_SEC;

/** Rounded, but never to a figure that denies what the player sees: motion, or warp. */
export function speedPercent(speed: number): number {
  const least = isWarp(speed) ? WARP_PERCENT + 1 : Math.sign(speed);
  return Math.max(least, Math.round((100 * speed) / MAX_SPEED_PC_PER_SEC));
}
