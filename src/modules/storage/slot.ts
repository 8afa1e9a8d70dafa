import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';

export type Store = Pick<AsyncStorageStatic, 'getItem' | 'setItem' | 'removeItem' | 'getAllKeys'>;

/** A place that holds one text. Null stands for none. */
export interface Slot {
  /** Other tabs write to it without an event, so it is read before each write. */
  readonly isShared?: boolean;
  readonly read: () => Promise<string | null>;
  /** A shared slot rejects the write if `expected` is given, and is not what it holds. */
  readonly write: (text: string | null, expected?: string | null) => Promise<void>;
}

export const keySlot = (store: Store, key: string): Slot => ({
  read: () => store.getItem(key),
  write: (text) => (text === null ? store.removeItem(key) : store.setItem(key, text)),
});
