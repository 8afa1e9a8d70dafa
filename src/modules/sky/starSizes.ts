// The sizes of stars that are larger than a dot, as tables, so the star pass needs no logarithm.

import { GLOW_MAG, ENLARGE_MAG } from '@/constants/sky';
import { DOT } from '@/constants/sprites';
import { clamp } from '@/models/scalar';

import { GLOW_FAINTNESS, magnitudeOf, ENLARGE_FAINTNESS } from './brightness';

/** The core stays small, so that the stars of a cluster stay apart and keep their colour. */
const CORE = { ptPerMag: 2, maxPt: 19 };
const GLOW = { ptPerMag: 18, maxPt: 96 };
/** The head of a streak stands in for the core of a fainter star than this. */
const STREAK_CORE_MAG = 1.6;

function corePtAt(magnitude: number): number {
  return Math.min(CORE.maxPt, DOT.sizePt + CORE.ptPerMag * (ENLARGE_MAG - magnitude));
}

/** The middles of the steps from 0 to `end`. */
function stepsTo(end: number, stepsPerUnit: number): number[] {
  return Array.from(
    { length: Math.ceil(end * stepsPerUnit) },
    (_, at) => (at + 0.5) / stepsPerUnit,
  );
}

/** For a star with no glow. The table's index is its faintness times this. */
export const CORE_STEPS = 16;
export const CORE_SIZES_PT = stepsTo(ENLARGE_FAINTNESS, CORE_STEPS).map(magnitudeOf).map(corePtAt);

/** For a star with a glow. The table's index is the square root of its faintness times this. */
export const GLOWING_STEPS = 256;
export const GLOWING_SIZES = stepsTo(Math.sqrt(GLOW_FAINTNESS), GLOWING_STEPS).map((root) => {
  const magnitude = magnitudeOf(root * root);
  return {
    corePt: corePtAt(magnitude),
    streakCorePt: corePtAt(magnitude) * clamp(STREAK_CORE_MAG - magnitude, 0, 1),
    glowPt: clamp(GLOW.ptPerMag * (GLOW_MAG - magnitude), 0, GLOW.maxPt),
  };
});
