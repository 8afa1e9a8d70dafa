'worklet';

import type { SkyView } from './skyView';

import {
  LABEL_CHARACTER_PT,
  LABEL_HEIGHT_PT,
  LABEL_RANGE_PC,
  LABEL_ROWS_PT,
  LABEL_SETTLE_SEC,
  MAX_LABELS,
} from '@/constants/labels';
import { toCameraFrame } from '@/models/camera';
import { clamp } from '@/models/scalar';
import { type NamedStar, starsWithin } from '@/models/star';
import { dot } from '@/models/vec3';
import { type Box, isOnScreen, overlaps, type Point, project } from '@/models/viewport';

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
}

function nearestOnScreen(
  stars: readonly NamedStar[],
  { position, axes, viewport }: SkyView,
): Sighting[] {
  const sightings: Sighting[] = [];
  for (const star of starsWithin(stars, position, LABEL_RANGE_PC)) {
    const local = toCameraFrame(star, position, axes);
    const at = project(local, viewport);
    if (at && isOnScreen(at, viewport)) {
      sightings.push({ name: star.name, at, distanceSq: dot(local, local) });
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

/** A label that has just moved keeps its row while it can, so that it never flickers between two. */
function rowsToTry(last: Label | undefined): readonly number[] {
  return last && last.ageSec < LABEL_SETTLE_SEC ? [last.rowPt, ...LABEL_ROWS_PT] : LABEL_ROWS_PT;
}

/** Nearest first. A star with no free row near it goes without. */
export function placeLabels(
  stars: readonly NamedStar[],
  view: SkyView,
  { area, obstacles }: LabelSpace,
  previous: readonly Label[],
  elapsedSec: number,
): Label[] {
  const labels: Label[] = [];
  const taken = [...obstacles];
  for (const sighting of nearestOnScreen(stars, view)) {
    const last = previous.find(({ name }) => name === sighting.name);
    for (const rowPt of rowsToTry(last)) {
      const box = boxFor(sighting, rowPt, area);
      const isInside = box.y >= area.y && box.y + box.height <= area.y + area.height;
      if (!isInside || taken.some((other) => overlaps(box, other))) continue;
      const ageSec = last?.rowPt === rowPt ? last.ageSec + elapsedSec : 0;
      labels.push({ name: sighting.name, box, rowPt, ageSec });
      taken.push(box);
      break;
    }
  }
  return labels;
}
