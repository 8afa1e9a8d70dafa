import { screen } from '@testing-library/react-native';
import { Platform, StyleSheet } from 'react-native';

import { closest } from '@test/phone/input';
import { resize } from '@test/phone/layout';
import { player } from '@test/phone/player';
import { isPaused, takeOff, withSmallSky } from '@test/phone/takeOff';

/** Degrees turned to the right in half a second. A drag of 50 pt makes 17. */
async function measureTurn() {
  await player.fly(0.25, 50);
  const before = player.bearing().right;
  await player.fly(0.5, 50);
  return before - player.bearing().right;
}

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
    expect([turned, player.radar()]).toEqual([expect.stringMatching(/4\d degrees left/), turned]);

    player.drag('throttle-zone', 0, -160);
    await player.fly(0.2);
    expect(player.hud('speed')).toBe(64);
  });

  test('a palm that creeps 14 pt in 4 s does not steer, and one that drags as far does', async () => {
    await takeOff();
    player.drag('steer-zone', 0, 0, 'palm');
    player.drag('steer-zone', 20, 0);
    player.lift('steer-zone');
    const before = player.radar();
    for (let x = 1; x <= 14; x++) {
      player.drag('steer-zone', x, 0, 'palm');
      await player.fly(0.28, 140);
    }
    expect(player.radar()).toBe(before);
    player.drag('steer-zone', 28, 0, 'palm');
    expect(await measureTurn()).toBeGreaterThan(2);
  });

  test('a held turn goes on through a 2 pt change of the window', async () => {
    await takeOff();
    player.drag('steer-zone', 50, 0);
    await resize(390, 842);
    expect(await measureTurn()).toBeGreaterThan(12);
  });

  test('a rotation moves neither control, and both held thumbs work after it', async () => {
    await takeOff();
    player.drag('steer-zone', 50, 0);
    player.drag('throttle-zone', 0, -40);
    await resize(844, 390);
    player.drag('steer-zone', 200, -300);
    player.drag('throttle-zone', 200, -300);
    expect(Math.abs(await measureTurn())).toBeLessThanOrEqual(1);
    expect(player.hud('speed')).toBe(4);
    player.drag('steer-zone', 250, -300);
    player.drag('throttle-zone', 200, -320);
    expect(await measureTurn()).toBeGreaterThan(12);
    expect(player.hud('speed')).toBe(9);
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

  test('a thumb beside the buttons of the pause panel reaches the controls beneath', async () => {
    await takeOff();
    await player.tap('Pause');
    const flight = screen.getByTestId('steer-zone', { includeHiddenElements: true }).parent.parent;
    const takesTouches = ({ type, props }) =>
      type === 'RCTScrollView' || !StyleSheet.flatten(props.style)?.pointerEvents;
    for (const part of [screen.getByText('Paused'), screen.getByLabelText('Resume')]) {
      expect(closest(part.parent, takesTouches) === flight).toBe(true);
    }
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
