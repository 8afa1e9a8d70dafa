import { DAMAGED_KEY_PREFIX } from '@/constants/storage';

import type { Store } from './store';

const keyOf = (index: number): string => `${DAMAGED_KEY_PREFIX}${index + 1}`;

async function textsAside(store: Store): Promise<string[]> {
  const texts: string[] = [];
  for (;;) {
    const text = await store.getItem(keyOf(texts.length));
    if (text === null) return texts;
    texts.push(text);
  }
}

/** Copies the text to a key of its own, unless one holds it already. */
export async function keepAside(store: Store, text: string): Promise<void> {
  const texts = await textsAside(store);
  if (!texts.includes(text)) await store.setItem(keyOf(texts.length), text);
}

/** Last first, so that a failure leaves no gap in the numbers. */
export async function removeAllAside(store: Store): Promise<void> {
  const keys = (await textsAside(store)).map((_, index) => keyOf(index));
  for (const key of keys.reverse()) await store.removeItem(key);
}
