'worklet';

import { FAINT_LIMIT_MAG, GLARE_MAG, SWELL_MAG } from '@/constants/sky';
import { DOT } from '@/constants/sprites';

/**
 * Faintness is distance² over luminosity, scaled to reach this at the faint limit. It orders stars
 * as magnitude does, but takes one multiplication, and its whole part indexes a table of sprites.
 */
export const FAINTNESS_LIMIT = 512;

const NEPERS_PER_MAG = 0.4 * Math.LN10;
const MAX_CORE_PT = 60;
const MAX_GLARE_PT = 280;

export function faintnessAt(magnitude: number): number {
  return FAINTNESS_LIMIT * Math.exp(NEPERS_PER_MAG * (magnitude - FAINT_LIMIT_MAG));
}

/** What exposure does to faintness. */
export function faintnessFactor(exposureMag: number): number {
  return Math.exp(-NEPERS_PER_MAG * exposureMag);
}

export const SWELL_FAINTNESS = faintnessAt(SWELL_MAG);
export const GLARE_FAINTNESS = faintnessAt(GLARE_MAG);

/** From 0 at the faint limit to 1 where stars start to swell, evenly in magnitude. */
export function brightnessOf(faintness: number): number {
  const aboveLimitMag = Math.log(FAINTNESS_LIMIT / faintness) / NEPERS_PER_MAG;
  return Math.min(1, aboveLimitMag / (FAINT_LIMIT_MAG - SWELL_MAG));
}

/** Grows from the size of a faint star. */
export function coreSizePt(faintness: number): number {
  return Math.min(MAX_CORE_PT, DOT.sizePt * Math.pow(SWELL_FAINTNESS / faintness, 0.32));
}

/** Grows from nothing, so it comes out from behind the core. */
export function glareSizePt(faintness: number): number {
  return Math.min(MAX_GLARE_PT, 22 * Math.log(GLARE_FAINTNESS / faintness));
}
