import { MAX_SPEED_PC_PER_SEC, WARP_SPEED_PC_PER_SEC } from '@/constants/flight';

import { isWarp } from './camera';

export const WARP_PERCENT = (100 * WARP_SPEED_PC_PER_SEC) / MAX_SPEED_PC_PER_SEC;

/** Rounded, but never down to 0% while moving, nor to the warp threshold while in warp. */
export function speedPercent(speed: number): number {
  const minPercent = isWarp(speed) ? WARP_PERCENT + 1 : Math.sign(speed);
  return Math.max(minPercent, Math.round((100 * speed) / MAX_SPEED_PC_PER_SEC));
}
