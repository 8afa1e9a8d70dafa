'worklet';

import { LABEL_GAPS_PT, LABEL_GLIDE, LABEL_SLACK_PT } from '@/constants/labels';
import { clamp, lerp } from '@/models/scalar';
import { type Box, type Point, screenDistance, type Size } from '@/models/viewport';

import { type Obstacle, obstacleCost } from './labelObstacles';

/** Corners first, where the line from the star shows best. */
const SIDES = [
  [1, 1],
  [-1, 1],
  [1, -1],
  [-1, -1],
  [1, 0],
  [-1, 0],
  [0, 1],
  [0, -1],
] as const;
const PLACES = LABEL_GAPS_PT.flatMap((gapPt) =>
  SIDES.map(([across, down]) => ({ across, down, gapPt })),
);
const MAX_GAP_PT = Math.max(...LABEL_GAPS_PT);
/** A place costs 1 for each point of gap from its star, and this for each point of gliding there. */
const GLIDE_COST = 0.5;

/** From a star to the middle of its label. */
export function offsetOf(place: number, { width, height }: Size): Point {
  const { across, down, gapPt } = PLACES[place]!;
  return { x: across * (gapPt + width / 2), y: down * (gapPt + height / 2) };
}

/** A label slides along the edge of `area`, so that it is never cut off. */
export function labelBox(star: Point, offset: Point, { width, height }: Size, area: Box): Box {
  const x = clamp(star.x + offset.x - width / 2, area.x, area.x + area.width - width);
  const y = clamp(star.y + offset.y - height / 2, area.y, area.y + area.height - height);
  return { x, y, width, height };
}

/**
 * A label keeps its current place while that is free, and otherwise takes the cheapest. Returns null
 * if panels block every place, as they can for a star in a narrow gap.
 */
export function choosePlace(
  star: Point,
  size: Size,
  area: Box,
  obstacles: readonly Obstacle[],
  current: number | null,
): number | null {
  const costAt = (offset: Point, others: readonly Obstacle[], isNewPlace: boolean): number => {
    const box = labelBox(star, offset, size, area);
    const slidePt = Math.round(Math.abs(box.x + box.width / 2 - star.x - offset.x));
    return slidePt * box.height + obstacleCost(star, box, others, isNewPlace);
  };
  const from = current === null ? null : offsetOf(current, size);
  if (from && costAt(from, obstacles, false) === 0) return current;

  const reachPt = MAX_GAP_PT + size.height + LABEL_SLACK_PT;
  const inReach = obstacles.filter(
    ({ top, bottom }) => top < star.y + reachPt && bottom > star.y - reachPt,
  );
  let best = null;
  let bestCost = Infinity;
  // The current place comes first, since its cost rules out most of the others early.
  for (let step = 0; step < PLACES.length; step++) {
    const place = ((current ?? 0) + step) % PLACES.length;
    let cost: number = PLACES[place]!.gapPt;
    if (cost >= bestCost) continue;
    const offset = offsetOf(place, size);
    if (from) cost += GLIDE_COST * screenDistance(from, offset);
    if (cost >= bestCost) continue;
    cost += costAt(offset, inReach, true);
    if (cost >= bestCost) continue;
    best = place;
    bestCost = cost;
  }
  return best;
}

export function glide(from: Point, to: Point, elapsedSec: number): Point {
  const remainingPt = screenDistance(from, to);
  if (remainingPt === 0) return to;
  const eased = 1 - Math.exp(-LABEL_GLIDE.perSec * elapsedSec);
  const share = Math.min(eased, (LABEL_GLIDE.maxPtPerSec * elapsedSec) / remainingPt);
  return { x: lerp(from.x, to.x, share), y: lerp(from.y, to.y, share) };
}
