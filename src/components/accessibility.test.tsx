import { BUNDLED_CATALOG } from '@/modules/catalog/catalog';
import { player } from '@test/phone/player';
import { takeOff, withSmallSky } from '@test/phone/takeOff';
import { button, isShown, toggle } from '@test/phone/views';

const SPOT = { x: 200, y: 500 };

let nowMs = 0;

// The clock stands still within a test, so every tap is as quick as a double tap.
beforeEach(() => {
  withSmallSky();
  nowMs += 1000;
  jest.spyOn(performance, 'now').mockReturnValue(nowMs);
});

describe.each([
  ['a keyboard or TalkBack', player.pressKey],
  ['VoiceOver', (control) => player.voiceOverTap(control, SPOT)],
])('%s', (_, activate) => {
  test('acts straight after a tap has changed the screen', async () => {
    await player.launch();
    await player.tap('Settings', SPOT);
    await activate(toggle('Invert pitch'));
    expect(toggle('Invert pitch')).toBeChecked();
  });

  test('acts on a control that a finger has slid off', async () => {
    await player.launch();
    await player.tap('Settings');
    const lift = await player.hold(toggle('Invert pitch'));
    await lift(60);
    await activate(toggle('Invert pitch'));
    expect(toggle('Invert pitch')).toBeChecked();
  });

  test('works Pause and the pause menu, at any pace', async () => {
    await takeOff();
    for (const name of ['Pause', 'Resume', 'Pause', 'How to Play', 'Got it', 'End Session']) {
      await activate(button(name));
    }
    expect(isShown('Session Summary')).toBe(true);
  });

  test('cannot press a disabled button', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
    jest.replaceProperty(BUNDLED_CATALOG, 'counts', { stars: 0, named: 0 });
    await player.launch();
    await activate(button('Fly'));
    expect(isShown('Star Flythrough Explorer')).toBe(true);
  });
});
