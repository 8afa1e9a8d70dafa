import { get, update } from 'idb-keyval';

import { SPARE_NAME } from '@/constants/storage';

import type { Slot } from './slot';

/** A browser that lacks or forbids IndexedDB has no spare, which is not a failure. */
const REFUSALS = ['ReferenceError', 'TypeError', 'SecurityError', 'InvalidStateError'];

async function unlessRefused<T>(call: () => Promise<T>): Promise<T | undefined> {
  try {
    return await call();
  } catch (error) {
    if (!REFUSALS.includes((error as Error).name)) throw error;
  }
}

export const spareSlot: Slot = {
  isShared: true,
  read: async () => (await unlessRefused(() => get<string | null>(SPARE_NAME))) ?? null,
  write: (text, expected) =>
    unlessRefused(() =>
      update<string | null>(SPARE_NAME, (found = null) => {
        if (expected === undefined || found === expected) return text;
        throw new Error('Another tab has written the spare.');
      }),
    ),
};
