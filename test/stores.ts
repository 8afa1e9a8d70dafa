import { createMemoryStore } from '@/modules/storage/store';

/** A Map-backed store that can be made to throw: `faults.write(n)` is asked before the nth write. */
export function faultyStore(items = {}) {
  const memory = createMemoryStore();
  Object.entries(items).forEach(([key, value]) => memory.setItem(key, value));
  const faults = { read: () => undefined, write: () => undefined };
  let writes = 0;
  const writing = (method) => async (key, value) => {
    await faults.write(writes++);
    await memory[method](key, value);
  };
  return {
    faults,
    peek: memory.getItem,
    getItem: async (key) => {
      faults.read();
      return memory.getItem(key);
    },
    setItem: writing('setItem'),
    removeItem: writing('removeItem'),
  };
}

export function fail() {
  throw new Error('The disk is full.');
}
