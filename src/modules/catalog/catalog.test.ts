import { length } from '@/models/vec3';
import stars from '@assets/stars.json';
import { FIXTURE_SOURCE } from '@test/catalogs';

import { BUNDLED_CATALOG, loadCatalog } from './catalog';

test('acceptance 3: the bundled catalog holds 8,920 stars, 392 of them named', async () => {
  const { catalog } = await loadCatalog(BUNDLED_CATALOG);
  expect(catalog.packedStars).toHaveLength(8920 * 5);
  expect(new Set(catalog.namedStars.map(({ name }) => name)).size).toBe(392);
  expect(new Set(stars.map(({ id }) => id)).size).toBe(8920);
});

test('the Sun is not in it', () => {
  expect(Math.min(...stars.map(length))).toBeGreaterThan(1);
});

test.each([
  ['Sirius', 32349, -0.494, 2.477, -0.758, -1.44, 0.009],
  ['Vega', 91262, 0.961, -5.908, 4.81, 0.03, -0.001],
  ['Polaris', 11767, 1.343, 1.048, 132.615, 1.97, 0.636],
  ['Betelgeuse', 27989, 3.189, 151.364, 19.682, 0.45, 1.5],
])('%s is where Hipparcos measured it', (name, id, x, y, z, mag, ci) => {
  const place = { x: expect.closeTo(x, 2), y: expect.closeTo(y, 2), z: expect.closeTo(z, 2) };
  expect(stars.find((star) => star.name === name)).toMatchObject({ id, mag, ci, ...place });
});

test('the fixture loads through the same interface', async () => {
  const { catalog } = await loadCatalog(FIXTURE_SOURCE);
  expect(catalog.namedStars.map(({ name }) => name).sort()).toEqual(['Sirius', 'Vega']);
});

test.each([
  ['a failed read', () => Promise.reject(new Error('unreadable'))],
  ['something that is not a list', () => ({})],
  ['a missing star', (list) => list.slice(1)],
  ['a missing name', (list) => list.map((star) => ({ ...star, name: null }))],
  ['an empty record', (list) => [...list.slice(0, -1), null]],
  ['a damaged position', (list) => list.map((star) => ({ ...star, x: 'far' }))],
  ...['x', 'y', 'z', 'mag', 'r', 'b'].map((field) => [
    `a null ${field}`,
    ([first, ...rest]) => [{ ...first, [field]: null }, ...rest],
  ]),
])('%s gives an error', async (_, damage) => {
  const read = async () => damage(await FIXTURE_SOURCE.read());
  expect(await loadCatalog({ ...FIXTURE_SOURCE, read })).toEqual({ error: expect.anything() });
});
