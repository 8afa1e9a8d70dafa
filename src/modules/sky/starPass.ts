'worklet';

import { STARS_PER_LEAF } from '@/constants/catalog';
import { FULL_STREAK_RADIUS_PT } from '@/constants/sky';
import { DOT, STREAK } from '@/constants/sprites';

import { FAINTNESS_LIMIT, SWELL_FAINTNESS } from './brightness';
import { cullLeaves } from './cull';
import type { SkyView } from './skyView';
import { addBrightStar, reserve, type SpriteBatch, trim } from './spriteBatch';
import type { StreakSprite } from './sprites';
import type { Cell, IndexedStar } from './starIndex';

/** A streak, a core and a glare for every star. */
const MAX_SPRITES_PER_LEAF = 3 * STARS_PER_LEAF;

/**
 * Culls, projects and chooses a sprite for every star, and fills `batch` with the result.
 *
 * This is the hot loop of the game, run by an interpreter, where a call costs as much as twenty
 * multiplications. So it is one function, and all that it reads is first copied into locals.
 */
export function starPass<Rect>(index: Cell<Rect>, view: SkyView, batch: SpriteBatch<Rect>): void {
  const { viewport, streakPt, faintnessFactor } = view;
  const { left, right, top, bottom } = view.edges;
  const { x: eyeX, y: eyeY, z: eyeZ } = view.position;
  const { x: acrossX, y: acrossY, z: acrossZ } = view.across;
  const { x: downX, y: downY, z: downZ } = view.down;
  const { x: aheadX, y: aheadY, z: aheadZ } = view.axes.forward;
  const { x: centreX, y: centreY } = viewport.centre;
  const { leaves, rects, pool } = batch;

  const limit = FAINTNESS_LIMIT;
  const swell = SWELL_FAINTNESS;
  const dotScale = DOT.sizePt / DOT.texels;
  const dotLeft = centreX - DOT.sizePt / 2;
  const dotTop = centreY - DOT.sizePt / 2;

  const { sqrt } = Math;
  const { shortestPt } = STREAK;
  const hasStreaks = streakPt >= shortestPt;
  const streakMiddle = STREAK.heightTexels / 2;
  const fullFlow = FULL_STREAK_RADIUS_PT;
  const lengthPerFlow = streakPt / fullFlow;
  const yawShift = view.curvature.yaw * viewport.focalLength;
  const pitchShift = view.curvature.pitch * viewport.focalLength;
  const yawStretch = view.curvature.yaw / viewport.focalLength;
  const pitchStretch = view.curvature.pitch / viewport.focalLength;

  const leafCount = cullLeaves(index, view, leaves);
  let slot = 0;
  for (let leaf = 0; leaf < leafCount; leaf++) {
    if (pool.length < slot + MAX_SPRITES_PER_LEAF) reserve(batch, slot + MAX_SPRITES_PER_LEAF);
    let next: IndexedStar<Rect> | null = leaves[leaf]!;
    do {
      // Every local is set before the first `continue`. Hermes would otherwise carry each one from
      // star to star, copying it at every branch, which nearly doubles the loop's time.
      // prettier-ignore
      let y = 0, faintness = 0, flowX = 0, flowY = 0, flow = 0, length = 0, texel = 0, cos = 0, sin = 0;
      let streak: StreakSprite<Rect> | null = null;
      const star: IndexedStar<Rect> = next;
      const dx = star.x - eyeX;
      const dy = star.y - eyeY;
      const dz = star.z - eyeZ;
      const depth = dx * aheadX + dy * aheadY + dz * aheadZ;
      let x = (dx * acrossX + dy * acrossY + dz * acrossZ) / depth;
      next = star.next;
      if (x < left || x > right) continue;
      y = (dx * downX + dy * downY + dz * downZ) / depth;
      if (y < top || y > bottom || depth <= 0) continue;
      faintness = (dx * dx + dy * dy + dz * dz) * star.dimness * faintnessFactor;
      if (faintness >= limit) continue;

      if (hasStreaks) {
        // The star's velocity on the screen, times depth over speed: (x, y) when flying straight.
        flowX = x - depth * (yawShift + x * (x * yawStretch - y * pitchStretch));
        flowY = y + depth * (pitchShift - y * (x * yawStretch - y * pitchStretch));
        flow = sqrt(flowX * flowX + flowY * flowY);
        length = flow < fullFlow ? flow * lengthPerFlow : streakPt;
        if (length >= shortestPt) {
          streak = star.sprites.streaks[faintness | 0]![length | 0]!;
          texel = length / (flow * streak.lengthTexels);
          cos = flowX * texel;
          sin = flowY * texel;
          pool[slot]!.set(
            cos,
            sin,
            centreX + x + sin * streakMiddle,
            centreY + y - cos * streakMiddle,
          );
          rects[slot] = streak.rect;
          slot += 1;
          if (faintness >= swell) continue;
          x += cos * streak.lengthTexels;
          y += sin * streak.lengthTexels;
        }
      }

      if (faintness >= swell) {
        pool[slot]!.set(dotScale, 0, dotLeft + x, dotTop + y);
        rects[slot] = star.sprites.dots[faintness | 0]!;
        slot += 1;
      } else {
        slot = addBrightStar(batch, slot, star.sprites, faintness, x, y, viewport);
      }
    } while (next !== null);
  }
  trim(batch, slot);
}
