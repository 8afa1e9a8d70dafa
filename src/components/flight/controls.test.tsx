import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { player } from '@test/phone/player';
import { isPaused, takeOff, withSmallSky } from '@test/phone/takeOff';

beforeEach(withSmallSky);

describe('touch and navigation', () => {
  test('swiping back is off during a flight', async () => {
    await takeOff();
    const stack = screen.container.queryAll(({ type }) => type === 'RNSScreen');
    expect(stack.at(-1).props.gestureEnabled).toBe(false);
  });

  test('each control follows the finger that drags, beside one that rests', async () => {
    await takeOff();
    for (const zone of ['steer-zone', 'throttle-zone']) player.drag(zone, 0, 0, 'palm');
    player.drag('steer-zone', 50, 0);
    await player.fly(1);
    player.lift('steer-zone');
    player.drag('steer-zone', 2, 2, 'palm');
    await player.fly(0.2);
    const turned = player.radar();
    await player.fly(2);
    expect([turned, player.radar()]).toEqual([expect.stringMatching(/2\d degrees left/), turned]);

    player.drag('throttle-zone', 0, -160);
    await player.fly(0.2);
    expect(player.hud('speed')).toBe(64);
  });

  test('a thumb held still through a pause resumes with no turn', async () => {
    await takeOff();
    player.drag('steer-zone', 50, 0);
    await player.fly(0.2);
    await player.tap('Pause');
    const paused = player.radar();
    await player.tap('Resume');
    await player.fly(1);
    expect(player.radar()).toBe(paused);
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
