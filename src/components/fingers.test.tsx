import { fireEvent, screen } from '@testing-library/react-native';

import { player } from '@test/phone/player';
import { settle } from '@test/phone/settle';
import { takeOff, withSmallSky } from '@test/phone/takeOff';
import { button, isShown, toggle } from '@test/phone/views';
import { manySessions } from '@test/sessions';

let nowMs = 0;

beforeEach(() => {
  withSmallSky();
  jest.spyOn(performance, 'now').mockImplementation(() => nowMs);
});

describe('another finger', () => {
  beforeEach(async () => {
    await player.launch({}, { sessions: manySessions(1) });
    await player.tap('Settings');
  });

  test('flips its own switch while the first flips another', async () => {
    const lifts = [await player.hold(toggle('Sound')), await player.hold(toggle('Haptics'))];
    await settle(() => lifts.forEach((lift) => lift.now()));
    expect(toggle('Sound')).not.toBeChecked();
    expect(toggle('Haptics')).not.toBeChecked();
  });

  test('flips the switch that a thumb rests on, and the thumb does not flip it back', async () => {
    const lifts = [await player.hold(toggle('Sound')), await player.hold(toggle('Sound'))];
    for (const lift of lifts.reverse()) {
      await lift();
      expect(toggle('Sound')).not.toBeChecked();
    }
  });

  test('cannot confirm in the same frame that the first cancels', async () => {
    await player.tap('Reset all data');
    const confirm = screen.getAllByLabelText('Reset all data').at(-1);
    const lifts = [await player.hold(button('Cancel')), await player.hold(confirm)];
    await settle(() => lifts.forEach((lift) => lift.now()));
    expect(await player.stored()).toHaveLength(1);
  });
});

test('every button works while a thumb stays on the flight controls', async () => {
  await takeOff();
  player.drag('steer-zone', 40, 0);
  for (const name of ['Pause', 'How to Play', 'Got it', 'End Session', 'Home'])
    await player.tap(name);
  expect(isShown('Star Flythrough Explorer')).toBe(true);
});

describe.each([
  ['Settings', 'scroller', 'Reset all data', 'Reset the game?'],
  ['History', 'history-list', /3 prizes/, 'Session Detail'],
])('as %s scrolls,', (name, testID, control, opened) => {
  async function scroll(frames) {
    const size = { width: 390, height: 700 };
    for (let y = 1; y <= frames; y++) {
      nowMs += 16;
      const nativeEvent = { contentOffset: { y }, contentSize: size, layoutMeasurement: size };
      await fireEvent.scroll(screen.getByTestId(testID), { nativeEvent });
    }
  }

  beforeEach(async () => {
    await player.launch({}, { sessions: manySessions(1) });
    await player.tap(name);
  });

  test('neither the finger that drags it nor the tap that stops it acts, and the next tap does', async () => {
    const lift = await player.hold(button(control));
    await scroll(3);
    nowMs += 500;
    await lift(15);
    await scroll(20);
    await player.tap(control);
    expect(isShown(opened)).toBe(false);
    nowMs += 150;
    await player.tap(control);
    expect(isShown(opened)).toBe(true);
  });

  test('a tap acts straight after a jump, even one that is reported twice', async () => {
    await scroll(1);
    await scroll(1);
    await player.tap(control);
    expect(isShown(opened)).toBe(true);
  });

  test('Back still acts', async () => {
    await scroll(20);
    await player.tap('Back');
    expect(isShown(name)).toBe(false);
  });
});
