'worklet';

import { POINTER } from '@/constants/instruments';
import { clamp, FULL_TURN_RAD, lerp } from '@/models/scalar';
import type { Box, Point } from '@/models/viewport';

import { clearanceOf } from './clearance';
import type { Gem } from './gem';
import type { Layout } from './layout';

/** The gold arrow at the edge of the view. */
export interface Pointer {
  readonly at: Point;
  /** Clockwise from the right. */
  readonly angleRad: number;
  readonly alpha: number;
}

/** It fades in as the gem nears its hiding place, and is whole when the gem's middle is hidden. */
export function pointerTo(
  dot: Point,
  gem: Gem | null,
  layout: Layout,
  covers: readonly Box[],
): Pointer | null {
  const clearancePt = gem ? clearanceOf(gem.at, layout, covers) : 0;
  const alpha = clamp(1 - clearancePt / POINTER.halfPt, 0, 1);
  if (alpha === 0) return null;

  const { rim, viewport } = layout;
  const angleRad = Math.atan2(dot.y, dot.x);
  const ray = (angleRad / FULL_TURN_RAD + 1) * rim.length;
  const before = Math.floor(ray);
  const reachPt = lerp(rim[before % rim.length]!, rim[(before + 1) % rim.length]!, ray - before);
  const x = viewport.centre.x + reachPt * Math.cos(angleRad);
  const y = viewport.centre.y + reachPt * Math.sin(angleRad);
  return { at: { x, y }, angleRad, alpha };
}
