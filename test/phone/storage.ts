import AsyncStorage from '@react-native-async-storage/async-storage';

import { disk } from './fileSystem';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('./asyncStorage').phoneStore(),
);
jest.mock('expo-file-system', () => jest.requireActual('./fileSystem').expoFileSystem);

/** Leaves the phone with these AsyncStorage items, and no files. */
export function install(items) {
  AsyncStorage.items.clear();
  for (const [key, text] of Object.entries(items)) AsyncStorage.items.set(key, text);
  Object.assign(disk, { files: new Map(), faults: {} });
}
