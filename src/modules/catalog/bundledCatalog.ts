import type { CatalogSource } from './catalog';

import { CATALOG_COUNTS } from '@/constants/catalog';

export const BUNDLED_CATALOG: CatalogSource = {
  read: async () => (await import('@assets/stars.json')).default,
  counts: CATALOG_COUNTS,
};
