import {
  CHANGED_COLOR_CI,
  CLASS_BY_COLOR_INDEX,
  DISTANCE_PRECISION_PC,
  SPECTRAL_CLASSES,
} from '@/constants/captions';

import { clamp } from './scalar';
import type { Star } from './star';
import { length } from './vec3';

type SpectralClass = (typeof SPECTRAL_CLASSES)[keyof typeof SPECTRAL_CLASSES];

const CLASSES: Readonly<Record<string, SpectralClass>> = SPECTRAL_CLASSES;
/** Smallest first. A main-sequence dwarf is plain "star", since a white dwarf is something else. */
const SIZES = ['star', 'subgiant', 'giant', 'supergiant'];
const GIANT = SIZES.indexOf('giant');
const SIZE_BY_LUMINOSITY_CLASS: Readonly<Record<string, number>> = { IV: 1, III: 2, II: 2, I: 3 };
const RARE_KINDS: Readonly<Record<string, string>> = {
  C: 'Red carbon star',
  W: 'Blue Wolf-Rayet star',
};

/** The first component's letter and luminosity class: `K` and `II` in `K3II+B9.5V`. */
const SPECTRAL_TYPE = /^(.)(?:[^IV+]|\+(?=[IV]))*(IV|V|I{1,3})?/;
/** A type with a subclass and a luminosity class. Izar's bare `A0` is its companion's. */
const FULL_TYPE = /^.\d[^+]*[IV]/;

/** Whether dust, which only reddens, or a companion has changed the colour that was measured. */
function isColorChanged(
  spect: string,
  [bluest, reddest]: SpectralClass['ci'],
  ci: number,
): boolean {
  if (!FULL_TYPE.test(spect)) return false;
  return ci > reddest + CHANGED_COLOR_CI || (spect.includes('+') && ci < bluest - CHANGED_COLOR_CI);
}

/** The listed class, unless the measured colour is the star's own and belongs to another. */
function classOf({ spect, ci }: Star): SpectralClass {
  const listed = CLASSES[spect?.[0] ?? ''];
  // A star with neither is drawn white.
  if (ci === null) return listed ?? SPECTRAL_CLASSES.A;
  if (listed && ci >= listed.ci[0] && ci <= listed.ci[1]) return listed;
  if (listed && isColorChanged(spect!, listed.ci, ci)) return listed;
  return SPECTRAL_CLASSES[CLASS_BY_COLOR_INDEX.find(({ under }) => ci < under)!.letter];
}

function kindOf(star: Star): string {
  const [, letter = '', luminosityClass = ''] = SPECTRAL_TYPE.exec(star.spect ?? '') ?? [];
  const { color, brightestDwarf, faintest } = classOf(star);
  // The listed size gives way to the nearest one that the measured luminosity allows.
  const absoluteMag = star.mag - 5 * Math.log10(length(star) / 10);
  const smallest = absoluteMag < brightestDwarf ? GIANT : 0;
  const largest = faintest.filter((limit) => absoluteMag <= limit).length;
  const size = clamp(SIZE_BY_LUMINOSITY_CLASS[luminosityClass] ?? 0, smallest, largest);
  return RARE_KINDS[letter] ?? `${color} ${SIZES[size]}`;
}

function distanceText(distancePc: number): string {
  const { exact, twoFigures, oneFigure, lowerBound } = DISTANCE_PRECISION_PC;
  if (distancePc > oneFigure) return `Over ${lowerBound} pc`;
  const rounded = Number(distancePc.toPrecision(distancePc > twoFigures ? 1 : 2));
  return distancePc > exact ? `About ${rounded} pc` : `${rounded} pc`;
}

/** The star's kind, and on a second line its distance. */
export function describeStar(star: Star): string {
  return `${kindOf(star)}\n${distanceText(length(star))} from the Sun`;
}
