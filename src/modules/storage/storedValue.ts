import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';

import { CoalescingTask } from './coalescingTask';

export type Store = Pick<AsyncStorageStatic, 'getItem' | 'setItem' | 'removeItem' | 'getAllKeys'>;

export interface Format<T> {
  readonly key: string;
  /** The value of a key that does not exist. Saving this very object removes the key. */
  readonly empty: T;
  /** Null means that the text is unusable, and should be replaced. */
  readonly parse: (text: string) => Promise<T | null>;
  readonly stringify: (value: T) => string;
}

/** What the store has failed to do. `delete` is a write that holds a deletion or a reset. */
export type Fault = 'read' | 'write' | 'delete';

interface Change<T> {
  readonly apply: (value: T) => T;
  readonly kind: 'write' | 'delete' | 'reset';
}

/**
 * One key's value: what the store last held, with this app's pending changes applied. Every write
 * starts with a read, since another browser tab may have written meanwhile.
 */
export class StoredValue<T> {
  value: T;
  /** The key as last read or written. Null until one of those succeeds. */
  saved: { readonly text: string | null; readonly value: T } | null = null;
  private readonly pending: Change<T>[] = [];
  private readonly task: CoalescingTask;

  constructor(
    private readonly store: Store,
    private readonly format: Format<T>,
    private readonly onUpdate: () => void,
  ) {
    this.value = format.empty;
    this.task = new CoalescingTask(async () => {
      // A reset must work even on a key that cannot be read.
      if (!this.isPending('reset')) await this.read();
      await this.write();
    }, onUpdate);
  }

  get fault(): Fault | null {
    if (!this.task.hasFailed) return null;
    if (this.isPending('reset')) return 'delete';
    if (!this.saved) return 'read';
    if (this.isPending('delete')) return 'delete';
    return this.isPending('write') ? 'write' : null;
  }

  /** Changes the value at once. `apply` runs again if the key changes before this is saved. */
  change(apply: Change<T>['apply'], kind: Change<T>['kind'] = 'write'): void {
    this.pending.push({ apply, kind });
    this.value = apply(this.value);
  }

  reset(): void {
    this.change(() => this.format.empty, 'reset');
  }

  /** Reads the key, and writes the pending changes to it. */
  sync(): Promise<void> {
    return this.task.request();
  }

  private isPending(kind: Change<T>['kind']): boolean {
    return this.pending.some((change) => change.kind === kind);
  }

  private setSaved(text: string | null, value: T): void {
    this.saved = { text, value };
    this.value = this.pending.reduce((changed, { apply }) => apply(changed), value);
  }

  private async read(): Promise<void> {
    const { key, empty, parse } = this.format;
    const { saved } = this;
    const isStale = (): boolean => this.saved !== saved || this.isPending('reset');
    const text = await this.store.getItem(key);
    if (isStale() || text === saved?.text) return;
    const value = text === null ? empty : await parse(text);
    if (isStale()) return;
    // Any pending change makes the next write replace the unusable text.
    if (value === null) this.change((unchanged) => unchanged);
    this.setSaved(text, value ?? empty);
    this.onUpdate();
  }

  protected async write(): Promise<void> {
    const lastChange = this.pending.at(-1);
    if (!lastChange) return;
    const { key, empty, stringify } = this.format;
    const { value } = this;
    const text = value === empty ? null : stringify(value);
    if (this.isPending('reset') || text !== this.saved?.text) {
      await (text === null ? this.store.removeItem(key) : this.store.setItem(key, text));
    }
    if (this.pending.includes(lastChange)) {
      this.pending.splice(0, this.pending.indexOf(lastChange) + 1);
      this.setSaved(text, value);
    } else {
      // This write timed out, and has now landed on top of a newer one.
      const newest = this.value;
      this.change(() => newest);
      void this.sync();
    }
  }
}
