import { screen } from '@testing-library/react-native';

import { device } from '@test/phone/device';
import { player } from '@test/phone/player';
import { takeOff, withSmallSky } from '@test/phone/takeOff';

import * as figures from '../ui/Figure';

const hints = () => screen.queryAllByText(/^(Steer to|Drag up)/).map(({ props }) => props.children);

beforeEach(withSmallSky);
afterEach(() => void (device.reducesMotion = false));

test('a hint stays through a tap or a tremble, and goes once its thumb is really used', async () => {
  await takeOff();
  player.drag('steer-zone', 4, 3);
  player.drag('throttle-zone', 0, -8);
  await player.fly(0.2);
  expect(hints()).toHaveLength(2);
  player.drag('steer-zone', 25, 0);
  await player.fly(0.2);
  expect(hints()).toEqual([expect.stringMatching(/^Drag up/)]);
  player.drag('throttle-zone', 0, -60);
  await player.fly(0.2);
  expect(hints()).toEqual([]);
});

test('passing Vega brings its caption, in its own colour, for two seconds', async () => {
  await takeOff();
  // Vega is 143° from where a flight starts facing: 1.5 rad/s for 1.7 s, up and a little left.
  player.drag('steer-zone', -42, -118);
  await player.fly(1.7);
  player.lift('steer-zone');
  player.drag('throttle-zone', 0, -60);
  await player.fly(0.3);
  expect(screen.queryByTestId('star-passed')).toBeNull();
  await player.fly(1);
  expect(screen.getByTestId('star-passed')).toHaveTextContent('VegaWhite star 7.7 pc from the Sun');
  expect(screen.getByText('Vega')).toHaveStyle({ color: 'rgb(165, 190, 255)' });
  await player.fly(2);
  expect(screen.queryByTestId('star-passed')).toBeNull();
});

test.each([
  [false, 1.3],
  [true, 1.09],
])('the count pulses at a collection: with Reduce Motion %s, to %d', async (isCalm, scale) => {
  device.reducesMotion = isCalm;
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
  const Figure = jest.spyOn(figures, 'Figure');
  await player.fly(2);
  expect(
    Figure.mock.calls.filter(([{ caption }]) => caption === 'Time').map(([{ value }]) => value),
  ).toEqual(['1s', '2s']);
});

test.each([
  [false, /Drag the way you want to turn\. Make a big drag/],
  [true, /down to climb and up to dive\. Make a big drag/],
])('with Invert pitch %s, How to Play tells how to steer', async (invertPitch, words) => {
  await player.launch({ invertPitch });
  await player.tap('How to Play');
  expect(screen.getByText(words)).toBeOnTheScreen();
  expect(screen.getByText(/removes the two thumb hints/)).toBeOnTheScreen();
});
