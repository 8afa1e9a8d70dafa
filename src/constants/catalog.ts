export const CATALOG_COUNTS = { stars: 8920, named: 392 } as const;

/** The shape of the star index. The catalog file is ordered for it, so rebuild after a change. */
export const STARS_PER_LEAF = 18;
export const CELLS_PER_BRANCH = 8;
