import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { device } from '@test/phone/device';
import { player } from '@test/phone/player';
import { isPaused, takeOff, withSmallSky } from '@test/phone/takeOff';

beforeEach(withSmallSky);

describe('touch and navigation', () => {
  test('swiping back is off during a flight', async () => {
    await takeOff();
    const stack = screen.container.queryAll(({ type }) => type === 'RNSScreen');
    expect(stack.at(-1).props.gestureEnabled).toBe(false);
  });

  test('the zones have no slop, and average extra fingers', async () => {
    await takeOff();
    const steady = { minDistance: 0, averageTouches: true };
    expect(device.pans).toMatchObject({ 'steer-zone': steady, 'throttle-zone': steady });
    expect(device.pans['steer-zone']).not.toHaveProperty('maxPointers');
  });

  test("Android's Back pauses, and stays in the flight", async () => {
    await takeOff();
    await player.emit('hardwareBackPress');
    await player.emit('hardwareBackPress');
    expect(isPaused()).toBe(true);
  });

  test('Back from the summary goes Home, never into the ended flight', async () => {
    await takeOff();
    await player.tap('Pause');
    await player.tap('End Session');
    await player.emit('hardwareBackPress');
    expect(screen.getByRole('button', { name: 'Fly' })).toBeOnTheScreen();
    expect(screen.queryByTestId('radar', { includeHiddenElements: true })).toBeNull();
  });

  test('Pause and Resume work with both thumbs down', async () => {
    await takeOff();
    player.drag('throttle-zone', 0, -100);
    player.drag('steer-zone', 40, 0);
    await player.tap('Pause');
    expect(isPaused()).toBe(true);
    await player.tap('Resume');
    expect(isPaused()).toBe(false);
  });

  test.each([
    ['ios', 'change', 'inactive'],
    ['ios', 'change', 'background'],
    ['android', 'blur', undefined],
  ])('on %s, %s %s pauses and saves', async (os, event, state) => {
    await player.launch();
    jest.replaceProperty(Platform, 'OS', os);
    await player.tap('Fly');
    await player.fly(6.2, 200);
    await player.emit(event, state);
    expect(isPaused()).toBe(true);
    expect(await player.stored()).toMatchObject([{ status: 'active', durationSec: 6 }]);
  });
});
