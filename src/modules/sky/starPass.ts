'worklet';

import { FAINTNESS_LIMIT, faintnessFactor, SWELL_FAINTNESS } from './brightness';
import type { SkyView } from './skyView';
import { addBrightStar, reserve, type SpriteBatch, trim } from './spriteBatch';
import type { Cell } from './starIndex';

import { STARS_PER_LEAF } from '@/constants/catalog';
import { FULL_STREAK_RADIUS_PT } from '@/constants/sky';
import { DOT, STREAK } from '@/constants/sprites';
import { addScaled, scale, type Vec3 } from '@/models/vec3';

/** A streak, a core and a glare for every star. */
const MAX_SPRITES_PER_LEAF = 3 * STARS_PER_LEAF;

/** Dotted with half a box's sides, this gives how far the box extends across an edge of the view. */
function extentAcross(axis: Vec3, forward: Vec3, edgePt: number): Vec3 {
  const { x, y, z } = addScaled(axis, forward, -edgePt);
  return { x: Math.abs(x), y: Math.abs(y), z: Math.abs(z) };
}

/**
 * Culls, projects and chooses a sprite for every star, and fills `batch` with the result.
 *
 * This is the hot loop of the game, run by an interpreter, where a call costs as much as thirty
 * multiplications. So it is one function, and all that it reads is first copied into locals.
 */
export function starPass<Rect>(index: Cell<Rect>, view: SkyView, batch: SpriteBatch<Rect>): void {
  const { viewport, axes, streakPt } = view;
  const { centre, focalLength } = viewport;
  const { left, right, top, bottom } = view.edges;
  const { x: eyeX, y: eyeY, z: eyeZ } = view.position;
  const { rects, pool } = batch;

  // Scaled so that a dot product over depth is in points from the middle of the screen.
  const across = scale(axes.right, focalLength);
  const down = scale(axes.up, -focalLength);
  const { x: acrossX, y: acrossY, z: acrossZ } = across;
  const { x: downX, y: downY, z: downZ } = down;
  const { x: aheadX, y: aheadY, z: aheadZ } = axes.forward;
  const { x: leftX, y: leftY, z: leftZ } = extentAcross(across, axes.forward, left);
  const { x: rightX, y: rightY, z: rightZ } = extentAcross(across, axes.forward, right);
  const { x: topX, y: topY, z: topZ } = extentAcross(down, axes.forward, top);
  const { x: bottomX, y: bottomY, z: bottomZ } = extentAcross(down, axes.forward, bottom);

  const exposure = faintnessFactor(view.exposureMag);
  const reachGain = 1 / Math.sqrt(exposure);
  const limit = FAINTNESS_LIMIT;
  const swell = SWELL_FAINTNESS;
  const dotScale = DOT.sizePt / DOT.texels;
  const dotLeft = centre.x - DOT.sizePt / 2;
  const dotTop = centre.y - DOT.sizePt / 2;

  const sqrt = Math.sqrt;
  const { x: centreX, y: centreY } = centre;
  const { shortestPt } = STREAK;
  const hasStreaks = streakPt >= shortestPt;
  const streakMiddle = STREAK.heightTexels / 2;
  const fullFlow = FULL_STREAK_RADIUS_PT;
  const lengthPerFlow = streakPt / fullFlow;
  const yawShift = view.curvature.yaw * focalLength;
  const pitchShift = view.curvature.pitch * focalLength;
  const yawStretch = view.curvature.yaw / focalLength;
  const pitchStretch = view.curvature.pitch / focalLength;

  let slot = 0;
  let cell: Cell<Rect> | null = index;
  while (cell !== null) {
    const { halfX, halfY, halfZ } = cell;
    const cellX = cell.x - eyeX;
    const cellY = cell.y - eyeY;
    const cellZ = cell.z - eyeZ;
    const cellAhead = cellX * aheadX + cellY * aheadY + cellZ * aheadZ;
    const cellAcross = cellX * acrossX + cellY * acrossY + cellZ * acrossZ;
    const cellDown = cellX * downX + cellY * downY + cellZ * downZ;
    const range: number = cell.radius + cell.reach * reachGain;
    if (
      cellAhead * left - cellAcross > halfX * leftX + halfY * leftY + halfZ * leftZ ||
      cellAcross - cellAhead * right > halfX * rightX + halfY * rightY + halfZ * rightZ ||
      cellAhead * top - cellDown > halfX * topX + halfY * topY + halfZ * topZ ||
      cellDown - cellAhead * bottom > halfX * bottomX + halfY * bottomY + halfZ * bottomZ ||
      cellX * cellX + cellY * cellY + cellZ * cellZ > range * range
    ) {
      cell = cell.skip;
      continue;
    }

    if (pool.length < slot + MAX_SPRITES_PER_LEAF) reserve(batch, slot + MAX_SPRITES_PER_LEAF);
    for (let star = cell.stars; star !== null; star = star.next) {
      const dx = star.x - eyeX;
      const dy = star.y - eyeY;
      const dz = star.z - eyeZ;
      const depth = dx * aheadX + dy * aheadY + dz * aheadZ;
      if (depth <= 0) continue;
      let x = (dx * acrossX + dy * acrossY + dz * acrossZ) / depth;
      if (x < left || x > right) continue;
      let y = (dx * downX + dy * downY + dz * downZ) / depth;
      if (y < top || y > bottom) continue;
      const faintness = (dx * dx + dy * dy + dz * dz) * star.dimness * exposure;
      if (faintness >= limit) continue;

      if (hasStreaks) {
        // The star's velocity on the screen, times depth over speed: (x, y) when flying straight.
        const stretch = 1 - depth * (x * yawStretch - y * pitchStretch);
        const flowX = x * stretch - depth * yawShift;
        const flowY = y * stretch + depth * pitchShift;
        const flow = sqrt(flowX * flowX + flowY * flowY);
        const length = flow < fullFlow ? flow * lengthPerFlow : streakPt;
        if (length >= shortestPt) {
          const streak = star.sprites.streaks[faintness | 0]![length | 0]!;
          const toSprite = length / (flow * streak.lengthTexels);
          const cos = flowX * toSprite;
          const sin = flowY * toSprite;
          pool[slot]!.set(
            cos,
            sin,
            centreX + x + sin * streakMiddle,
            centreY + y - cos * streakMiddle,
          );
          rects[slot++] = streak.rect;
          if (faintness >= swell) continue;
          x += cos * streak.lengthTexels;
          y += sin * streak.lengthTexels;
        }
      }

      if (faintness >= swell) {
        pool[slot]!.set(dotScale, 0, dotLeft + x, dotTop + y);
        rects[slot++] = star.sprites.dots[faintness | 0]!;
      } else {
        slot = addBrightStar(batch, slot, star.sprites, faintness, x, y, viewport);
      }
    }
    cell = cell.enter;
  }
  trim(batch, slot);
}
