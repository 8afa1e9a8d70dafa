import type { PNG } from 'pngjs';

import { COLORS } from '@/constants/theme';
import { mixColors, type Rgb } from '@/models/color';
import { seededRandom } from '@/models/random';
import { smoothstep } from '@/models/scalar';

import { blankImage, paint, type Pixel } from './png';

/** Upper left, upper right, lower left and lower right. */
const FACET_COLORS = ['#fff3c2', '#ffd05a', '#ffbe2e', '#d98a0b'] as const;

const SIDE = 1024;
const EDGE = 0.004;

function rgb(hex: string): Rgb {
  const channel = (at: number): number => parseInt(hex.slice(at, at + 2), 16) / 255;
  return [channel(1), channel(3), channel(5)];
}

function over([r, g, b, below]: Pixel, color: Rgb, alpha: number): Pixel {
  const total = alpha + below * (1 - alpha);
  return [...mixColors([r, g, b], color, total === 0 ? 1 : alpha / total), total];
}

const inside = (distance: number): number => smoothstep(EDGE, -EDGE, distance);

const random = seededRandom(3);
const SPECKS = Array.from({ length: 26 }, () => ({
  x: 2 * random() - 1,
  y: 2 * random() - 1,
  radius: 0.005 + 0.012 * random() ** 2,
}));

function sky(u: number, v: number): Pixel {
  const night = over(
    [...rgb(COLORS.background), 1],
    [0.29, 0.13, 0.5],
    smoothstep(2, 0, Math.hypot(u + 0.6, v + 0.7)) * 0.7,
  );
  const nearest = Math.min(...SPECKS.map(({ x, y, radius }) => Math.hypot(u - x, v - y) - radius));
  return over(night, rgb(COLORS.text), inside(nearest));
}

/** The prize inside the radar's ring, within a circle of radius 1. */
function mark(below: Pixel, u: number, v: number): Pixel {
  const radius = Math.hypot(u, v);
  const glow = over(below, rgb(COLORS.gold), 0.5 * smoothstep(0.95, 0, radius) ** 2);
  const ring = over(glow, rgb(COLORS.gold), inside(Math.abs(radius - 0.94) - 0.035));
  const facet = FACET_COLORS[(u < 0 ? 0 : 1) + (v < 0 ? 0 : 2)]!;
  return over(ring, rgb(facet), inside((Math.abs(u) / 0.72 + Math.abs(v) - 0.62) / 2));
}

function icon(ground: (u: number, v: number) => Pixel, markRadius: number): PNG {
  const image = blankImage({ width: SIDE, height: SIDE });
  paint(image, { x: 0, y: 0, width: SIDE, height: SIDE }, (u, v) =>
    mark(ground(u, v), u / markRadius, v / markRadius),
  );
  return image;
}

export const appIcon = (): PNG => icon(sky, 0.7);

/** On a clear ground, and within the 61% that Android's masks always keep. */
export const adaptiveIcon = (): PNG => icon(() => [0, 0, 0, 0], 0.52);
