import { createNoise2D } from 'simplex-noise';

import { MAX_STREAK_PT } from '@/constants/sky';
import { DOT, STREAK } from '@/constants/sprites';
import { mixColors, type Rgb } from '@/models/color';
import { seededRandom } from '@/models/random';
import { lerp, smoothstep } from '@/models/scalar';
import type { RoundName } from '@/modules/sky/atlasLayout';

import type { Pixel } from './png';

/** A sprite's light, from −1 to 1 across and down its box. */
type Shape = (u: number, v: number) => Pixel;

/** No narrower, or a star would twinkle as it crosses the pixels of a low-density screen. */
const SIGMA_PT = 0.6;
/** Light over 1 clips, which flattens a core's top and so sharpens its edge. */
const PEAK_LIGHT = 2.2;
/** A streak spreads its star's light, so the longest keep only this much of their peak. */
const LONG_STREAK_LIGHT = 0.33;
const STREAK_HALF_WIDTH_PT = STREAK.heightTexels / STREAK.texelsPerPt / 2;
const WHITE: Rgb = [1, 1, 1];

const noise = createNoise2D(seededRandom(1));
const gaussian = (offsetPt: number): number => Math.exp(-0.5 * (offsetPt / SIGMA_PT) ** 2);
/** Takes a round sprite to nothing inside its square. */
const rim = (radius: number): number => smoothstep(0.97, 0.2, radius);

/** The same hue, richer. Layers of light wash a colour out, so each starts deeper than its star. */
function deepened([red, green, blue]: Rgb, power: number): Rgb {
  return [red ** power, green ** power, blue ** power];
}

/** Steep, so that constellations stand out, but with a toe that keeps the faintest stars visible. */
function peakAt(brightness: number): number {
  return PEAK_LIGHT * (0.12 * brightness + 0.88 * brightness ** 3);
}

/** Clipped light whitens the very middle, and leaves the rim in the star's own colour. */
function shine(color: Rgb, light: number): Pixel {
  return [...mixColors(color, WHITE, 0.4 * smoothstep(1, PEAK_LIGHT, light)), light];
}

export function dot(color: Rgb, brightness: number): Shape {
  return (u, v) => shine(color, peakAt(brightness) * gaussian((Math.hypot(u, v) * DOT.sizePt) / 2));
}

/** Brightest at its head, and fading to nothing at its tail. */
export function streak(color: Rgb, brightness: number, lengthPt: number): Shape {
  const tip = Math.min(1, 3 / lengthPt);
  const peak = peakAt(brightness) * lerp(1, LONG_STREAK_LIGHT, lengthPt / MAX_STREAK_PT);
  return (u, v) => {
    const along = smoothstep(-1, 1 - tip, u) * smoothstep(1, 1 - tip, u);
    return shine(color, peak * along * gaussian(v * STREAK_HALF_WIDTH_PT));
  };
}

/** Starts at its star, and tapers to a point. */
export function ray(color: Rgb): Shape {
  return (u, v) => {
    const left = (1 - u) / 2;
    const across = gaussian((v * STREAK_HALF_WIDTH_PT) / lerp(0.6, 1, left));
    return [...deepened(color, 1.3), 0.8 * smoothstep(-1, -0.9, u) * left ** 2 * across];
  };
}

/** Light that falls to half at `halfRadius`, and has a long skirt. */
function haze(color: Rgb, peak: number, halfRadius: number): Shape {
  return (u, v) => {
    const radius = Math.hypot(u, v);
    return [...color, (peak * rim(radius)) / (1 + (radius / halfRadius) ** 2)];
  };
}

/** Streamers of uneven length. */
function corona(color: Rgb): Shape {
  return (u, v) => {
    const radius = Math.hypot(u, v);
    const around = (waves: number): number => noise((waves * u) / radius, (waves * v) / radius);
    // Near the middle the fine ones would be narrower than a texel.
    const fine = smoothstep(0.15, 0.55, radius) * around(4.5);
    const streamer = smoothstep(-0.8, 1, 0.6 * around(1.8) + 0.6 * fine);
    const reach = lerp(0.5, 0.97, streamer);
    const strength = lerp(0.6, streamer, smoothstep(0.05, 0.35, radius));
    return [...deepened(color, 1.5), 0.5 * strength * Math.max(0, 1 - radius / reach) ** 2];
  };
}

/** The star's own face, darker toward its limb, in a rim of light. */
function disc(color: Rgb): Shape {
  return (u, v) => {
    const radius = Math.hypot(u, v);
    const face = smoothstep(0.66, 0.5, radius);
    const hue = deepened(color, lerp(0.45, 1.8, smoothstep(0.15, 0.7, radius)));
    return [...hue, 0.9 * face + 0.55 * (1 - face) * smoothstep(0.97, 0.45, radius)];
  };
}

export const ROUNDS: Record<RoundName, (color: Rgb) => Shape> = {
  core: (color) => dot(color, 1),
  glow: (color) => haze(deepened(color, 1.6), 0.6, 0.16),
  halo: (color) => haze(deepened(color, 2.2), 0.3, 0.3),
  corona,
  disc,
};
