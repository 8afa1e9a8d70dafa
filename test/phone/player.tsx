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

/** Plays the whole app against the stand-ins, with every worklet in the UI runtime. */
export const player = {
  ...pilot,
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

  stored: async () => JSON.parse(await AsyncStorage.getItem('sessions')),
};
