'worklet';

import { EDGE_MARGIN_PT, FULL_STREAK_RADIUS_PT } from '@/constants/sky';
import { DOT, ROUND_TEXELS, STREAK } from '@/constants/sprites';

import { FAINTNESS_LIMIT, GLOW_FAINTNESS, ENLARGE_FAINTNESS } from './brightness';
import { addBrightStar, shareBehindOf } from './brightStar';
import type { SkyView } from './skyView';
import { type SpriteBatch, setSpriteCount } from './spriteBatch';
import type { IndexedStar } from './starIndex';
import { CORE_SIZES_PT, CORE_STEPS } from './starSizes';

/** A streak, a core and a glow. */
const MAX_SPRITES_PER_STAR = 3;

/**
 * Projects the candidates, chooses a sprite for each that shows, and fills `batch` from `firstSlot`
 * with the result. Returns whether they all fitted.
 *
 * This is the hot loop of the game, run by an interpreter, where a call costs as much as twenty
 * multiplications. So it is one function, and all that it reads is first copied into locals.
 */
export function starPass<Rect>(
  candidates: readonly IndexedStar<Rect>[],
  view: SkyView,
  batch: SpriteBatch<Rect>,
  firstSlot: number,
): boolean {
  const { streakPt } = view;
  const { centre, focalLength } = view.viewport;
  const { gain, cutoff } = view.exposureCurve;
  const { left, right, top, bottom } = view.edges;
  const { x: cameraX, y: cameraY, z: cameraZ } = view.position;
  const { x: acrossX, y: acrossY, z: acrossZ } = view.across;
  const { x: downX, y: downY, z: downZ } = view.down;
  const { x: aheadX, y: aheadY, z: aheadZ } = view.axes.forward;
  const { x: centreX, y: centreY } = centre;
  const { rects, pool } = batch;

  const { sqrt } = Math;
  const coreScale = 1 / ROUND_TEXELS.core;
  const dotScale = DOT.sizePt / DOT.texels;
  const dotLeft = centreX - DOT.sizePt / 2;
  const dotTop = centreY - DOT.sizePt / 2;

  const { shortestPt } = STREAK;
  const hasStreaks = streakPt >= shortestPt;
  const middle = STREAK.heightTexels / 2;
  const sideX = centreX + EDGE_MARGIN_PT;
  const sideY = centreY + EDGE_MARGIN_PT;
  const lengthPerFlow = streakPt / FULL_STREAK_RADIUS_PT;
  const yawShift = view.curvature.yaw * focalLength;
  const pitchShift = view.curvature.pitch * focalLength;
  const yawStretch = view.curvature.yaw / focalLength;
  const pitchStretch = view.curvature.pitch / focalLength;

  // Declared once: Expo Go evaluates worklets unoptimised, and gives each block's locals a heap cell.
  let dx, dy, dz, depth, x, y, faintness, squared, corePt, star;
  let stretch, flowX, flowY, flow, length, runX, runY, shareBehind, streak, cos, sin;

  const lastSlot = pool.length - MAX_SPRITES_PER_STAR;
  const candidateCount = candidates.length;
  let slot = firstSlot;
  let starCount = 0;
  let at = 0;
  for (; at < candidateCount && slot <= lastSlot; at++) {
    star = candidates[at]!;
    dx = star.x - cameraX;
    dy = star.y - cameraY;
    dz = star.z - cameraZ;
    depth = dx * aheadX + dy * aheadY + dz * aheadZ;
    x = (dx * acrossX + dy * acrossY + dz * acrossZ) / depth;
    if (x < left || x > right) continue;
    y = (dx * downX + dy * downY + dz * downZ) / depth;
    if (y < top || y > bottom || depth <= 0) continue;
    faintness = (dx * dx + dy * dy + dz * dz) * star.faintnessPerPcSq;
    squared = faintness * faintness;
    faintness *= gain + cutoff * squared * squared;
    if (faintness >= FAINTNESS_LIMIT) continue;
    starCount += 1;

    if (hasStreaks) {
      // The star's velocity on the screen, times depth over speed: (x, y) when flying straight.
      stretch = x * yawStretch - y * pitchStretch;
      flowX = x - depth * (yawShift + x * stretch);
      flowY = y + depth * (pitchShift - y * stretch);
      flow = sqrt(flowX * flowX + flowY * flowY);
      length = flow < FULL_STREAK_RADIUS_PT ? flow * lengthPerFlow : streakPt;
      if (length >= shortestPt) {
        runX = (flowX * length) / flow;
        runY = (flowY * length) / flow;
        if (x > sideX ? x + runX > sideX : x < -sideX && x + runX < -sideX) continue;
        if (y > sideY ? y + runY > sideY : y < -sideY && y + runY < -sideY) continue;
        if (faintness < ENLARGE_FAINTNESS) {
          if (faintness < GLOW_FAINTNESS) {
            slot = addBrightStar(batch, slot, star.sprites, faintness, x, y, true, centre);
          }
          shareBehind = shareBehindOf(faintness, x, y, length, centre);
          x -= runX * shareBehind;
          y -= runY * shareBehind;
        }
        streak = star.sprites.streaks[faintness | 0]![length | 0]!;
        cos = runX / streak.lengthTexels;
        sin = runY / streak.lengthTexels;
        pool[slot]!.set(cos, sin, centreX + x + sin * middle, centreY + y - cos * middle);
        rects[slot] = streak.rect;
        slot += 1;
        continue;
      }
    }

    if (faintness >= ENLARGE_FAINTNESS) {
      pool[slot]!.set(dotScale, 0, dotLeft + x, dotTop + y);
      rects[slot++] = star.sprites.dots[faintness | 0]!;
    } else if (faintness >= GLOW_FAINTNESS) {
      corePt = CORE_SIZES_PT[(faintness * CORE_STEPS) | 0]!;
      pool[slot]!.set(corePt * coreScale, 0, centreX + x - corePt / 2, centreY + y - corePt / 2);
      rects[slot++] = star.sprites.rounds.core;
    } else {
      slot = addBrightStar(batch, slot, star.sprites, faintness, x, y, false, centre);
    }
  }
  setSpriteCount(batch, slot);
  batch.starCount = starCount;
  return slot <= lastSlot;
}
