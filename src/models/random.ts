'worklet';

import { lerp } from './scalar';

/** Gives numbers in [0, 1). */
export type Random = () => number;

/** Mulberry32. It is written here because a library's generator cannot run in a worklet. */
export function seededRandom(seed: number): Random {
  let state = seed | 0;
  return () => {
    state = (state + 0x6d2b79f5) | 0;
    let mixed = Math.imul(state ^ (state >>> 15), state | 1);
    mixed ^= mixed + Math.imul(mixed ^ (mixed >>> 7), mixed | 61);
    return ((mixed ^ (mixed >>> 14)) >>> 0) / 0x100000000;
  };
}

export function randomIn(
  { min, max }: Readonly<Record<'min' | 'max', number>>,
  random: Random,
): number {
  return lerp(min, max, random());
}

export function nextSeed(random: Random): number {
  return Math.floor(random() * 0x100000000);
}
