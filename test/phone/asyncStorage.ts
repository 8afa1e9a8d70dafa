import { Platform } from 'react-native';

import { faultyStore } from '../stores';

/** If the database fails to open, it is deleted without a word (`ReactDatabaseSupplier.java`). */
function androidProcess(disk) {
  try {
    disk.faults.open?.();
  } catch {
    disk.items.clear();
  }
  return disk;
}

/** A longer value has a file of its own, and a shorter one is in the manifest of keys. */
const isLarge = (text) => text?.length > 1024;

/** Follows `_getValueForKey` and `_writeEntry` in `RNCAsyncStorage.mm`. */
function iosProcess(disk) {
  /** Answers before the disk does. Null marks a key that was dropped after a failed read. */
  const cache = new Map();
  const writeManifest = () => cache.forEach((text, key) => text === null && disk.items.delete(key));
  return {
    async getItem(key) {
      if (cache.has(key)) return cache.get(key);
      return disk.getItem(key).catch((error) => {
        if (isLarge(disk.items.get(key))) cache.set(key, null);
        throw error;
      });
    },
    async setItem(key, text) {
      await disk.setItem(key, text).finally(() => cache.set(key, text));
      writeManifest();
    },
    async removeItem(key) {
      await disk.removeItem(key).finally(() => cache.set(key, null));
      writeManifest();
    },
  };
}

const PROCESSES = { android: androidProcess, ios: iosProcess, web: (disk) => disk };

/** AsyncStorage as it is on `Platform.OS`. Its `items` are what is on the disk. */
export function phoneStore() {
  const disk = faultyStore();
  const store = {
    ...disk,
    /** Starts the app's process with these faults. Android also has `open`. */
    restart(faults) {
      Object.assign(disk.mend(), faults);
      Object.assign(store, PROCESSES[Platform.OS](disk));
    },
  };
  return store;
}
