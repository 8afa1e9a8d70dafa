'worklet';

import { LABEL_GAPS_PT, LABEL_GLIDE, LABEL_SLACK_PT, STAR_MARK_PT } from '@/constants/labels';
import { type ClearView, isInPlainView } from '@/models/clearView';
import { lerp } from '@/models/scalar';
import { type Box, boxAround, grown, type Point, pointsApart, type Size } from '@/models/viewport';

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
/** What a point of gliding costs, beside a point of gap or a square point of overlap. */
const GLIDE_COST = 0.5;

/** What it costs for the line to run through something else that it could be taken to name. */
const CROSSING_COST = 100;

interface Room extends Omit<ClearView, 'viewport'> {
  /** The marked stars and the gem. */
  readonly sights: readonly Point[];
}

/** From a star to the middle of its label. */
export function offsetOf(place: number, { width, height }: Size): Point {
  const { across, down, gapPt } = PLACES[place]!;
  return { x: across * (gapPt + width / 2), y: down * (gapPt + height / 2) };
}

function sharedArea(a: Box, b: Box): number {
  const width = Math.min(a.x + a.width, b.x + b.width) - Math.max(a.x, b.x);
  if (width <= 0) return 0;
  return width * Math.max(0, Math.min(a.y + a.height, b.y + b.height) - Math.max(a.y, b.y));
}

function crosses(place: number, star: Point, sight: Point): boolean {
  const { across, down, gapPt } = PLACES[place]!;
  const [x, y, stretch] = [sight.x - star.x, sight.y - star.y, Math.hypot(across, down)];
  const alongPt = (x * across + y * down) / stretch;
  const asidePt = Math.abs(x * down - y * across) / stretch;
  return alongPt > 1 && alongPt < gapPt * stretch && asidePt < STAR_MARK_PT + LABEL_SLACK_PT;
}

/** A label keeps its place while that is free. Otherwise it takes the nearest that is freest. */
export function choosePlace(star: Point, size: Size, room: Room, held: number | null): number {
  const boxAt = ({ x, y }: Point): Box => boxAround({ x: star.x + x, y: star.y + y }, size);
  const from = held === null ? null : offsetOf(held, size);
  if (from && isInPlainView(boxAt(from), room)) return held!;

  let [best, leastCost] = [0, Infinity];
  for (let place = 0; place < PLACES.length && PLACES[place]!.gapPt < leastCost; place++) {
    const offset = offsetOf(place, size);
    const box = grown(boxAt(offset), LABEL_SLACK_PT);
    let cost = PLACES[place]!.gapPt + (from ? GLIDE_COST * pointsApart(from, offset) : 0);
    cost += Math.round(box.width * box.height - sharedArea(box, room.area));
    for (const sight of room.sights) if (crosses(place, star, sight)) cost += CROSSING_COST;
    for (const obstacle of room.obstacles) {
      if (cost >= leastCost) break;
      cost += sharedArea(box, obstacle);
    }
    if (cost < leastCost) [best, leastCost] = [place, cost];
  }
  return best;
}

export function glide(from: Point, to: Point, elapsedSec: number): Point {
  const leftPt = pointsApart(from, to);
  if (leftPt === 0) return to;
  const eased = 1 - Math.exp(-LABEL_GLIDE.perSec * elapsedSec);
  const share = Math.min(eased, (LABEL_GLIDE.maxPtPerSec * elapsedSec) / leftPt);
  return { x: lerp(from.x, to.x, share), y: lerp(from.y, to.y, share) };
}
