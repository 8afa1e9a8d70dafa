import { throttleFor } from '@/models/camera';
import { PORTRAIT } from '@bench/screens';
import { controlsAt } from '@bench/thumbs';
import { flightToward, fromStart, hold, worldOf } from '@test/flying';
import { viewpointOf } from '@test/viewpoint';

import { nextCaption } from './caption';

const star = (name, mag, z, x = 2) => ({ name, mag, ...fromStart({ x, z }) });

/** Each caption of a straight flight, as its name, and the seconds at which it starts and ends. */
function captionsAmong(namedStars, { speed = 15, route, prize = { z: -100 } } = {}) {
  const start = flightToward(fromStart(prize));
  const controls = controlsAt(throttleFor(speed));
  let before = { ...start, route: { ...start.route, ...route } };
  let caption = null;
  const shown = new Map();
  for (const { flight } of hold(before, controls, 12, { world: worldOf(namedStars) })) {
    const viewpoint = viewpointOf(flight.camera);
    const step = { before, flight, turn: controls.turn, namedStars, viewpoint, layout: PORTRAIT };
    [before, caption] = [flight, nextCaption(caption, step)];
    if (caption)
      shown.set(caption, [caption.star.name, caption.startedAtSec, flight.stats.elapsedSec]);
  }
  return [...shown.values()];
}
const namesAmong = (...args) => captionsAmong(...args).map(([name]) => name);
const about = (seconds) => expect.closeTo(seconds, 0.5);

test('at a cruise, a caption starts 35 pc before its star, and lasts just over two seconds', () => {
  expect(captionsAmong([star('Vega', 0, 80)])).toEqual([['Vega', about(3), about(5.2)]]);
});

test('a slow ship keeps it until the star leaves the screen', () => {
  expect(captionsAmong([star('Vega', 0, 20)], { speed: 2 })).toEqual([
    ['Vega', about(4.2), about(7.8)],
  ]);
});

test.each([
  ['the path misses', star('Vega', 0, 80, 5.1), 15],
  ['would be gone in a moment', star('Vega', 0, 12), 15],
  ['a stopped ship only faces', star('Vega', 0, 7, 0), 0],
])('a star that %s has none', (_, vega, speed) => {
  expect(captionsAmong([vega], { speed })).toEqual([]);
});

test('a star beyond the prize has none yet, since the ship will turn there', () => {
  const [[, startSec]] = captionsAmong([star('Vega', 0, 58)], { speed: 25, prize: { z: 10 } });
  expect(startSec).toBeGreaterThan(0.33);
});

describe('where stars compete', () => {
  const [maia, alcyone, atlas] = [
    star('Maia', 3.9, 60),
    star('Alcyone', 2.9, 70),
    star('Atlas', 3.6, 80),
  ];
  test.each([
    ['the brightest', {}, 'Alcyone'],
    ['one that is new', { seenBefore: { Alcyone: true, Atlas: true } }, 'Maia'],
    ['the destination', { destination: atlas, seenBefore: { Atlas: true } }, 'Atlas'],
  ])('%s wins', (_, route, name) => {
    expect(namesAmong([maia, alcyone, atlas], { route })).toEqual([name]);
  });

  test('only the destination cuts a caption short', () => {
    const stars = [star('Maia', 3.9, 10, 0), star('Atlas', 3.6, 19, 0.5)];
    const atlasStartSec = (route) => captionsAmong(stars, { speed: 1.2, route })[1][1];
    expect([atlasStartSec(), atlasStartSec({ destination: stars[1] })]).toEqual([
      about(8.4),
      about(7.4),
    ]);
  });
});
