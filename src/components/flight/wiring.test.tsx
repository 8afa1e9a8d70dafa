import { fireEvent, screen } from '@testing-library/react-native';

import { GAUGE } from '@/constants/instruments';
import { player } from '@test/phone/player';
import { takeOff, withSmallSky } from '@test/phone/takeOff';

/** The arguments of each call that the next frame makes to one of the canvas's methods. */
async function callsInFrame(method) {
  const spy = jest.spyOn(global.CanvasKit.Canvas.prototype, method);
  await player.fly(0.05, 50);
  const { calls } = spy.mock;
  spy.mockRestore();
  return calls;
}

beforeEach(withSmallSky);

test('each flight draws its own seed', async () => {
  await takeOff();
  const firstPrize = player.radar();
  jest.spyOn(Math, 'random').mockReturnValue(0.75);
  for (const button of ['Pause', 'End Session', 'Fly Again']) await player.tap(button);
  expect(player.radar()).not.toBe(firstPrize);
});

test('the distance is drawn clear of a HUD that large text has grown', async () => {
  const distanceY = async () =>
    (await callsInFrame('drawText')).find(([text]) => /^\d+ pc$/.test(text))[2];
  const layout = { width: 310, height: 150 };
  await takeOff();
  expect(await distanceY()).toBeLessThan(layout.height);
  let panel = screen.getByTestId('hud-speed');
  while (!panel.props.onLayout) panel = panel.parent;
  await fireEvent(panel, 'layout', { nativeEvent: { layout } });
  expect(await distanceY()).toBeGreaterThan(layout.height);
});

test("the gauge's knob has a halo only while the throttle is held", async () => {
  const hasHalo = async () =>
    (await callsInFrame('drawCircle')).some(
      ([x, , radius]) => x > 390 - GAUGE.width && radius === 2 * GAUGE.knobRadius,
    );
  await takeOff();
  player.drag('throttle-zone', 0, -40);
  expect(await hasHalo()).toBe(true);
  player.lift('throttle-zone');
  expect(await hasHalo()).toBe(false);
});
