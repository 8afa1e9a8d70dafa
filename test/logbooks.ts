import { STORE_RETRY_MS } from '@/constants/storage';
import { Logbook } from '@/modules/storage/logbook';
import { keySlot } from '@/modules/storage/slot';

import { manySessions } from './sessions';
import { faultyStore } from './stores';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

export const wait = (ms = 0) => jest.advanceTimersByTimeAsync(ms);
export const active = (session, changes = {}) => ({ ...session, status: 'active', ...changes });
export const flightsIn = (store) => JSON.parse(store.items.get('sessions') ?? '[]');

/** A store with these items. Its `spare` is a second store, for the spare copy. */
export const withSpare = (items) => ({ ...faultyStore(items), spare: faultyStore() });

export const storing = (sessions, settings = '{}') =>
  withSpare({
    sessions: typeof sessions === 'string' ? sessions : JSON.stringify(sessions),
    settings,
  });

/** Opens a logbook that retries as the app's does, and returns it with its state 3 s later. */
export async function launch(store, spareSlot = keySlot(store.spare, 'sessions')) {
  const logbook = new Logbook(store, spareSlot);
  setInterval(() => void logbook.sync(), STORE_RETRY_MS);
  let opened;
  void logbook.open().then((result) => (opened = { ...result, atOpening: logbook.getState() }));
  await wait(3000);
  return {
    logbook,
    isFirstLaunch: opened.isFirstLaunch,
    atOpening: opened.atOpening,
    ...logbook.getState(),
  };
}

/** Kills every logbook with whatever it had under way, and launches another. */
export function relaunch(store, spareSlot) {
  jest.clearAllTimers();
  return launch(store, spareSlot);
}

/** Launches with these faults on a store that holds one flight and one setting. */
export async function opened(faults = {}) {
  const store = storing(manySessions(1), '{"volume":0.35}');
  Object.assign(store.faults, faults);
  const { logbook } = await launch(store);
  return { store, logbook, notice: () => logbook.getState().notice };
}

/** Starts and ends a flight, without waiting for a store that is slow. */
export async function fly(logbook, flight) {
  for (const save of [active(flight, { durationSec: 0, warpSec: 0, prizes: 0 }), flight]) {
    void logbook.saveSession(save);
    await wait();
  }
}
