import { spareSlot } from '@/modules/storage/spare.web';

import { launch, storing } from './logbooks';
import { faultyStore } from './stores';

const mockDatabase = new Map();
jest.mock('idb-keyval', () => ({
  __esModule: true,
  get: async (key) => mockDatabase.get(key),
  update: async (key, updater) => void mockDatabase.set(key, updater(mockDatabase.get(key))),
}));

/**
 * A browser that holds these flights. Its tabs share `localStorage` and IndexedDB, and each reloads
 * on the others' `storage` events. Each has its own faults, and the spare's have the key `spare`.
 */
export function browserWith(sessions, settings) {
  mockDatabase.clear();
  const { items } = storing(sessions, settings);
  const tabs = [];

  async function openTab() {
    const local = faultyStore(items);
    const tab = { faults: local.faults, mend: local.mend };
    const withEvent = (write) => async (key, text) => {
      await write(key, text);
      for (const other of tabs) if (other !== tab) other.logbook.reload(key);
    };
    const store = {
      ...local,
      setItem: withEvent(local.setItem),
      removeItem: withEvent(local.removeItem),
    };
    const withFault =
      (access) =>
      async (...args) => {
        await tab.faults[access]?.('spare');
        return spareSlot[access](...args);
      };
    const spare = { ...spareSlot, read: withFault('read'), write: withFault('write') };
    tabs.push(Object.assign(tab, await launch(store, spare)));
    return tab;
  }

  return { items, openTab, spare: () => JSON.parse(mockDatabase.get('sessions-spare') ?? '[]') };
}
