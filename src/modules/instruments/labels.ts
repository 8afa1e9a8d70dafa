'worklet';

import {
  LABEL_CHARACTER_PT,
  LABEL_EDGE_FADE_PT,
  LABEL_FADE_SEC,
  LABEL_HEIGHT_PT,
  LABEL_PADDING_PT,
  LABEL_RANGE_PC,
  MAX_LABELS,
} from '@/constants/labels';
import { toCameraFrame } from '@/models/camera';
import { clamp } from '@/models/scalar';
import { type NamedStar, starsWithin } from '@/models/star';
import { dot } from '@/models/vec3';
import type { Viewpoint } from '@/models/viewpoint';
import { type Box, isOnScreen, type Point, project } from '@/models/viewport';

import { clearanceOf } from './clearance';
import { boxObstacle, type LabelContext, obstaclesFor, TOUCH_COST } from './labelObstacles';
import { choosePlace, glide, labelBox, offsetOf } from './labelPlace';

/** A new label starts partly visible, since in warp its star is gone in 0.3 s. */
const FIRST_ALPHA = 0.4;

export interface Label {
  readonly name: string;
  readonly star: Point;
  readonly box: Box;
  readonly alpha: number;
  /** Which of the places around its star it is gliding to. */
  readonly place: number;
  /** From its star to where its middle is now. */
  readonly offset: Point;
  readonly shownSec: number;
}

export interface Labels {
  readonly shown: readonly Label[];
  /** Hidden for now, but still in range. One that comes back does not fade in again. */
  readonly hidden: readonly Label[];
}

export const NO_LABELS: Labels = { shown: [], hidden: [] };

interface VisibleStar {
  readonly name: string;
  readonly at: Point;
  readonly distanceSq: number;
  readonly clearancePt: number;
}

function nearestInView(
  near: readonly NamedStar[],
  viewpoint: Viewpoint,
  context: LabelContext,
): VisibleStar[] {
  const visible: VisibleStar[] = [];
  const { x, y, z } = viewpoint.axes.forward;
  const shipDepth = dot(viewpoint.position, viewpoint.axes.forward);
  for (const star of near) {
    // Half of them are behind the ship, and are skipped without a call.
    if (star.x * x + star.y * y + star.z * z <= shipDepth) continue;
    const local = toCameraFrame(star, viewpoint.position, viewpoint.axes);
    const at = project(local, viewpoint.viewport);
    if (!at || !isOnScreen(at, viewpoint.viewport, 0)) continue;
    const clearancePt = clearanceOf(at, context.layout, context.temporaryPanels);
    if (clearancePt > 0) {
      visible.push({ name: star.name, at, distanceSq: dot(local, local), clearancePt });
    }
  }
  return visible.sort((a, b) => a.distanceSq - b.distanceSq).slice(0, MAX_LABELS);
}

/** Labels the stars that are in range and in view, nearest first. */
export function placeLabels(
  stars: readonly NamedStar[],
  viewpoint: Viewpoint,
  context: LabelContext,
  previous: Labels,
  elapsedSec: number,
): Labels {
  const near = starsWithin(stars, viewpoint.position, LABEL_RANGE_PC);
  if (near.length === 0) return NO_LABELS;
  const visible = nearestInView(near, viewpoint, context);
  const known = previous.shown.concat(previous.hidden);
  const { area } = context.layout.clearView;
  const obstacles = visible.length > 0 ? obstaclesFor(visible, context) : [];
  const shown: Label[] = [];

  visible.forEach(({ name, at, clearancePt }) => {
    const last = known.find((label) => label.name === name);
    const width = name.length * LABEL_CHARACTER_PT + 2 * LABEL_PADDING_PT;
    const size = { width, height: LABEL_HEIGHT_PT };
    const place = choosePlace(at, size, area, obstacles, last?.place ?? null);
    if (place === null) return;
    const goal = offsetOf(place, size);
    obstacles.push(boxObstacle(labelBox(at, goal, size, area), TOUCH_COST.clutter));

    const offset =
      last && previous.shown.includes(last) ? glide(last.offset, goal, elapsedSec) : goal;
    const shownSec = last ? last.shownSec + elapsedSec : 0;
    const fadedIn = clamp(shownSec / LABEL_FADE_SEC, FIRST_ALPHA, 1);
    const alpha = fadedIn * Math.min(1, clearancePt / LABEL_EDGE_FADE_PT);
    const box = labelBox(at, offset, size, area);
    shown.push({ name, star: at, box, alpha, place, offset, shownSec });
  });

  const isHidden = ({ name }: Label): boolean =>
    !shown.some((label) => label.name === name) && near.some((star) => star.name === name);
  return { shown, hidden: known.filter(isHidden) };
}
