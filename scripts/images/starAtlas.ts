import type { PNG } from 'pngjs';

import { DOT, STREAK, TINTS } from '@/constants/sprites';
import { mixColors, type Rgb } from '@/models/color';
import { smoothstep } from '@/models/scalar';
import type { Star } from '@/models/star';
import { tintLayout, tintOf } from '@/modules/sky/atlasLayout';

import { blankImage, paint, type Pixel } from './png';

/** No narrower, or a star would twinkle as it crosses the pixels of a low-density screen. */
const SIGMA_PT = 0.6;
/** Light over 1 clips, which flattens a core's top and so sharpens its edge. */
const PEAK_LIGHT = 2.2;
const WHITE: Rgb = [1, 1, 1];

function meanColor(stars: readonly Star[]): Rgb {
  const mean = (channel: 'r' | 'g' | 'b'): number =>
    stars.reduce((sum, star) => sum + star[channel], 0) / stars.length / 255;
  return [mean('r'), mean('g'), mean('b')];
}

const gaussian = (offsetPt: number): number => Math.exp(-0.5 * (offsetPt / SIGMA_PT) ** 2);

/** Steep, so that constellations stand out, but with a toe that keeps the faintest stars visible. */
function peakAt(level: number, levels: number): number {
  const brightness = (level + 0.5) / levels;
  return PEAK_LIGHT * (0.12 * brightness + 0.88 * brightness ** 3);
}

/** Clipped light whitens the very middle, and leaves the rim in the star's own colour. */
function shine(color: Rgb, light: number): Pixel {
  return [...mixColors(color, WHITE, 0.4 * smoothstep(1, PEAK_LIGHT, light)), light];
}

function spot(color: Rgb, peak: number): (u: number, v: number) => Pixel {
  return (u, v) => shine(color, peak * gaussian((Math.hypot(u, v) * DOT.sizePt) / 2));
}

function glare(color: Rgb): (u: number, v: number) => Pixel {
  return (u, v) => {
    const radius = Math.hypot(u, v);
    return [...color, (0.6 * smoothstep(0.97, 0.2, radius)) / (1 + (radius / 0.16) ** 2)];
  };
}

/** Brightest at its head, and fading to nothing at its tail. */
function streak(color: Rgb, peak: number, lengthPt: number): (u: number, v: number) => Pixel {
  const tip = Math.min(1, 3 / lengthPt);
  return (u, v) => {
    const along = smoothstep(-1, 1 - tip, u) * smoothstep(1, 1 - tip, u);
    const offsetPt = (v * STREAK.heightTexels) / STREAK.texelsPerPt / 2;
    return shine(color, peak * along * gaussian(offsetPt));
  };
}

/** Each tint is the mean colour of the catalog stars that use it. */
export function starAtlas(stars: readonly Star[]): PNG {
  const last = tintLayout(TINTS - 1)
    .streaks.flat()
    .at(-1)!;
  const image = blankImage({ width: last.x + last.width, height: last.y + last.height });
  for (let tint = 0; tint < TINTS; tint++) {
    const color = meanColor(stars.filter(({ r, b }) => tintOf(r - b) === tint));
    const layout = tintLayout(tint);
    paint(image, layout.glare, glare(color));
    paint(image, layout.core, spot(color, PEAK_LIGHT));
    layout.dots.forEach((box, level) => paint(image, box, spot(color, peakAt(level, DOT.levels))));
    layout.streaks.forEach((row, level) => {
      const peak = peakAt(level, STREAK.levels);
      for (const box of row) paint(image, box, streak(color, peak, box.width / STREAK.texelsPerPt));
    });
  }
  return image;
}
