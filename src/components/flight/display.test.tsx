import { screen } from '@testing-library/react-native';
import { Platform, StyleSheet } from 'react-native';

import { device } from '@test/phone/device';
import { resize } from '@test/phone/layout';
import { player } from '@test/phone/player';
import { isStatusBarHidden } from '@test/phone/screen';
import { isPaused, takeOff, withSmallSky } from '@test/phone/takeOff';

function radar() {
  const { style } = screen.getByTestId('radar', { includeHiddenElements: true }).props;
  const { left, top, width, height } = StyleSheet.flatten(style);
  return { centre: left + width / 2, bottom: top + height };
}

beforeEach(withSmallSky);

test.each([
  ['a build', false],
  ['Expo Go', true],
])("in %s, the system's bars are hidden in flight, and nowhere else", async (_, isExpoGo) => {
  jest.replaceProperty(device, 'isExpoGo', isExpoGo);
  const hiddenBars = () => [isStatusBarHidden(), device.hiddenBars.navigation > 0];
  await player.launch();
  expect(hiddenBars()).toEqual([false, false]);
  for (const [button, areHidden] of [
    ['Fly', true],
    ['Pause', true],
    ['How to Play', false],
    ['Got it', true],
    ['Resume', true],
    ['Pause', true],
    ['End Session', false],
  ]) {
    await player.tap(button);
    expect([button, ...hiddenBars()]).toEqual([button, areHidden, areHidden]);
  }
});

test("Android's full-screen prompt pauses a first flight only once", async () => {
  await player.launch();
  jest.replaceProperty(Platform, 'OS', 'android');
  device.fullScreenPrompts = 0;
  for (const [button, isPausedAfter] of [
    ['Fly', true],
    ['Resume', false],
  ]) {
    await player.tap(button);
    for (; device.fullScreenPrompts > 0; device.fullScreenPrompts--) await player.emit('blur');
    expect([button, isPaused()]).toEqual([button, isPausedAfter]);
  }
});

test('the instruments hold still when the bars hide', async () => {
  await takeOff();
  const before = radar();
  await resize(390, 844);
  expect(radar()).toEqual(before);
});

test('the instruments follow a half turn, which moves the notch, and a quarter turn', async () => {
  await takeOff();
  const margin = 844 - 34 - radar().bottom;
  await resize(390, 844, { bottom: 47 });
  expect(radar()).toEqual({ centre: 195, bottom: 844 - 47 - margin });
  await resize(844, 390);
  expect(radar()).toEqual({ centre: 422, bottom: 390 - margin });
});

test("Home's sky and a paused flight are redrawn on returning to the foreground", async () => {
  await takeOff();
  device.redraws = 0;
  await player.emit('change', 'background');
  expect(device.redraws).toBe(0);
  await player.emit('change', 'active');
  expect(device.redraws).toBe(2);
});

test('the canvas is opaque, and still a TextureView on Android', async () => {
  await player.launch();
  expect(screen.getByTestId('canvas').props).toMatchObject({
    opaque: true,
    android: { surfaceType: 'TextureView' },
  });
});

test.each([
  [24, /, \d\d:\d\d$/],
  [12, /, \d\d?:\d\d [AP]M$/],
])('History and its detail follow a %d-hour clock', async (hours, time) => {
  device.uses24hourClock = hours === 24;
  await takeOff();
  await player.fly(6, 500);
  for (const button of ['Pause', 'End Session', 'Home', 'History']) await player.tap(button);
  expect(screen.getByText(time)).toBeOnTheScreen();
  await player.tap(/0 prizes/);
  expect(screen.getAllByText(time)).toHaveLength(2);
});
