import { Logbook } from '@/modules/storage/logbook';

import { manySessions } from './sessions';
import { faultyStore } from './stores';

// These need Jest's fake timers.

export const wait = (ms = 0) => jest.advanceTimersByTimeAsync(ms);
export const active = (session, changes = {}) => ({ ...session, status: 'active', ...changes });
export const flightsIn = (store) => JSON.parse(store.items.get('sessions') ?? '[]');

export const storing = (sessions, settings = '{}') =>
  faultyStore({
    sessions: typeof sessions === 'string' ? sessions : JSON.stringify(sessions),
    settings,
  });

/** Opens a logbook, which is given three seconds, and returns it with its first state. */
export async function launch(store) {
  const logbook = new Logbook(store);
  let opened;
  void logbook.open().then((result) => (opened = result));
  await wait(3000);
  return { logbook, isFirstLaunch: opened.isFirstLaunch, ...logbook.getState() };
}

/** Launches with these faults on a store that holds one flight and one setting. */
export async function opened(faults = {}) {
  const store = storing(manySessions(1), '{"volume":0.35}');
  Object.assign(store.faults, faults);
  const { logbook } = await launch(store);
  return { store, logbook, notice: () => logbook.getState().notice };
}
