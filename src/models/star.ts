'worklet';

import type { Vec3 } from './vec3';

/** A catalog record, in parsecs from the Sun: z is north, x is right ascension 0. */
export interface Star extends Vec3 {
  /** The Hipparcos number. */
  readonly id: number;
  readonly name: string | null;
  /** Apparent magnitude from the Sun. */
  readonly mag: number;
  /** The B−V colour index. */
  readonly ci: number | null;
  readonly spect: string | null;
  readonly r: number;
  readonly g: number;
  readonly b: number;
}

/** A star that can be labelled and passed. */
export interface NamedStar extends Star {
  readonly name: string;
}

export function starsWithin(
  stars: readonly NamedStar[],
  { x, y, z }: Vec3,
  radiusPc: number,
): NamedStar[] {
  const radiusSq = radiusPc * radiusPc;
  const found: NamedStar[] = [];
  // This runs in flight, so the distance is worked out inline, with no allocation.
  for (const star of stars) {
    const dx = star.x - x;
    if (dx * dx > radiusSq) continue;
    const dy = star.y - y;
    const dz = star.z - z;
    if (dx * dx + dy * dy + dz * dz <= radiusSq) found.push(star);
  }
  return found;
}
