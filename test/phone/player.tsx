import './nativeLibraries';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { AppState, BackHandler } from 'react-native';

import { App } from '@/components/App';

import { device } from './device';
import { toUI } from './uiRuntime';

const FRAME_MS = 1000 / 30;
const touches = new Map();
export const listeners = new Set();

const settle = (action) =>
  act(async () => {
    await action();
    await new Promise(setImmediate);
  });

function listen(event, handle) {
  const listener = { event, handle };
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

/** Plays the whole app against the stand-ins, with every worklet in the UI runtime. */
export const player = {
  renders: 0,

  async launch(settings = {}) {
    Object.assign(device, { log: [], isBroken: false });
    touches.clear();
    jest.spyOn(AppState, 'addEventListener').mockImplementation(listen);
    jest.spyOn(BackHandler, 'addEventListener').mockImplementation(listen);
    await AsyncStorage.removeItem('sessions');
    await AsyncStorage.setItem('settings', JSON.stringify(settings));
    await render(
      <Profiler id="app" onRender={() => player.renders++}>
        <App />
      </Profiler>,
    );
    await settle(() => undefined);
  },

  emit: (event, value) =>
    settle(() =>
      [...listeners]
        .filter((listener) => listener.event === event)
        .forEach(({ handle }) => handle(value)),
    ),

  /** As on Android, where a pan leaves touches to other gestures but none to a Pressable. */
  async tap(name) {
    const button = screen.getByRole('button', { name });
    const { tap } = button.props;
    if (!tap && touches.size === 0) await fireEvent.press(button);
    await settle(() => tap?.runOnJS && [tap.onBegin(), tap.onActivate(), tap.onFinalize()]);
  },

  /** Moves a thumb to this offset from where it landed. */
  drag(zone, x, y) {
    const { onBegin, onUpdate } = device.pans[zone];
    if (!touches.has(zone)) toUI(onBegin)({ x: 100, y: 500 });
    const last = touches.get(zone) ?? { x: 0, y: 0 };
    touches.set(zone, { x, y });
    toUI(onUpdate)({ changeX: x - last.x, changeY: y - last.y });
  },

  lift(zone) {
    if (touches.delete(zone)) toUI(device.pans[zone].onFinalize)();
  },

  async fly(seconds, frameMs = FRAME_MS) {
    for (let frame = 0; frame < Math.round((1000 * seconds) / frameMs); frame++) {
      await settle(() => {
        for (const frames of device.frameCallbacks) {
          frames.run({ timeSincePreviousFrame: frames.hasRun ? frameMs : null });
          frames.hasRun = true;
        }
      });
    }
  },

  hud: (name) => parseInt(screen.getByTestId(`hud-${name}`).props.children, 10),
  radar: () => screen.getByTestId('radar').props['aria-label'],
  stored: async () => JSON.parse(await AsyncStorage.getItem('sessions')),

  async collect(prizes) {
    player.drag('throttle-zone', 0, -130);
    for (let glance = 0; glance < 400 && player.hud('prizes') < prizes; glance++) {
      const [, yaw, side, pitch, level] = /(\d+) degrees (\w+), (\d+) degrees (\w+)/.exec(
        player.radar(),
      );
      if (player.radar().includes('on course')) player.lift('steer-zone');
      else
        player.drag(
          'steer-zone',
          (side === 'right' ? 5 : -5) * yaw,
          (level === 'up' ? -5 : 5) * pitch,
        );
      await player.fly(0.1);
    }
    player.lift('steer-zone');
    expect(player.hud('prizes')).toBe(prizes);
  },
};
