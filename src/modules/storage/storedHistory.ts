import { isTooShort, type Session } from '@/models/session';

import { hasRoomFor, type History, includes, isFull, without, withSession } from './history';
import { StoredValue } from './storedValue';

/** The history's key, with the rules for saving and deleting flights. */
export class StoredHistory extends StoredValue<History> {
  /** Each flight stays here until it is stored, so that one that did not fit can be added later. */
  private readonly unsaved = new Map<string, Session>();
  /** Ended or deleted, so that a late autosave can't bring them back. */
  private readonly closedIds = new Set<string>();

  get isFull(): boolean {
    const { value } = this;
    return isFull(value) || [...this.unsaved.values()].some((flight) => !hasRoomFor(value, flight));
  }

  /** Leaves out flights that have not been loaded. */
  get ids(): string[] {
    return [...this.value.flatMap(({ session }) => session?.id ?? []), ...this.unsaved.keys()];
  }

  /** Adds or updates a flight. One that ends too short is discarded. */
  save(flight: Session): void {
    if (this.closedIds.has(flight.id)) return;
    if (flight.status === 'completed') {
      if (isTooShort(flight)) return this.remove([flight.id], 'write');
      this.closedIds.add(flight.id);
    }
    this.unsaved.set(flight.id, flight);
    this.change((history) => withSession(history, flight));
  }

  remove(ids: readonly string[], kind: 'write' | 'delete' = 'delete'): void {
    this.stopSaving(ids);
    this.change((history) => without(history, new Set(ids)), kind);
  }

  override reset(): void {
    this.stopSaving(this.ids);
    super.reset();
  }

  /** Also adds the flights that did not fit before, and do now. */
  protected override async write(): Promise<void> {
    for (const flight of this.unsaved.values()) {
      if (includes(this.value, flight) || !hasRoomFor(this.value, flight)) continue;
      this.change((history) => withSession(history, flight));
    }
    await super.write();
    for (const flight of this.unsaved.values()) {
      if (includes(this.saved?.value ?? [], flight)) this.unsaved.delete(flight.id);
    }
  }

  private stopSaving(ids: readonly string[]): void {
    for (const id of ids) {
      this.closedIds.add(id);
      this.unsaved.delete(id);
    }
  }
}
