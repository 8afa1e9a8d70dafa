import { DAMAGED_KEY_PREFIX } from '@/constants/storage';

import type { Store } from './slot';

/** Takes the first free number, unless an earlier one holds this text already. */
export async function keepDamaged(store: Store, text: string, number = 1): Promise<void> {
  const key = `${DAMAGED_KEY_PREFIX}${number}`;
  const found = await store.getItem(key);
  if (found === null) await store.setItem(key, text);
  else if (found !== text) await keepDamaged(store, text, number + 1);
}

export async function removeDamaged(store: Store): Promise<void> {
  const keys = (await store.getAllKeys()).filter((key) => key.startsWith(DAMAGED_KEY_PREFIX));
  for (const key of keys) await store.removeItem(key);
}
