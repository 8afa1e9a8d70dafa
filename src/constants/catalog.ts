export const CATALOG_COUNTS = { stars: 8920, named: 392 } as const;

/** The most stars in one leaf of the star index. The catalog file is ordered for this size. */
export const STARS_PER_LEAF = 18;
