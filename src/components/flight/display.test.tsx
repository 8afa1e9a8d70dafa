import { fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { device } from '@test/phone/device';
import { player } from '@test/phone/player';
import { takeOff, withSmallSky } from '@test/phone/takeOff';

const EVERYWHERE = { includeHiddenElements: true };
const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

const reshape = (width, height, insets) =>
  fireEvent(screen.getByTestId('window'), 'insetsChange', {
    nativeEvent: { frame: { x: 0, y: 0, width, height }, insets: { ...NO_INSETS, ...insets } },
  });
const styleOf = (element) => StyleSheet.flatten(element.props.style);
const radar = () => styleOf(screen.getByTestId('radar', EVERYWHERE));
function hud() {
  let view = screen.getByTestId('pause');
  while (!view.props.onLayout) view = view.parent;
  return styleOf(view);
}

beforeEach(withSmallSky);

test("the system's bars are hidden in flight, and nowhere else", async () => {
  const shown = { status: 0, navigation: 0 };
  await player.launch();
  expect(device.hiddenBars).toEqual(shown);
  await player.tap('Fly');
  expect(device.hiddenBars).toEqual({ status: 1, navigation: 1 });
  await player.tap('Pause');
  expect(device.hiddenBars).toEqual(shown);
  await player.tap('End Session');
  expect(device.hiddenBars).toEqual(shown);
});

test('the instruments hold still when the bars hide', async () => {
  await takeOff();
  const before = [radar(), hud()];
  await reshape(390, 844, NO_INSETS);
  expect([radar(), hud()]).toEqual(before);
});

test('the instruments follow a rotation, and the notch when it changes sides', async () => {
  await takeOff();
  const upright = hud();
  await reshape(844, 390, NO_INSETS);
  expect(hud().paddingTop).toBe(upright.paddingTop - 47);
  expect(radar().left + radar().width / 2).toBe(422);
  await reshape(844, 390, { left: 47 });
  await reshape(844, 390, { right: 47 });
  expect(hud()).toMatchObject({
    paddingLeft: upright.paddingLeft,
    paddingRight: upright.paddingRight + 47,
  });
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
