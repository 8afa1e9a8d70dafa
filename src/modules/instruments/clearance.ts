'worklet';

import { type Box, type Point, pointsApart } from '@/models/viewport';

import type { Layout } from './layout';

/** Negative inside the box. */
function pointsOutside({ x, y }: Point, box: Box): number {
  return Math.max(box.x - x, x - box.x - box.width, box.y - y, y - box.y - box.height);
}

/**
 * How far a point is from being hidden, by the screen's edge or an instrument. It is negative once
 * it is. `covers` are the panels that come and go.
 */
export function clearanceOf(at: Point, layout: Layout, covers: readonly Box[]): number {
  const { radar, radarCentre, panels, clearView } = layout;
  const outsideRadar = pointsApart(at, radarCentre) - radar.width / 2;
  let least = Math.min(outsideRadar, -pointsOutside(at, clearView.area));
  for (const box of panels) least = Math.min(least, pointsOutside(at, box));
  for (const box of covers) least = Math.min(least, pointsOutside(at, box));
  return least;
}
