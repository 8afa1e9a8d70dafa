import type { NamedStar } from './star';

/** The numbers kept for each star, in order: x, y, z, magnitude and warmth (red minus blue). */
export const STAR_FIELDS = 5;

/** The catalog in the form that is cheapest to send to the UI thread. */
export interface Catalog {
  readonly packedStars: Float64Array;
  readonly namedStars: readonly NamedStar[];
}
