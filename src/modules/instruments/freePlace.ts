import { GAP_PT } from '@/constants/instruments';
import { isInPlainView } from '@/models/clearView';
import { type Box, inflate, screenDistance } from '@/models/viewport';

/** Rounding must not make a box that was put beside another overlap it. */
const SLACK_PT = 0.01;

/** The place nearest to `wanted` that is inside `area` and a gap away from all that is taken. */
export function freePlaceNear(wanted: Box, area: Box, taken: readonly Box[]): Box | null {
  const { width, height } = wanted;
  const spaced = taken.map((box) => inflate(box, GAP_PT));
  // On each axis, the nearest free place is either as wanted, or against an edge or another box.
  const lefts = [wanted.x, area.x, area.x + area.width - width];
  const tops = [wanted.y, area.y, area.y + area.height - height];
  for (const box of spaced) {
    lefts.push(box.x - width, box.x + box.width);
    tops.push(box.y - height, box.y + box.height);
  }

  let best: Box | null = null;
  for (const x of lefts) {
    for (const y of tops) {
      const place = { x, y, width, height };
      if (best && screenDistance(place, wanted) >= screenDistance(best, wanted)) continue;
      if (isInPlainView(inflate(place, -SLACK_PT), { area, obstacles: spaced })) best = place;
    }
  }
  return best;
}
