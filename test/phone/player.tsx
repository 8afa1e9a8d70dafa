import './nativeLibraries';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { AppState, BackHandler } from 'react-native';

import { App } from '@/components/App';

import { device } from './device';
import { pilot, touches } from './pilot';
import { settle } from './settle';

export const listeners = new Set();

function listen(event, handle) {
  const listener = { event, handle };
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

let taps = 0;
/** The stand-in has no layout. Unless a test says where a tap lands, it is far from every other. */
const freshSpot = () => ({ x: 1000 * ++taps, y: 0 });

/** Plays the whole app against the stand-ins, with every worklet in the UI runtime. */
export const player = {
  ...pilot,
  renders: 0,

  async launch(settings = {}, { sessions = [], faults = {} } = {}) {
    Object.assign(device, { log: [], isBroken: false });
    touches.clear();
    jest.spyOn(AppState, 'addEventListener').mockImplementation(listen);
    jest.spyOn(BackHandler, 'addEventListener').mockImplementation(listen);
    AsyncStorage.items.set('sessions', JSON.stringify(sessions));
    AsyncStorage.items.set('settings', JSON.stringify(settings));
    Object.assign(AsyncStorage.mend(), faults);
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

  /**
   * Puts a finger on a control, and returns what lifts it. As on Android, a pan leaves touches to
   * other gestures but none to a Pressable.
   */
  async hold(control, { x, y } = freshSpot()) {
    const { tap } = control.props;
    if (tap) {
      await settle(() => tap.runOnJS && tap.onBegin({ absoluteX: x, absoluteY: y }));
      return () => settle(() => tap.runOnJS && [tap.onActivate(), tap.onFinalize()]);
    }
    if (touches.size > 0) return () => settle(() => undefined);
    await fireEvent(control, 'pressIn', { nativeEvent: { pageX: x, pageY: y } });
    return () => fireEvent.press(control).then(() => settle(() => undefined));
  },

  async tap(name, spot) {
    const lift = await player.hold(screen.getByRole('button', { name }), spot);
    await lift();
  },

  stored: async () => JSON.parse(AsyncStorage.items.get('sessions') ?? null),
};
