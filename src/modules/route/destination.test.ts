import { facing } from '@/models/quat';
import { length, scale } from '@/models/vec3';
import { realCatalog } from '@bench/catalog';
import { firstFlight } from '@bench/flights';
import { normalize } from '@bench/poses';
import { controlsAt } from '@bench/thumbs';
import { flownFor, worldOf } from '@test/flying';

import { chooseDestination } from './destination';

const { namedStars } = realCatalog;
const rigel = namedStars.find(({ name }) => name === 'Rigel');

/** For a ship that is this share of the way along a straight line through Rigel. */
function chosenAt(share, changes) {
  const pose = { position: scale(rigel, share), orientation: facing(normalize(rigel)) };
  const context = { destination: rigel, namedStars, passed: [], seenBefore: {} };
  return chooseDestination(pose, { ...context, ...changes });
}

test('a destination is kept while it lies ahead', () => {
  expect(chosenAt(0.99)).toBe(rigel);
});

test.each([
  ['passed', 0.99, ['Rigel']],
  ['missed', 1.05, []],
])('once it is %s, the next is a bright star near the Sun', (_, share, passed) => {
  const next = chosenAt(share, { passed });
  expect([next.mag < 1, length(next) < 30]).toEqual([true, true]);
});

test('the next is new to the player, and never one that this flight has passed', () => {
  const { name } = chosenAt(1.05);
  expect(chosenAt(1.05, { seenBefore: { [name]: true } }).name).not.toBe(name);
  expect(chosenAt(1.05, { passed: [name] }).name).not.toBe(name);
});

test('a loop home that is under way keeps its star, though another is a little brighter', () => {
  const vega = namedStars.find(({ name }) => name === 'Vega');
  expect(chosenAt(1.05)).not.toBe(vega);
  expect(chosenAt(1.05, { destination: vega })).toBe(vega);
});

test('a player who ignores the prizes and flies far out is given a star back home', () => {
  const { route } = flownFor(firstFlight(1), controlsAt(1), 10, { world: worldOf(namedStars) });
  expect(length(route.destination)).toBeLessThan(30);
});
