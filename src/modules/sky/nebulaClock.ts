'worklet';

import { NEBULA_BLEND_SEC, NEBULA_COLOR_SEC, NEBULA_COLORS } from '@/constants/nebula';
import { mixColors, type Rgb } from '@/models/color';
import { smoothstep } from '@/models/scalar';

const CYCLE = Object.values(NEBULA_COLORS);

export function nebulaColorAt(flightSec: number): Rgb {
  const step = Math.floor(flightSec / NEBULA_COLOR_SEC);
  const blend = smoothstep(
    NEBULA_COLOR_SEC - NEBULA_BLEND_SEC,
    NEBULA_COLOR_SEC,
    flightSec - step * NEBULA_COLOR_SEC,
  );
  const from = CYCLE[step % CYCLE.length]!;
  const to = CYCLE[(step + 1) % CYCLE.length]!;
  // A straight line from teal to crimson runs through grey, so every blend bends toward blue.
  const via: Rgb = [Math.min(from[0], to[0]), Math.min(from[1], to[1]), Math.max(from[2], to[2])];
  return mixColors(mixColors(from, via, blend), mixColors(via, to, blend), blend);
}
