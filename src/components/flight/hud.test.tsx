import { screen } from '@testing-library/react-native';

import { BUNDLED_CATALOG } from '@/modules/catalog/catalog';
import { FIXTURE_SOURCE } from '@test/catalogs';
import { device } from '@test/phone/device';
import { player } from '@test/phone/player';
import { takeOff, withSmallSky } from '@test/phone/takeOff';

import * as statModule from '../ui/Stat';

const caption = () => screen.queryByTestId('star-passed');

beforeEach(withSmallSky);
afterEach(() => void (device.reducesMotion = false));

test('Sirius is announced, in its own colour, from when the ship comes to it until it is behind', async () => {
  await takeOff();
  // At 0.28 pc/s the ship has halved the distance after 5.5 s, and is level with it after 8.8 s.
  player.drag('throttle-zone', 0, -15);
  await player.fly(5, 50);
  expect(caption()).toBeNull();
  await player.fly(1, 50);
  expect(caption()).toHaveTextContent('Passed SiriusWhite star 2.6 pc from the Sun');
  expect(screen.getByText('Sirius')).toHaveStyle({ color: 'rgb(168, 192, 255)' });
  await player.fly(2.5, 50);
  expect(caption()).toBeOnTheScreen();
  await player.fly(1, 50);
  expect(caption()).toBeNull();
});

test('at full speed a caption is still on the screen for two seconds', async () => {
  await takeOff();
  player.drag('throttle-zone', 0, -200);
  let shownMs = 0;
  for (let frame = 0; frame < 60; frame++) {
    await player.fly(0.05, 50);
    if (caption()) shownMs += 50;
  }
  expect(shownMs).toBeGreaterThanOrEqual(2000);
  expect(caption()).toBeNull();
});

test('a caption counts the other stars passed with its own', async () => {
  const stars = await FIXTURE_SOURCE.read();
  const { x, y, z } = stars.find(({ name }) => name === 'Sirius');
  const cluster = stars.map((star) => ({ ...star, x, y, z, name: star.name ?? `HIP ${star.id}` }));
  BUNDLED_CATALOG.read.mockResolvedValue(cluster);
  jest.replaceProperty(BUNDLED_CATALOG, 'counts', { stars: 10, named: 10 });
  await takeOff();
  player.drag('throttle-zone', 0, -130);
  await player.fly(0.5);
  expect(screen.getByText('Passed Sirius and 9 more')).toBeOnTheScreen();
});

test.each([
  [false, 1.3],
  [true, 1.09],
])('the count pulses at a collection: with Reduce Motion %s, to %d', async (isReduced, scale) => {
  device.reducesMotion = isReduced;
  await takeOff();
  expect(screen.queryByTestId('hud-pulse')).toBeNull();
  await player.collect(1);
  const [, { animationName }] = screen.getByTestId('hud-pulse').props.style;
  expect(animationName.to.transform).toEqual([{ scale: expect.closeTo(scale) }]);
});

test('the figures render when one of them changes, and not for every readout', async () => {
  await takeOff();
  player.drag('throttle-zone', 0, -60);
  await player.fly(0.5);
  const Stat = jest.spyOn(statModule, 'Stat');
  await player.fly(2);
  expect(
    Stat.mock.calls.filter(([{ caption }]) => caption === 'Time').map(([{ value }]) => value),
  ).toEqual(['1s', '2s']);
});
