import { GAP_PT } from '@/constants/instruments';
import { isInPlainView } from '@/models/clearView';
import { type Box, grown, pointsApart } from '@/models/viewport';

/** Rounding must not make a box that was put beside another overlap it. */
const SLACK_PT = 0.01;

/** The place nearest to `wanted` that is inside `area` and a gap away from all that is taken. */
export function freePlaceNear(wanted: Box, area: Box, taken: readonly Box[]): Box | null {
  const { width, height } = wanted;
  const spaced = taken.map((box) => grown(box, GAP_PT));
  // The nearest place is the wanted one, or touches something across or down.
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
      if (best && pointsApart(place, wanted) >= pointsApart(best, wanted)) continue;
      if (isInPlainView(grown(place, -SLACK_PT), { area, obstacles: spaced })) best = place;
    }
  }
  return best;
}
