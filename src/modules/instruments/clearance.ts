'worklet';

import { type Box, type Point, screenDistance } from '@/models/viewport';

import type { Layout } from './layout';

/** Negative inside the box. */
function pointsOutside({ x, y }: Point, box: Box): number {
  return Math.max(box.x - x, x - box.x - box.width, box.y - y, y - box.y - box.height);
}

/**
 * The distance from a point to the screen's edge or the nearest instrument, or a negative number if
 * the point is hidden. `temporaryPanels` are the panels that come and go.
 */
export function clearanceOf(at: Point, layout: Layout, temporaryPanels: readonly Box[]): number {
  const { radar, radarCentre, panels, clearView } = layout;
  const outsideRadar = screenDistance(at, radarCentre) - radar.width / 2;
  let clearancePt = Math.min(outsideRadar, -pointsOutside(at, clearView.area));
  for (const box of panels) clearancePt = Math.min(clearancePt, pointsOutside(at, box));
  for (const box of temporaryPanels) clearancePt = Math.min(clearancePt, pointsOutside(at, box));
  return clearancePt;
}
