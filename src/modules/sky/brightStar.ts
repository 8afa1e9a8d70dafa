'worklet';

import { EDGE_MARGIN_PT } from '@/constants/sky';
import { ROUND_TEXELS } from '@/constants/sprites';
import { clamp } from '@/models/scalar';
import type { Point } from '@/models/viewport';

import { GLOW_FAINTNESS, ENLARGE_FAINTNESS } from './brightness';
import type { SpriteBatch } from './spriteBatch';
import type { Sprites } from './sprites';
import { GLOWING_SIZES, GLOWING_STEPS } from './starSizes';

// In all of these, `x` and `y` are from the middle of the screen, which is at `centre`.

/** How fast a large sprite may grow, in points for each point that its star comes on screen. */
const EDGE_GROWTH = 8;

/**
 * The share of a bright star's streak that lies behind the star. The brightest trail their whole
 * streak, so that its head meets the label and glare. The share falls to 0 at the screen's edge.
 */
export function shareBehindOf(
  faintness: number,
  x: number,
  y: number,
  lengthPt: number,
  centre: Point,
): number {
  const insidePt = Math.min(centre.x - Math.abs(x), centre.y - Math.abs(y));
  const prominence = (ENLARGE_FAINTNESS - faintness) / (ENLARGE_FAINTNESS - GLOW_FAINTNESS);
  return clamp(Math.min(prominence, (2 * insidePt) / lengthPt), 0, 1);
}

/**
 * Writes a glowing star's core and glow from `slot`, and returns the next free slot. Both shrink
 * as the star leaves the screen, so that they never pop.
 */
export function addBrightStar<Rect>(
  { rects, pool }: SpriteBatch<Rect>,
  slot: number,
  { rounds }: Sprites<Rect>,
  faintness: number,
  x: number,
  y: number,
  hasStreak: boolean,
  centre: Point,
): number {
  // Part of the star pass, where a comparison is far cheaper than a call to `Math`.
  const { x: centreX, y: centreY } = centre;
  const insideX = centreX - (x < 0 ? -x : x);
  const insideY = centreY - (y < 0 ? -y : y);
  const insidePt = (insideX < insideY ? insideX : insideY) + EDGE_MARGIN_PT;
  if (insidePt < 0) return slot;
  const maxSizePt = 2 * EDGE_MARGIN_PT + EDGE_GROWTH * insidePt;
  const sizes = GLOWING_SIZES[(Math.sqrt(faintness) * GLOWING_STEPS) | 0]!;
  let corePt = hasStreak ? sizes.streakCorePt : sizes.corePt;
  let { glowPt } = sizes;
  if (corePt > maxSizePt) corePt = maxSizePt;
  if (glowPt > maxSizePt) glowPt = maxSizePt;

  let next = slot;
  if (corePt > 0) {
    pool[next]!.set(
      corePt / ROUND_TEXELS.core,
      0,
      centreX + x - corePt / 2,
      centreY + y - corePt / 2,
    );
    rects[next++] = rounds.core;
  }
  pool[next]!.set(
    glowPt / ROUND_TEXELS.glow,
    0,
    centreX + x - glowPt / 2,
    centreY + y - glowPt / 2,
  );
  rects[next] = rounds.glow;
  return next + 1;
}
