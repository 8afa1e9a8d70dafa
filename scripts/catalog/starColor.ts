import { STAR_COLORS } from '@/constants/starColors';
import { mixColors, type Rgb } from '@/models/color';
import { clamp } from '@/models/scalar';

/** Colour against B−V: linear between the stops, and level beyond the ends. */
const COLOR_INDEX_STOPS = [
  { ci: 0, color: STAR_COLORS.blueWhite },
  { ci: 0.3, color: STAR_COLORS.white },
  { ci: 0.6, color: STAR_COLORS.paleYellow },
  { ci: 1, color: STAR_COLORS.orange },
  { ci: 1.5, color: STAR_COLORS.redOrange },
] as const;

/** A typical B−V for each spectral class, for the stars with no measured one. */
const SPECTRAL_CLASS_INDEX: Readonly<Record<string, number>> = {
  O: -0.3,
  B: -0.15,
  A: 0.15,
  F: 0.4,
  G: 0.65,
  K: 1.1,
  M: 1.6,
};

function colorAtIndex(ci: number): Rgb {
  let color: Rgb = COLOR_INDEX_STOPS[0].color;
  let fromIndex: number = COLOR_INDEX_STOPS[0].ci;
  for (const stop of COLOR_INDEX_STOPS.slice(1)) {
    color = mixColors(color, stop.color, clamp((ci - fromIndex) / (stop.ci - fromIndex), 0, 1));
    fromIndex = stop.ci;
  }
  return [Math.round(color[0]), Math.round(color[1]), Math.round(color[2])];
}

/** The class is the first capital, since some types have a prefix, as in `kA4hA5mA5Va`. */
function typicalIndex(spect: string | null): number | undefined {
  const spectralClass = spect?.match(/[A-Z]/)?.[0];
  return spectralClass === undefined ? undefined : SPECTRAL_CLASS_INDEX[spectralClass];
}

export function starColor(ci: number | null, spect: string | null): Rgb {
  const index = ci ?? typicalIndex(spect);
  return index === undefined ? STAR_COLORS.white : colorAtIndex(index);
}
