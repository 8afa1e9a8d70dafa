import { realCatalog } from '@bench/catalog';

import { starFact } from './starFact';

const factOf = (wanted) => starFact(realCatalog.namedStars.find(({ name }) => name === wanted));

test.each([
  ['Vega', 'White star\n7.7 pc from the Sun'],
  ['Betelgeuse', 'Red supergiant\n150 pc from the Sun'],
  ['Aldebaran', 'Orange giant\n20 pc from the Sun'],
  ['Alcyone', expect.stringMatching(/^Blue-white giant\n1\d0 pc/)],
  ['Rigel', expect.stringMatching(/^Blue-white supergiant\n/)],
])('%s', (name, fact) => expect(factOf(name)).toEqual(fact));

test.each([
  ['K2+IIIa', 'Orange giant'],
  ['F5IV-V+DQZ', 'Yellow-white subgiant'],
  ['B1V+B2:III', 'Blue-white star'],
  ['Am+F7/8III', 'White star'],
  ['kA5hF0mF2III', 'Giant'],
  ['kA4hA5mA5Va', 'Star'],
  ['C-N5', 'Carbon star'],
  [null, 'Star'],
])('the type %s is a "%s"', (spect, kind) => {
  expect(starFact({ x: 3, y: 4, z: 0, spect })).toBe(`${kind}\n5 pc from the Sun`);
});
