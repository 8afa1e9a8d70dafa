import { MAX_SPEED_PC_PER_SEC } from '@/constants/flight';

export function speedPercent(speed: number): number {
  return Math.round((100 * speed) / MAX_SPEED_PC_PER_SEC);
}
