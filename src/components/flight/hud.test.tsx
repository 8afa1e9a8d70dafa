import { screen } from '@testing-library/react-native';

import { device } from '@test/phone/device';
import { player } from '@test/phone/player';
import { takeOff, withSmallSky } from '@test/phone/takeOff';
import { fail } from '@test/stores';

import * as statModule from '../ui/Stat';

const caption = () => screen.queryByTestId('star-passed');

beforeEach(withSmallSky);
afterEach(() => void (device.reducesMotion = false));

test('Sirius is captioned, in its own colour, while the ship comes up to it', async () => {
  await takeOff();
  // At 0.28 pc/s the ship is under way after 1.8 s, and level with Sirius after 9 s.
  player.drag('throttle-zone', 0, -15);
  await player.fly(1.5, 50);
  expect(caption()).toBeNull();
  await player.fly(1, 50);
  expect(caption()).toHaveTextContent('SiriusWhite star 2.6 pc from the Sun');
  expect(screen.getByText('Sirius')).toHaveStyle({ color: 'rgb(168, 192, 255)' });
  await player.fly(4, 50);
  expect(caption()).toBeOnTheScreen();
  await player.fly(2.5, 50);
  expect(caption()).toBeNull();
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

test.each([
  [{}, false],
  [{ write: fail }, true],
])('with the faults %p, the HUD warns from the start of a flight: %s', async (faults, warns) => {
  await player.launch({}, { faults });
  await player.tap('Fly');
  expect(screen.queryByText("History won't be saved") !== null).toBe(warns);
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
