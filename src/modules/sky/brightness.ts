'worklet';

import { FAINT_LIMIT_MAG, GLOW_MAG, ENLARGE_MAG } from '@/constants/sky';

/**
 * Faintness is distance² over luminosity, scaled to reach this at the faint limit. It orders stars
 * as magnitude does, but takes one multiplication, and its whole part indexes a table of sprites.
 */
export const FAINTNESS_LIMIT = 512;

const NEPERS_PER_MAG = 0.4 * Math.LN10;

export function faintnessAt(magnitude: number): number {
  return FAINTNESS_LIMIT * Math.exp(NEPERS_PER_MAG * (magnitude - FAINT_LIMIT_MAG));
}

export function magnitudeOf(faintness: number): number {
  return FAINT_LIMIT_MAG + Math.log(faintness / FAINTNESS_LIMIT) / NEPERS_PER_MAG;
}

export const ENLARGE_FAINTNESS = faintnessAt(ENLARGE_MAG);
export const GLOW_FAINTNESS = faintnessAt(GLOW_MAG);

/** From 0 at the faint limit to 1 where stars outgrow a dot, evenly in magnitude. */
export function brightnessOf(faintness: number): number {
  return Math.min(1, (FAINT_LIMIT_MAG - magnitudeOf(faintness)) / (FAINT_LIMIT_MAG - ENLARGE_MAG));
}

/** A star of true faintness `f` is drawn as one of `f · (gain + cutoff · f⁴)`. */
export interface ExposureCurve {
  /** What exposure does to every star. */
  readonly gain: number;
  /** Fades the last half magnitude before `limit`, and leaves brighter stars as they are. */
  readonly cutoff: number;
  /** The true faintness at which a star has faded out. */
  readonly limit: number;
}

/** No star fainter than `crowdLimitMag` shows, whatever the exposure. */
export function exposureCurveOf(exposureMag: number, crowdLimitMag: number): ExposureCurve {
  const gain = FAINTNESS_LIMIT / faintnessAt(FAINT_LIMIT_MAG + exposureMag);
  const limit = faintnessAt(Math.min(FAINT_LIMIT_MAG + exposureMag, crowdLimitMag));
  return { gain, cutoff: (FAINTNESS_LIMIT / limit - gain) / limit ** 4, limit };
}
