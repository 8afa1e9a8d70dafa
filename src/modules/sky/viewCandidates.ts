'worklet';

import { VIEW_SEARCH_MARGIN } from '@/constants/sky';
import { toCameraFrame } from '@/models/camera';
import { addScaled, dot, length, ORIGIN, scale, subtract, type Vec3 } from '@/models/vec3';

import { faintnessAt, magnitudeOf } from './brightness';
import { type Candidates, findStars, type StarSearch } from './findStars';
import type { SkyView } from './skyView';
import type { Cell } from './starIndex';

/** The planes need no room for travel, since the ship only flies deeper between them. */
function searchAround({ position, across, down, axes, edges, exposureCurve }: SkyView): StarSearch {
  const { edgePt, travelPc, mag } = VIEW_SEARCH_MARGIN;
  /** The plane through the line at `atPt` along a screen axis, facing up that axis or down it. */
  const planeAt = (axis: Vec3, atPt: number, facing: 1 | -1): Vec3 => {
    const normal = addScaled(axis, axes.forward, -atPt);
    return scale(normal, facing / length(normal));
  };
  return {
    origin: position,
    planes: [
      planeAt(across, edges.left - edgePt, 1),
      planeAt(across, edges.right + edgePt, -1),
      planeAt(down, edges.top - edgePt, 1),
      planeAt(down, edges.bottom + edgePt, -1),
    ],
    maxFaintness: faintnessAt(magnitudeOf(exposureCurve.limit) + mag),
    travelPc,
  };
}

/** Tests the one corner of the view that leans farthest toward the plane's outside. */
function looksInside(plane: Vec3, { axes, edges, viewport }: SkyView): boolean {
  const normal = toCameraFrame(plane, ORIGIN, axes);
  const corner = {
    x: normal.x > 0 ? edges.left : edges.right,
    y: normal.y > 0 ? -edges.bottom : -edges.top,
    z: viewport.focalLength,
  };
  return dot(normal, corner) >= 0;
}

function covers({ origin, planes, maxFaintness, travelPc }: StarSearch, view: SkyView): boolean {
  const travel = subtract(view.position, origin);
  return (
    view.exposureCurve.limit <= maxFaintness &&
    length(travel) <= travelPc &&
    planes.every((plane) => dot(plane, travel) >= 0 && looksInside(plane, view))
  );
}

/** The stars that can show in a slightly wider view. The last list serves until the view leaves it. */
export function viewCandidatesFor<Rect>(
  index: Cell<Rect>,
  view: SkyView,
  last?: Candidates<Rect>,
): Candidates<Rect> {
  return last && covers(last.search, view) ? last : findStars(index, searchAround(view));
}
