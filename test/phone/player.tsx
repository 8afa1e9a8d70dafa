import './nativeLibraries';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { AppState, BackHandler } from 'react-native';

import { App } from '@/components/App';

import { device } from './device';
import { input } from './input';
import { pilot, touches } from './pilot';
import { settle } from './settle';
import { install } from './storage';

export const listeners = new Set();

function listen(event, handle) {
  const listener = { event, handle };
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

/** Plays the whole app against the stand-ins, with every worklet in the UI runtime. */
export const player = {
  ...pilot,
  ...input,
  renders: 0,

  /** Installs the app afresh with this data, and opens it. */
  async launch(settings = {}, { sessions = [], faults = {} } = {}) {
    install({ sessions: JSON.stringify(sessions), settings: JSON.stringify(settings) });
    await player.open(faults);
  },

  /** Opens the app on whatever is stored, with these faults in AsyncStorage. */
  async open(faults = {}) {
    Object.assign(device, { log: [], isBroken: false });
    touches.clear();
    jest.spyOn(AppState, 'addEventListener').mockImplementation(listen);
    jest.spyOn(BackHandler, 'addEventListener').mockImplementation(listen);
    AsyncStorage.restart(faults);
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

  async tap(name, spot) {
    const lift = await player.hold(screen.getByRole('button', { name }), spot);
    await lift();
  },

  stored: async () => JSON.parse(AsyncStorage.items.get('sessions') ?? null),
};
