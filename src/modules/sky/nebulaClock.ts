'worklet';

import { NEBULA_BLEND_SEC, NEBULA_COLOR_SEC, NEBULA_COLORS } from '@/constants/nebula';
import { mixColors, type Rgb } from '@/models/color';
import { smoothstep } from '@/models/scalar';

const CYCLE = Object.values(NEBULA_COLORS);

export function nebulaColorAt(flightSec: number): Rgb {
  const turn = Math.floor(flightSec / NEBULA_COLOR_SEC);
  const blend = smoothstep(
    NEBULA_COLOR_SEC - NEBULA_BLEND_SEC,
    NEBULA_COLOR_SEC,
    flightSec - turn * NEBULA_COLOR_SEC,
  );
  return mixColors(CYCLE[turn % CYCLE.length]!, CYCLE[(turn + 1) % CYCLE.length]!, blend);
}
