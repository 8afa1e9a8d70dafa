'worklet';

import {
  LABEL_CHARACTER_PT,
  LABEL_HEIGHT_PT,
  LABEL_RANGE_PC,
  LABEL_ROWS_PT,
  LABEL_SETTLE_SEC,
  LABEL_SLACK_PT,
  MAX_LABELS,
} from '@/constants/labels';
import { toCameraFrame } from '@/models/camera';
import { isInPlainView } from '@/models/clearView';
import type { Eye } from '@/models/eye';
import { clamp } from '@/models/scalar';
import { type NamedStar, starsWithin } from '@/models/star';
import { dot } from '@/models/vec3';
import { type Box, grown, isOnScreen, type Point, project } from '@/models/viewport';

export interface Label {
  readonly name: string;
  readonly box: Box;
  /** Its place above or below its star, and how long it has held it. */
  readonly rowPt: number;
  readonly ageSec: number;
}

/** Labels keep inside `area` and off the `obstacles`. */
export interface LabelSpace {
  readonly area: Box;
  readonly obstacles: readonly Box[];
}

interface Sighting {
  readonly name: string;
  readonly at: Point;
  readonly distanceSq: number;
  readonly last: Label | undefined;
}

function nearestOnScreen(
  stars: readonly NamedStar[],
  { position, axes, viewport }: Eye,
  previous: readonly Label[],
): Sighting[] {
  const sightings: Sighting[] = [];
  for (const star of starsWithin(stars, position, LABEL_RANGE_PC)) {
    const local = toCameraFrame(star, position, axes);
    const at = project(local, viewport);
    const last = previous.find(({ name }) => name === star.name);
    if (at && isOnScreen(at, viewport, last ? 0 : LABEL_SLACK_PT)) {
      sightings.push({ name: star.name, at, distanceSq: dot(local, local), last });
    }
  }
  return sightings.sort((a, b) => a.distanceSq - b.distanceSq).slice(0, MAX_LABELS);
}

/** Centred on its star, but sliding along the screen's sides so that it is never cut. */
function boxFor({ name, at }: Sighting, rowPt: number, area: Box): Box {
  const width = name.length * LABEL_CHARACTER_PT;
  const x = clamp(at.x - width / 2, area.x, area.x + area.width - width);
  return { x, y: at.y + rowPt, width, height: LABEL_HEIGHT_PT };
}

/** A label that has just moved keeps its row while it can. */
function rowsToTry(last: Label | undefined): readonly number[] {
  return last && last.ageSec < LABEL_SETTLE_SEC ? [last.rowPt, ...LABEL_ROWS_PT] : LABEL_ROWS_PT;
}

/** Nearest first. A star with no free row near it goes without. */
export function placeLabels(
  stars: readonly NamedStar[],
  view: Eye,
  { area, obstacles }: LabelSpace,
  previous: readonly Label[],
  elapsedSec: number,
): Label[] {
  const labels: Label[] = [];
  const taken = [...obstacles];
  for (const sighting of nearestOnScreen(stars, view, previous)) {
    const { name, last } = sighting;
    for (const rowPt of rowsToTry(last)) {
      const box = boxFor(sighting, rowPt, area);
      const isHeld = last?.rowPt === rowPt;
      if (
        !isInPlainView(isHeld ? box : grown(box, LABEL_SLACK_PT), {
          area: { ...grown(area, LABEL_SLACK_PT), y: area.y, height: area.height },
          obstacles: taken,
        })
      )
        continue;
      labels.push({ name, box, rowPt, ageSec: isHeld ? last.ageSec + elapsedSec : 0 });
      taken.push(box);
      break;
    }
  }
  return labels;
}
