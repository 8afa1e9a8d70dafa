'worklet';

import { lerp } from './scalar';

export type Rgb = readonly [red: number, green: number, blue: number];

export function mixColors(from: Rgb, to: Rgb, fraction: number): Rgb {
  return [
    lerp(from[0], to[0], fraction),
    lerp(from[1], to[1], fraction),
    lerp(from[2], to[2], fraction),
  ];
}
