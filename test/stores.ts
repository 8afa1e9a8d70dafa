export function fail() {
  throw new Error('The disk is full.');
}

export const hang = () => new Promise(() => undefined);
export const onlyFor = (wanted, fault) => (key) => key === wanted && fault();
export const once = (fault) => jest.fn().mockImplementationOnce(fault);
export const after = (ms) => () => new Promise((resolve) => setTimeout(resolve, ms));

/**
 * A Map-backed store that can be made to throw or wait. `faults.read(key)` is awaited before an
 * answer is given, and `faults.write(key, text)` before a write or a removal lands. Stores that are given
 * the same Map share it, as browser tabs do.
 */
export function faultyStore(initial = {}) {
  const items = initial instanceof Map ? initial : new Map(Object.entries(initial));
  const faults = {};
  return {
    items,
    faults,
    mend: () => Object.assign(faults, { open: undefined, read: undefined, write: undefined }),
    async getItem(key) {
      const text = items.get(key) ?? null;
      await faults.read?.(key);
      return text;
    },
    async getAllKeys() {
      const keys = [...items.keys()];
      await faults.read?.('');
      return keys;
    },
    async setItem(key, text) {
      await faults.write?.(key, text);
      items.set(key, text);
    },
    async removeItem(key) {
      await faults.write?.(key, null);
      items.delete(key);
    },
  };
}
