'worklet';

import { MAX_STREAK_PT } from '@/constants/sky';
import { STREAK, TINTS } from '@/constants/sprites';
import type { Box } from '@/models/viewport';

import { type RoundName, tintLayout } from './atlasLayout';
import { brightnessOf, FAINTNESS_LIMIT } from './brightness';

interface StreakSprite<Rect> {
  readonly rect: Rect;
  readonly lengthTexels: number;
}

/** One tint's sprites, as look-up tables. `Rect` is whatever the renderer draws from. */
export interface Sprites<Rect> {
  readonly rounds: Readonly<Record<RoundName, Rect>>;
  /** Indexed by faintness, rounded down. */
  readonly dots: readonly Rect[];
  /** Indexed by faintness, and then by length in points. */
  readonly streaks: readonly (readonly StreakSprite<Rect>[])[];
  /** Indexed by length in points. */
  readonly rays: readonly StreakSprite<Rect>[];
}

function byFaintness<T>(levels: readonly T[], brightnesses: readonly number[]): T[] {
  const top = levels.length - 1;
  return brightnesses.map((value) => levels[Math.min(top, Math.floor(value * levels.length))]!);
}

/** Each length takes the longest sprite that it need not shrink, so streaks keep their width. */
function byLength<Rect>(row: readonly Box[], toRect: (box: Box) => Rect): StreakSprite<Rect>[] {
  const table: StreakSprite<Rect>[] = [];
  row.forEach((box, index) => {
    const sprite = { rect: toRect(box), lengthTexels: box.width };
    const next = row[index + 1];
    const untilPt = next ? next.width / STREAK.texelsPerPt : MAX_STREAK_PT + 1;
    while (table.length < untilPt) table.push(sprite);
  });
  return table;
}

/** Indexed by tint. */
export function buildSprites<Rect>(toRect: (box: Box) => Rect): Sprites<Rect>[] {
  const brightnesses = Array.from({ length: FAINTNESS_LIMIT }, (_, at) => brightnessOf(at + 0.5));
  return Array.from({ length: TINTS }, (_, tint) => {
    const { rounds, dots, streaks, rays } = tintLayout(tint);
    return {
      rounds: Object.fromEntries(rounds.map(([name, box]) => [name, toRect(box)])) as Record<
        RoundName,
        Rect
      >,
      dots: byFaintness(dots.map(toRect), brightnesses),
      streaks: byFaintness(
        streaks.map((row) => byLength(row, toRect)),
        brightnesses,
      ),
      rays: byLength(rays, toRect),
    };
  });
}
