import type { Star } from './star';
import { length } from './vec3';

const COLOR_WORDS: Readonly<Record<string, string>> = {
  O: 'Blue',
  B: 'Blue-white',
  A: 'White',
  F: 'Yellow-white',
  G: 'Yellow',
  K: 'Orange',
  M: 'Red',
};
const SIZE_WORDS: Readonly<Record<string, string>> = {
  I: 'supergiant',
  II: 'giant',
  III: 'giant',
  IV: 'subgiant',
};
const RARE_KINDS: Readonly<Record<string, string>> = { C: 'Carbon star', W: 'Wolf-Rayet star' };

/**
 * The brightest component's class, and its luminosity class if that follows: `M1-M2Ia-Iab`.
 * A type that starts with `k` gives several classes for one star, and so no colour.
 */
const SPECTRAL_TYPE = /^([OBAFGKMCWk])(?:[^IV+]|\+(?=[IV]))*(IV|V|I{1,3})?/;

function kindOf(spect: string | null): string {
  const [, letter = '', luminosity = ''] = SPECTRAL_TYPE.exec(spect ?? '') ?? [];
  // A main-sequence "dwarf" is plain "star", since a white dwarf is something else.
  const size = SIZE_WORDS[luminosity] ?? 'star';
  const color = COLOR_WORDS[letter];
  return (
    RARE_KINDS[letter] ?? (color ? `${color} ${size}` : size[0]!.toUpperCase() + size.slice(1))
  );
}

/** Its kind, and on a second line its distance, to the two figures that a parallax can bear. */
export function starFact(star: Star): string {
  return `${kindOf(star.spect)}\n${Number(length(star).toPrecision(2))} pc from the Sun`;
}
