import { fireEvent, screen } from '@testing-library/react-native';

import { device } from '@test/phone/device';
import { player } from '@test/phone/player';
import { settle } from '@test/phone/settle';
import { isPaused, takeOff, withSmallSky } from '@test/phone/takeOff';
import { button, isShown, toggle } from '@test/phone/views';
import { manySessions } from '@test/sessions';

const SPOT = { x: 200, y: 500 };
const isFlightMounted = () =>
  screen.queryByTestId('radar', { includeHiddenElements: true }) !== null;

let nowMs = 0;

/** Taps the last control of that name, which is a dialog's when one is open. */
async function tapAfter(ms, name, spot = SPOT) {
  nowMs += ms;
  const lift = await player.hold(screen.getAllByLabelText(name).at(-1), spot);
  await lift();
}

beforeEach(() => {
  withSmallSky();
  jest.spyOn(performance, 'now').mockImplementation(() => nowMs);
});

describe('a second tap', () => {
  test('on the same spot does nothing on the next screen, or behind a dialog that has gone', async () => {
    await player.launch();
    await tapAfter(1000, 'Settings');
    await tapAfter(150, 'Invert pitch', { x: 215, y: 490 });
    await tapAfter(1000, 'Reset all data');
    await tapAfter(1000, 'Cancel');
    await tapAfter(150, 'Sound');
    expect(toggle('Invert pitch')).not.toBeChecked();
    expect(toggle('Sound')).toBeChecked();
  });

  test('acts at once elsewhere on the new screen, and so do the taps that follow it', async () => {
    await player.launch();
    await tapAfter(1000, 'Settings', { x: 200, y: 700 });
    await tapAfter(100, 'Sound', { x: 200, y: 130 });
    await tapAfter(100, 'Haptics', { x: 200, y: 150 });
    expect(toggle('Sound')).not.toBeChecked();
    expect(toggle('Haptics')).not.toBeChecked();
    await tapAfter(100, 'Haptics', { x: 200, y: 150 });
    expect(toggle('Haptics')).toBeChecked();
  });

  test("opens History 100 ms after the summary's Home, and 57 pt higher", async () => {
    await takeOff();
    await player.tap('Pause');
    await player.tap('End Session');
    await tapAfter(1000, 'Home');
    await tapAfter(100, 'History', { x: SPOT.x, y: SPOT.y - 57 });
    expect(isShown('History')).toBe(true);
  });

  test('on Back, 350 ms after the first, goes from a detail to Home', async () => {
    await player.launch({}, { sessions: manySessions(1) });
    await player.tap('History');
    await player.tap(/3 prizes/);
    await tapAfter(1000, 'Back');
    await tapAfter(350, 'Back');
    expect(isShown('Star Flythrough Explorer')).toBe(true);
  });

  test('after Pause does not end the flight', async () => {
    await takeOff();
    await tapAfter(0, 'Pause');
    await tapAfter(150, 'End Session');
    expect(isPaused()).toBe(true);
  });
});

test('a control dims under a finger, which may slide by 30 pt but not by 40', async () => {
  await takeOff();
  for (const [name, slidePt] of [
    ['Pause', 30],
    ['End Session', 40],
  ]) {
    const lift = await player.hold(button(name));
    expect(button(name)).toHaveStyle({ opacity: 0.6 });
    await lift(slidePt);
    expect(isPaused()).toBe(true);
  }
  expect(button('End Session')).not.toHaveStyle({ opacity: 0.6 });
});

describe('with two of the pause buttons held', () => {
  async function liftInOrder(first, second) {
    await takeOff();
    await player.tap('Pause');
    const lifts = [await player.hold(button(first)), await player.hold(button(second))];
    await settle(() => lifts.forEach((lift) => lift.now()));
  }

  test('How to Play wins over End Session, and the game goes on as usual', async () => {
    await liftInOrder('How to Play', 'End Session');
    expect([isShown('How to Play'), isShown('Session Summary')]).toEqual([true, false]);
    await player.tap('Got it');
    await player.tap('End Session');
    await player.tap('Home');
    expect([isShown('Star Flythrough Explorer'), isFlightMounted()]).toEqual([true, false]);
  });

  test('How to Play wins over Resume, and nothing flies behind it', async () => {
    await liftInOrder('How to Play', 'Resume');
    expect([isShown('How to Play'), device.frameCallbacks.size]).toEqual([true, 0]);
  });
});

test('a flight that is resumed from behind another screen stays paused', async () => {
  await takeOff();
  await player.tap('Pause');
  const resume = button('Resume');
  await player.tap('How to Play');
  const lift = await player.hold(resume);
  await lift();
  expect([isShown('How to Play'), device.frameCallbacks.size]).toEqual([true, 0]);
});

describe('a slider', () => {
  const slider = (name) => screen.getByRole('adjustable', { name });
  const adjust = (name, actionName) =>
    fireEvent(slider(name), 'accessibilityAction', { nativeEvent: { actionName } });

  async function seekAfter(ms, value) {
    nowMs += ms;
    const [track] = slider('Master volume').queryAll(({ type }) => type === 'RNCSlider');
    await fireEvent(track, 'touchStart', { nativeEvent: { pageX: SPOT.x, pageY: SPOT.y } });
    await fireEvent(track, 'RNCSliderValueChange', { nativeEvent: { value } });
    await fireEvent(track, 'RNCSliderSlidingComplete', { nativeEvent: { value } });
    return { isKnobPutBack: !screen.container.queryAll((node) => node === track).length };
  }

  beforeEach(async () => {
    await player.launch({ sensitivity: 2 });
    await tapAfter(1000, 'Settings');
  });

  test('tells a screen reader its name and value, and is adjusted by it within its range', async () => {
    await adjust('Master volume', 'decrement');
    await adjust('Steering sensitivity', 'increment');
    expect(slider('Master volume')).toHaveAccessibilityValue({ text: '75%' });
    expect(slider('Steering sensitivity')).toHaveAccessibilityValue({ text: '2.0×' });
  });

  test('ignores the second half of a double tap', async () => {
    expect(await seekAfter(150, 0.1)).toEqual({ isKnobPutBack: true });
    expect(slider('Master volume')).toHaveAccessibilityValue({ text: '80%' });
    expect(await seekAfter(1000, 0.30000001)).toEqual({ isKnobPutBack: false });
    expect(slider('Master volume')).toHaveAccessibilityValue({ text: '30%' });
  });
});
