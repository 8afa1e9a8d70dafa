'worklet';

import { MAX_STREAK_PT } from '@/constants/sky';
import { DOT, ROUND_TEXELS, STREAK, TINTS } from '@/constants/sprites';
import { STAR_COLORS } from '@/constants/starColors';
import { clamp } from '@/models/scalar';
import type { Box } from '@/models/viewport';

// Each tint has a band of the atlas: its round sprites, then rows of dots, streaks and rays.

export type RoundName = keyof typeof ROUND_TEXELS;

/** Clear texels after each streak, so that sampling never reaches its neighbour. */
const GAP_TEXELS = 2;
const ROUND_SIDES: readonly number[] = Object.values(ROUND_TEXELS);
const ROWS_LEFT = ROUND_SIDES.reduce((sum, side) => sum + side);
const BAND_TEXELS = Math.max(
  ...ROUND_SIDES,
  DOT.texels + (STREAK.levels + 1) * STREAK.heightTexels,
);

const COOLEST = STAR_COLORS.blueWhite[0] - STAR_COLORS.blueWhite[2];
const WARMEST = STAR_COLORS.redOrange[0] - STAR_COLORS.redOrange[2];

/** Warmth is red minus blue, which rises steadily along the range of star colours. */
export function tintOf(warmth: number): number {
  return Math.round(
    ((TINTS - 1) * (clamp(warmth, COOLEST, WARMEST) - COOLEST)) / (WARMEST - COOLEST),
  );
}

export interface TintLayout {
  readonly rounds: [RoundName, Box][];
  /** Faintest first. */
  readonly dots: Box[];
  /** Faintest first, and then shortest first. */
  readonly streaks: Box[][];
  /** Shortest first. */
  readonly rays: Box[];
}

function streakRow(y: number): Box[] {
  const row: Box[] = [];
  let x = ROWS_LEFT;
  for (
    let lengthPt: number = STREAK.shortestPt;
    lengthPt < MAX_STREAK_PT;
    lengthPt *= STREAK.lengthRatio
  ) {
    const width = Math.round(lengthPt * STREAK.texelsPerPt);
    row.push({ x, y, width, height: STREAK.heightTexels });
    x += width + GAP_TEXELS;
  }
  return row;
}

export function tintLayout(tint: number): TintLayout {
  const top = tint * BAND_TEXELS;
  const square = (x: number, side: number): Box => ({ x, y: top, width: side, height: side });
  const row = (at: number): Box[] => streakRow(top + DOT.texels + at * STREAK.heightTexels);
  let left = 0;
  return {
    rounds: Object.entries(ROUND_TEXELS).map(([name, side]) => {
      left += side;
      return [name as RoundName, square(left - side, side)];
    }),
    dots: Array.from({ length: DOT.levels }, (_, level) =>
      square(ROWS_LEFT + level * DOT.texels, DOT.texels),
    ),
    streaks: Array.from({ length: STREAK.levels }, (_, level) => row(level)),
    rays: row(STREAK.levels),
  };
}
