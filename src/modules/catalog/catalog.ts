import { CATALOG_COUNTS } from '@/constants/catalog';
import { type Catalog, STAR_FIELDS } from '@/models/catalog';
import type { NamedStar, Star } from '@/models/star';

interface Counts {
  readonly stars: number;
  readonly named: number;
}

export interface CatalogSource {
  readonly read: () => Promise<unknown>;
  readonly counts: Counts;
}

export const BUNDLED_CATALOG: CatalogSource = {
  read: async () => (await import('@assets/stars.json')).default,
  counts: CATALOG_COUNTS,
};

export type CatalogResult = { readonly catalog: Catalog } | { readonly error: unknown };

const isNumber = Number.isFinite;

/** Checks and packs in one pass. A schema for each record would cost many times the read. */
export function toCatalog(records: unknown, counts: Counts): Catalog {
  if (!Array.isArray(records) || records.length !== counts.stars) {
    throw new Error(`The catalog is not a list of ${counts.stars} stars.`);
  }
  const packedStars = new Float64Array(counts.stars * STAR_FIELDS);
  const namedStars: NamedStar[] = [];
  let at = 0;
  for (const star of records as Star[]) {
    const { id, name, x, y, z, mag, r, b } = star;
    // Each is checked alone, because a sum would take null for zero.
    const isPlaced = isNumber(x) && isNumber(y) && isNumber(z);
    if (!isPlaced || !isNumber(mag) || !isNumber(r) || !isNumber(b)) {
      throw new Error(`Star ${id} is damaged.`);
    }
    packedStars[at++] = x;
    packedStars[at++] = y;
    packedStars[at++] = z;
    packedStars[at++] = mag;
    packedStars[at++] = r - b;
    if (typeof name === 'string') namedStars.push({ ...star, name });
  }
  if (namedStars.length !== counts.named) {
    throw new Error(`The catalog names ${namedStars.length} stars, not ${counts.named}.`);
  }
  return { packedStars, namedStars };
}

export async function loadCatalog({ read, counts }: CatalogSource): Promise<CatalogResult> {
  try {
    return { catalog: toCatalog(await read(), counts) };
  } catch (error) {
    return { error };
  }
}
