'worklet';

import {
  REDUCED_GLARE_SCALE,
  GLARE_CURVE,
  GLARE_FOCAL_LENGTH_PT,
  GLARE_MIN_SEC,
  GLARE_MAG,
  GLARE_RAYS,
  GLARE_LAYERS,
} from '@/constants/glare';
import { MAX_STREAK_PT } from '@/constants/sky';
import { ROUND_TEXELS, STREAK } from '@/constants/sprites';
import { clamp, FULL_TURN_RAD, RAD_PER_DEG } from '@/models/scalar';

import { magnitudeOf } from './brightness';
import { GLARE_FAINTNESS } from './glareCandidates';
import type { SkyView } from './skyView';
import type { SpriteBatch } from './spriteBatch';
import type { Sprites } from './sprites';
import type { IndexedStar } from './starIndex';

interface Glare {
  /** On the screen, or near enough to light it. */
  readonly x: number;
  readonly y: number;
  readonly strength: number;
  /** Scales every part. */
  readonly zoom: number;
  /** Follows the star across the screen, and turns the coronas so that they shimmer. */
  readonly swirlRad: number;
}

const RAYS = GLARE_RAYS.flatMap(({ count, firstDeg, minStrength, fullPt }) =>
  Array.from({ length: count }, (_, index) => {
    const angle = firstDeg * RAD_PER_DEG + (index * FULL_TURN_RAD) / count;
    return { minStrength, fullPt, cos: Math.cos(angle), sin: Math.sin(angle) };
  }),
);
const MAX_PARTS = GLARE_LAYERS.length + RAYS.length;
/** No part reaches farther from its star than this, times the glare's strength. */
const REACH_PT = Math.max(
  ...GLARE_LAYERS.map(({ fullPt }) => fullPt / 2),
  ...GLARE_RAYS.map(({ fullPt }) => fullPt),
);

function strengthOf(faintness: number): number {
  const { start, full } = GLARE_MAG;
  return clamp((start - magnitudeOf(faintness)) / (start - full), 0, 1) ** GLARE_CURVE;
}

function addRounds<Rect>(
  { rects, pool }: SpriteBatch<Rect>,
  firstSlot: number,
  { rounds }: Sprites<Rect>,
  { x, y, strength, zoom, swirlRad }: Glare,
): number {
  let slot = firstSlot;
  for (const { sprite, minStrength, fullPt, swirl } of GLARE_LAYERS) {
    if (strength <= minStrength) continue;
    const half = ROUND_TEXELS[sprite] / 2;
    const scale =
      (zoom * fullPt * (strength - minStrength)) / (1 - minStrength) / ROUND_TEXELS[sprite];
    const cos = scale * Math.cos(swirl * swirlRad);
    const sin = scale * Math.sin(swirl * swirlRad);
    pool[slot]!.set(cos, sin, x - half * (cos - sin), y - half * (sin + cos));
    rects[slot++] = rounds[sprite];
  }
  return slot;
}

function addRays<Rect>(
  { rects, pool }: SpriteBatch<Rect>,
  firstSlot: number,
  { rays }: Sprites<Rect>,
  { x, y, strength, zoom }: Glare,
): number {
  const middle = STREAK.heightTexels / 2;
  let slot = firstSlot;
  for (const { minStrength, fullPt, cos, sin } of RAYS) {
    if (strength <= minStrength) break;
    const lengthPt = (zoom * fullPt * (strength - minStrength)) / (1 - minStrength);
    const { rect, lengthTexels } = rays[Math.min(MAX_STREAK_PT, lengthPt) | 0]!;
    const scale = lengthPt / lengthTexels;
    pool[slot]!.set(scale * cos, scale * sin, x + scale * sin * middle, y - scale * cos * middle);
    rects[slot++] = rect;
  }
  return slot;
}

/**
 * Starts the batch with the glares of near stars, and returns the next free slot. A glare follows
 * true magnitude, not exposure, and still lights the screen when its star is just off it.
 */
export function addGlares<Rect>(
  batch: SpriteBatch<Rect>,
  stars: readonly IndexedStar<Rect>[],
  { position, axes: { forward }, across, down, viewport, speed, motionScale }: SkyView,
): number {
  const { centre, focalLength } = viewport;
  const isReduced = motionScale < 1;
  const zoom = ((isReduced ? REDUCED_GLARE_SCALE : 1) * focalLength) / GLARE_FOCAL_LENGTH_PT;
  const minDistanceSq = ((speed * GLARE_MIN_SEC) / motionScale) ** 2;
  // At least half of the batch is left for the stars themselves.
  const lastSlot = batch.pool.length / 2 - MAX_PARTS;

  let slot = 0;
  for (const star of stars) {
    const dx = star.x - position.x;
    const dy = star.y - position.y;
    const dz = star.z - position.z;
    const depth = dx * forward.x + dy * forward.y + dz * forward.z;
    const faintness = (dx * dx + dy * dy + dz * dz + minDistanceSq) * star.faintnessPerPcSq;
    if (depth <= 0 || faintness >= GLARE_FAINTNESS || slot > lastSlot) continue;

    const x = (dx * across.x + dy * across.y + dz * across.z) / depth;
    const y = (dx * down.x + dy * down.y + dz * down.z) / depth;
    const strength = strengthOf(faintness);
    const reachPt = zoom * REACH_PT * strength;
    if (Math.abs(x) > centre.x + reachPt || Math.abs(y) > centre.y + reachPt) continue;

    const swirlRad = isReduced ? 0 : (x + y) / focalLength;
    const glare = { x: centre.x + x, y: centre.y + y, strength, zoom, swirlRad };
    slot = addRays(batch, addRounds(batch, slot, star.sprites, glare), star.sprites, glare);
  }
  return slot;
}
