'worklet';

import { addScaled, type Vec3 } from '@/models/vec3';

import { FAINTNESS_LIMIT } from './brightness';
import type { SkyView } from './skyView';
import type { Cell } from './starIndex';

/** Dotted with half a box's sides, this gives how far the box extends across an edge of the view. */
function extentAcross(axis: Vec3, forward: Vec3, edgePt: number): Vec3 {
  const { x, y, z } = addScaled(axis, forward, -edgePt);
  return { x: Math.abs(x), y: Math.abs(y), z: Math.abs(z) };
}

/** Writes each leaf that may show into `leaves`, and returns how many. */
export function cullLeaves<Rect>(index: Cell<Rect>, view: SkyView, leaves: Cell<Rect>[]): number {
  const { across, down, axes } = view;
  const { left, right, top, bottom } = view.edges;
  const { x: cameraX, y: cameraY, z: cameraZ } = view.position;
  const { x: acrossX, y: acrossY, z: acrossZ } = across;
  const { x: downX, y: downY, z: downZ } = down;
  const { x: aheadX, y: aheadY, z: aheadZ } = axes.forward;
  const { x: leftX, y: leftY, z: leftZ } = extentAcross(across, axes.forward, left);
  const { x: rightX, y: rightY, z: rightZ } = extentAcross(across, axes.forward, right);
  const { x: topX, y: topY, z: topZ } = extentAcross(down, axes.forward, top);
  const { x: bottomX, y: bottomY, z: bottomZ } = extentAcross(down, axes.forward, bottom);
  const reachGain = Math.sqrt(view.exposureCurve.limit / FAINTNESS_LIMIT);

  // Declared outside the loop, which is faster in Expo Go.
  let halfX, halfY, halfZ, dx, dy, dz, depth, x, y, range;
  let count = 0;
  let cell: Cell<Rect> | null = index;
  while (cell !== null) {
    ({ halfX, halfY, halfZ } = cell);
    dx = cell.x - cameraX;
    dy = cell.y - cameraY;
    dz = cell.z - cameraZ;
    depth = dx * aheadX + dy * aheadY + dz * aheadZ;
    x = dx * acrossX + dy * acrossY + dz * acrossZ;
    y = dx * downX + dy * downY + dz * downZ;
    range = cell.radius + cell.reach * reachGain;
    if (
      depth * left - x > halfX * leftX + halfY * leftY + halfZ * leftZ ||
      x - depth * right > halfX * rightX + halfY * rightY + halfZ * rightZ ||
      depth * top - y > halfX * topX + halfY * topY + halfZ * topZ ||
      y - depth * bottom > halfX * bottomX + halfY * bottomY + halfZ * bottomZ ||
      dx * dx + dy * dy + dz * dz > range * range
    ) {
      cell = cell.skip;
    } else {
      if (cell.stars !== null) leaves[count++] = cell;
      cell = cell.enter;
    }
  }
  return count;
}
