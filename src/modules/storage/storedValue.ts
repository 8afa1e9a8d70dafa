import { Chore } from './chore';
import type { Store } from './store';

export interface Format<T> {
  readonly key: string;
  /** Stands for a key with nothing in it. */
  readonly nothing: T;
  /** Null means that the text is of no use, and may be replaced. */
  readonly parse: (text: string) => Promise<T | null>;
  readonly text: (value: T) => string;
}

/** What the device has failed to do. `erase` is a write that holds a deletion. */
export type Fault = 'read' | 'write' | 'erase';

type Change<T> = (value: T) => T;

/** The value of one key. It changes in memory at once, and the device follows when it can. */
export class StoredValue<T> {
  value: T;
  /** What the device holds, when that is known. */
  private onDevice: T | null = null;
  /** Changes to apply to what the key holds. Null once it has been read. */
  private unreadChanges: Change<T>[] | null = [];
  private owesErasure = false;
  private readonly chore: Chore;

  constructor(
    private readonly store: Store,
    private readonly format: Format<T>,
    private readonly onUpdate: () => void,
  ) {
    this.value = format.nothing;
    this.chore = new Chore(() => this.catchUp(), onUpdate);
  }

  get fault(): Fault | null {
    if (!this.chore.hasFailed) return null;
    if (this.unreadChanges) return 'read';
    return this.owesErasure ? 'erase' : 'write';
  }

  /** Whether the key is known to hold nothing. */
  get isAbsent(): boolean {
    return this.onDevice === this.format.nothing;
  }

  change(change: Change<T>): void {
    this.value = change(this.value);
    this.unreadChanges?.push(change);
  }

  /** A change that deletes something. */
  erase(change: Change<T>): void {
    this.change(change);
    this.owesErasure = true;
  }

  /** Gives up whatever the key holds, read or not. */
  reset(): void {
    this.unreadChanges = null;
    this.erase(() => this.format.nothing);
  }

  /** Reads the key if it has not been read, and writes it if it is behind. */
  sync(): Promise<void> {
    return this.chore.request();
  }

  private async catchUp(): Promise<void> {
    if (this.unreadChanges) await this.read();
    if (this.value !== this.onDevice) await this.write(this.value);
    if (this.value === this.onDevice) this.owesErasure = false;
  }

  private async read(): Promise<void> {
    const { key, nothing, parse } = this.format;
    const text = await this.store.getItem(key);
    // An answer that comes after a later one, or after a reset, is out of date.
    if (!this.unreadChanges) return;
    const found = text === null ? nothing : await parse(text);
    if (!this.unreadChanges) return;
    this.onDevice = found;
    this.value = this.unreadChanges.reduce((value, change) => change(value), found ?? nothing);
    this.unreadChanges = null;
    this.onUpdate();
  }

  private async write(value: T): Promise<void> {
    const { key, nothing, text } = this.format;
    this.onDevice = null;
    await (value === nothing ? this.store.removeItem(key) : this.store.setItem(key, text(value)));
    this.onDevice = value;
  }
}
