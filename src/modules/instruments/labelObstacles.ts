'worklet';

import { BORESIGHT_RADIUS_PT, GAUGE } from '@/constants/instruments';
import { LABEL_SLACK_PT, STAR_MARK_PT } from '@/constants/labels';
import { GEM } from '@/constants/prize';
import { clamp } from '@/models/scalar';
import type { Box, Point } from '@/models/viewport';

import type { Gem } from './gem';
import type { Layout } from './layout';

/** What it costs for a label or its tie line to touch each kind of obstacle. */
export const TOUCH_COST = {
  /** Untidy but readable: another label, a star's ring, or the space around an instrument. */
  clutter: 100,
  /** Drawn over labels: the gem, the boresight, the gauge's track and the destination's line. */
  overlay: 10_000,
  panel: Infinity,
} as const;

const GAUGE_TRACK_PT = 2 * GAUGE.knobRadius + LABEL_SLACK_PT;
/** A tie line cannot avoid an obstacle that its star is this deep inside, such as its own ring. */
const INSIDE_PT = STAR_MARK_PT / 2;

export interface Obstacle extends Readonly<Record<'left' | 'top' | 'right' | 'bottom', number>> {
  readonly cost: number;
}

/** What else is on the screen. `temporaryPanels` are the panels that come and go, such as the cue. */
export interface LabelContext {
  readonly layout: Layout;
  readonly temporaryPanels: readonly Box[];
  readonly gem: Gem | null;
}

export function boxObstacle({ x, y, width, height }: Box, cost: number): Obstacle {
  return { left: x, top: y, right: x + width, bottom: y + height, cost };
}

function squareObstacle({ x, y }: Point, halfPt: number, cost: number): Obstacle {
  return { left: x - halfPt, top: y - halfPt, right: x + halfPt, bottom: y + halfPt, cost };
}

export function obstaclesFor(
  stars: readonly { at: Point }[],
  { layout, temporaryPanels, gem }: LabelContext,
): Obstacle[] {
  const { clutter, overlay, panel } = TOUCH_COST;
  const gauge = boxObstacle(layout.gauge, clutter);
  const obstacles = [
    gauge,
    { ...gauge, left: gauge.right - GAUGE_TRACK_PT, cost: overlay },
    boxObstacle(layout.radar, clutter),
    squareObstacle(layout.viewport.centre, BORESIGHT_RADIUS_PT, overlay),
  ];
  for (const box of layout.panels.concat(temporaryPanels)) obstacles.push(boxObstacle(box, panel));
  if (layout.destination) obstacles.push(boxObstacle(layout.destination, overlay));
  for (const { at } of stars) obstacles.push(squareObstacle(at, STAR_MARK_PT, clutter));
  if (gem) {
    obstacles.push(squareObstacle(gem.at, gem.halfHeightPt + GEM.labelGapPt, clutter));
    obstacles.push(squareObstacle(gem.at, gem.halfHeightPt + LABEL_SLACK_PT, overlay));
  }
  return obstacles;
}

/** The tie line runs from just outside the star's ring to the nearest point of the label. */
function tieLineCrosses(
  { x, y }: Point,
  label: Box,
  { left, top, right, bottom }: Obstacle,
): boolean {
  const { abs, min, max } = Math;
  if (min(x - left, right - x, y - top, bottom - y) > INSIDE_PT) return false;
  const runX = clamp(x, label.x, label.x + label.width) - x;
  const runY = clamp(y, label.y, label.y + label.height) - y;
  const start = (STAR_MARK_PT + 1) / max(abs(runX), abs(runY));
  // A separating-axis test, from the obstacle's middle to the line's, with every length doubled.
  const dx = 2 * x + (1 + start) * runX - left - right;
  const dy = 2 * y + (1 + start) * runY - top - bottom;
  return (
    abs(dx) < right - left + (1 - start) * abs(runX) &&
    abs(dy) < bottom - top + (1 - start) * abs(runY) &&
    abs(dx * runY - dy * runX) < (right - left) * abs(runY) + (bottom - top) * abs(runX)
  );
}

/**
 * The area of the obstacles that a label overlaps, plus the cost of each that it or its tie line
 * touches. To take a new place, it also needs some slack around it and a line free of clutter.
 */
export function obstacleCost(
  star: Point,
  label: Box,
  obstacles: readonly Obstacle[],
  isNewPlace: boolean,
): number {
  const { min, max } = Math;
  const { x, y } = star;
  const slackPt = isNewPlace ? LABEL_SLACK_PT : 0;
  const left = label.x - slackPt;
  const top = label.y - slackPt;
  const right = label.x + label.width + slackPt;
  const bottom = label.y + label.height + slackPt;
  let total = 0;
  for (const other of obstacles) {
    // This is the labels' hot loop, so a distant obstacle is rejected without a call.
    if ((other.top >= bottom && other.top >= y) || (other.bottom <= top && other.bottom <= y))
      continue;
    if ((other.left >= right && other.left >= x) || (other.right <= left && other.right <= x))
      continue;
    const overlapX = min(right, other.right) - max(left, other.left);
    const overlapY = min(bottom, other.bottom) - max(top, other.top);
    if (overlapX > 0 && overlapY > 0) total += overlapX * overlapY;
    const isTouching = overlapX > slackPt && overlapY > slackPt;
    const blocksLine = isNewPlace || other.cost > TOUCH_COST.clutter;
    if (isTouching || (blocksLine && tieLineCrosses(star, label, other))) total += other.cost;
  }
  return total;
}
