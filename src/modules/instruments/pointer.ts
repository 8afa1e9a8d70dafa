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

/** Fades in as the gem nears an edge or an instrument, and is opaque once the gem's centre is hidden. */
export function pointerTo(
  dot: Point,
  gem: Gem | null,
  layout: Layout,
  temporaryPanels: readonly Box[],
): Pointer | null {
  const clearancePt = gem ? clearanceOf(gem.at, layout, temporaryPanels) : 0;
  const alpha = clamp(1 - clearancePt / POINTER.halfPt, 0, 1);
  if (alpha === 0) return null;

  const { pointerTrack, viewport } = layout;
  const angleRad = Math.atan2(dot.y, dot.x);
  const ray = (angleRad / FULL_TURN_RAD + 1) * pointerTrack.length;
  const before = Math.floor(ray);
  const reachPt = lerp(
    pointerTrack[before % pointerTrack.length]!,
    pointerTrack[(before + 1) % pointerTrack.length]!,
    ray - before,
  );
  const x = viewport.centre.x + reachPt * Math.cos(angleRad);
  const y = viewport.centre.y + reachPt * Math.sin(angleRad);
  return { at: { x, y }, angleRad, alpha };
}
