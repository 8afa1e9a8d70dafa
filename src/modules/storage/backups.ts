import { DAMAGED_KEY_PREFIX } from '@/constants/storage';

import { CoalescingTask } from './coalescingTask';
import type { Store } from './storedValue';

/** Takes the first free number, unless an earlier one holds this text already. */
async function writeBackup(store: Store, text: string, number = 1): Promise<void> {
  const key = `${DAMAGED_KEY_PREFIX}${number}`;
  const found = await store.getItem(key);
  if (found === null) await store.setItem(key, text);
  else if (found !== text) await writeBackup(store, text, number + 1);
}

/** Copies of histories that could not be parsed, each under a numbered key. */
export class Backups {
  /** Whether one has just been made, and so the notice should show. */
  hasNew = false;
  readonly removal: CoalescingTask;
  private resetCount = 0;

  constructor(
    private readonly store: Store,
    onUpdate: () => void,
  ) {
    this.removal = new CoalescingTask(async () => {
      const keys = (await store.getAllKeys()).filter((key) => key.startsWith(DAMAGED_KEY_PREFIX));
      for (const key of keys) await store.removeItem(key);
    }, onUpdate);
  }

  /** If a reset comes while the copy is being written, the copy is removed once it lands. */
  readonly add = async (text: string): Promise<void> => {
    const { resetCount } = this;
    await writeBackup(this.store, text);
    if (this.resetCount === resetCount) this.hasNew = true;
    else await this.removal.request();
  };

  removeAll(): Promise<void> {
    this.resetCount++;
    this.hasNew = false;
    return this.removal.request();
  }
}
