import type { PNG } from 'pngjs';

import { DOT, STREAK, TINTS } from '@/constants/sprites';
import type { Rgb } from '@/models/color';
import type { Star } from '@/models/star';
import type { Box } from '@/models/viewport';
import { tintLayout, tintOf } from '@/modules/sky/atlasLayout';

import { blankImage, paint } from './png';
import { dot, ray, ROUNDS, streak } from './starShapes';

function meanColor(stars: readonly Star[]): Rgb {
  const mean = (channel: 'r' | 'g' | 'b'): number =>
    stars.reduce((sum, star) => sum + star[channel], 0) / stars.length / 255;
  return [mean('r'), mean('g'), mean('b')];
}

const lengthPtOf = ({ width }: Box): number => width / STREAK.texelsPerPt;

/** Each tint is the mean colour of the catalog stars that use it. */
export function starAtlas(stars: readonly Star[]): PNG {
  const last = tintLayout(TINTS - 1).rays.at(-1)!;
  const image = blankImage({ width: last.x + last.width, height: last.y + last.height });
  for (let tint = 0; tint < TINTS; tint++) {
    const color = meanColor(stars.filter(({ r, b }) => tintOf(r - b) === tint));
    const { rounds, dots, streaks, rays } = tintLayout(tint);
    for (const [name, box] of rounds) paint(image, box, ROUNDS[name](color));
    dots.forEach((box, level) => paint(image, box, dot(color, (level + 0.5) / DOT.levels)));
    streaks.forEach((row, level) => {
      const brightness = (level + 0.5) / STREAK.levels;
      for (const box of row) paint(image, box, streak(color, brightness, lengthPtOf(box)));
    });
    for (const box of rays) paint(image, box, ray(color));
  }
  return image;
}
