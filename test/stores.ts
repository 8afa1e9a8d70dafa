export function fail() {
  throw new Error('The disk is full.');
}

export const hang = () => new Promise(() => undefined);

/**
 * A Map-backed store that can be made to throw or wait. `faults.read(key)` is awaited before an
 * answer is given, and `faults.write(key, text)` before a write or a removal lands.
 */
export function faultyStore(initial = {}) {
  const items = new Map(Object.entries(initial));
  const faults = {};
  return {
    items,
    faults,
    mend: () => Object.assign(faults, { read: undefined, write: undefined }),
    async getItem(key) {
      const text = items.get(key) ?? null;
      await faults.read?.(key);
      return text;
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
