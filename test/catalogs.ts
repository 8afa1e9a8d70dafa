import { toCatalog } from '@/modules/catalog/catalog';

import fixtureStars from './fixtures/stars.json';

/** Ten real stars, of which Sirius and Vega are named. */
export const FIXTURE_SOURCE = { read: async () => fixtureStars, counts: { stars: 10, named: 2 } };

/** White stars of the test's own, at `{ x, y, z }` with magnitude `mag` from the Sun. */
export function catalogOf(places) {
  const records = places.map((place) => ({ name: null, mag: 5, r: 255, b: 255, ...place }));
  const named = records.filter(({ name }) => name).length;
  return toCatalog(records, { stars: records.length, named });
}
