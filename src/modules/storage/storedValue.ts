import pTimeout from 'p-timeout';

import { STORE_TIMEOUT_MS } from '@/constants/storage';

import type { Slot } from './slot';

interface Options<T> {
  readonly slot: Slot;
  /** The value until the slot is read. Saving this very object empties the slot. */
  readonly empty: T;
  readonly parse: (text: string | null, lastStored: T) => T | Promise<T>;
  readonly stringify: (value: T) => string;
  /** Gives the part of a value that there is room for, and a change that adds any other part. */
  readonly fit?: (value: T, lastStored: T) => [T, Change<T>['apply']?];
  readonly beforeReset?: () => Promise<void>;
  readonly onUpdate: () => void;
}

interface Change<T> {
  readonly apply: (value: T) => T;
  readonly kind: 'write' | 'delete' | 'reset';
  hasFailed?: boolean;
}

/** One slot's value: what the slot last held, with the changes that it has yet to confirm. */
export class StoredValue<T> {
  value: T;
  /** As last read or written. After a write that was not confirmed, the text is unknown. */
  stored: { text?: string | null; readonly value: T } | null = null;
  private readonly pending: Change<T>[] = [];
  private readonly awaitingRead: (() => void)[] = [];
  private attempt?: Promise<void>;

  constructor(private readonly options: Options<T>) {
    this.value = options.empty;
  }

  /** What the slot has failed to do. `delete` covers a reset. */
  get fault(): 'read' | 'write' | 'delete' | null {
    const failed = this.pending.filter(({ hasFailed }) => hasFailed);
    if (failed.some(({ kind }) => kind !== 'write')) return 'delete';
    if (!this.stored) return 'read';
    return failed.length > 0 ? 'write' : null;
  }

  /** Changes the value at once. `apply` runs again if the slot is read before this is stored. */
  change(apply: Change<T>['apply'], kind: Change<T>['kind'] = 'write'): void {
    this.pending.push({ apply, kind });
    this.value = apply(this.value);
    this.options.onUpdate();
  }

  /** Reads the slot. Resolves only once that succeeds, which may take later calls to `sync`. */
  load(): Promise<void> {
    const loaded = new Promise<void>((resolve) => this.awaitingRead.push(resolve));
    void this.sync();
    return loaded;
  }

  /** Stops at the first failure. An attempt that times out counts as one, but may still finish. */
  async sync(): Promise<void> {
    const limit = { milliseconds: STORE_TIMEOUT_MS };
    try {
      while (this.pending.length + this.awaitingRead.length > 0) {
        this.attempt ??= pTimeout(this.readAndWrite(), limit).finally(() => delete this.attempt);
        await this.attempt;
      }
    } catch {
      for (const change of this.pending) change.hasFailed = true;
      this.options.onUpdate();
    }
  }

  isPending(...kinds: Change<T>['kind'][]): boolean {
    return this.pending.some(({ kind }) => kinds.includes(kind));
  }

  private async readAndWrite(): Promise<void> {
    const { slot, empty, beforeReset } = this.options;
    const mustRead = !this.stored || slot.isShared || this.awaitingRead.length > 0;
    // A reset must work even on a slot that cannot be read.
    if (mustRead && !this.isPending('reset')) await this.read();
    if (this.isPending('reset')) await beforeReset?.();
    // An attempt that began later may have stored the reset meanwhile.
    if (this.isPending('reset')) this.setStored(undefined, empty);
    for (const resolve of this.awaitingRead.splice(0)) resolve();
    if (this.pending.length > 0) await this.write();
  }

  private async read(): Promise<void> {
    const { slot, parse, empty } = this.options;
    const { stored } = this;
    const isOvertaken = (): boolean => this.stored !== stored || this.isPending('reset');
    const text = await slot.read();
    if (isOvertaken()) return;
    const value = text === stored?.text ? stored.value : await parse(text, stored?.value ?? empty);
    if (isOvertaken()) return;
    this.setStored(text, value);
  }

  private async write(): Promise<void> {
    const { slot, empty, stringify, fit } = this.options;
    const { stored, pending } = this;
    const lastChange = pending.at(-1)!;
    const { text: oldText, value: oldValue } = stored!;
    const [value, addRest] = fit?.(this.value, oldValue) ?? [this.value];
    const text = value === empty ? null : stringify(value);
    delete stored!.text;
    if (text !== oldText) await slot.write(text, oldText);
    if (pending.includes(lastChange)) {
      pending.splice(0, pending.indexOf(lastChange) + 1);
      if (addRest) pending.unshift({ apply: addRest, kind: 'write', hasFailed: true });
      this.setStored(text, value);
      if (addRest && pending.length === 1) throw new Error('There is no room for the rest.');
    } else if (text !== this.stored?.text) {
      // This write timed out, and has now landed on top of a newer one.
      delete this.stored?.text;
      this.change((newest) => newest);
      void this.sync();
    }
  }

  private setStored(text: string | null | undefined, value: T): void {
    this.stored = { text, value };
    this.value = this.pending.reduce((changed, { apply }) => apply(changed), value);
    this.options.onUpdate();
  }
}
