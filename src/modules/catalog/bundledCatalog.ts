import { CATALOG_COUNTS } from '@/constants/catalog';

import type { CatalogSource } from './catalog';

export const BUNDLED_CATALOG: CatalogSource = {
  read: async () => (await import('@assets/stars.json')).default,
  counts: CATALOG_COUNTS,
};
