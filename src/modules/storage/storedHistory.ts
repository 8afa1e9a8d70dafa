import { STORAGE_KEYS } from '@/constants/storage';
import { isLaterSave, isTooShort, type Session } from '@/models/session';

import { keepDamaged, removeDamaged } from './damaged';
import * as history from './history';
import { keySlot, type Slot, type Store } from './slot';
import { StoredValue } from './storedValue';

type Copy = StoredValue<history.History>;

const NO_HISTORY: history.History = [];

/** Takes each flight as `from` has it when it is written, since another tab may delete it first. */
function copyFlights(flights: history.History, from: Copy, to: Copy): void {
  const wanted = history.sessionsById(flights);
  if (wanted.size === 0) return;
  to.change((entries) => {
    const remaining = history.without(from.value, ({ id }) => !wanted.has(id));
    return history.upsert(entries, history.missingFrom(entries, remaining));
  });
}

/** The history's two copies, and the rules for what each is given. */
export class StoredHistory {
  readonly main: Copy;
  readonly spare: Copy;
  /** The flight under way in this tab. */
  currentId: string | null = null;
  /** True from finding the main copy damaged until the next flight starts. */
  wasDamaged = false;
  private resetCount = 0;
  /** So that a late autosave undoes neither End Session nor a deletion. */
  private readonly endedIds = new Set<string>();

  constructor(
    private readonly store: Store,
    spareSlot: Slot,
    onUpdate: () => void,
  ) {
    const common = { empty: NO_HISTORY, stringify: history.stringify, onUpdate };
    this.main = new StoredValue({
      ...common,
      slot: keySlot(store, STORAGE_KEYS.sessions),
      parse: async (text, lastStored) => (await this.parse(text, this.main)) ?? lastStored,
      fit: history.fit,
      beforeReset: () => removeDamaged(store),
    });
    this.spare = new StoredValue({
      ...common,
      slot: spareSlot,
      parse: async (text) => (await this.parse(text, this.spare)) ?? NO_HISTORY,
    });
  }

  /** Once both copies have been read, however late, gives each the flights that it lacks. */
  async open(): Promise<void> {
    const { main, spare } = this;
    main.change(history.closeActive);
    await main.load();
    await spare.load();
    copyFlights(history.missingFrom(main.value, spare.value), spare, main);
    copyFlights(history.missingFrom(spare.value, main.value), main, spare);
    void this.sync();
  }

  /** A deletion reaches the main copy first, or another tab could copy the flight back from it. */
  async sync(): Promise<void> {
    await this.main.sync();
    if (this.currentId === null && !this.main.isPending('delete', 'reset')) await this.spare.sync();
  }

  /** Adds or updates a flight. One that ends too short is discarded. */
  save(flight: Session): void {
    if (this.endedIds.has(flight.id)) return;
    const hasEnded = flight.status === 'completed';
    if (hasEnded) this.endedIds.add(flight.id);
    if (flight.id !== this.currentId) this.wasDamaged = false;
    this.currentId = hasEnded ? null : flight.id;
    const saved = hasEnded && isTooShort(flight) ? [] : [history.entryOf(flight)];
    this.main.change((all) => [...history.without(all, ({ id }) => id === flight.id), ...saved]);
    if (hasEnded) copyFlights(saved, this.main, this.spare);
  }

  /** Keeps flights that have not been loaded, and any that another tab saves again after now. */
  remove(isChosen: (id: string) => boolean): void {
    const [loaded, nowMs] = [history.sessionsById(this.main.value), Date.now()];
    const isRemoved = (flight: Session): boolean => {
      const seen = isChosen(flight.id) && loaded.get(flight.id);
      return !!seen && !(isLaterSave(flight, seen) && Date.parse(flight.endedAt) > nowMs);
    };
    this.main.change((all) => history.without(all, isRemoved), 'delete');
    this.spare.change((all) => history.without(all, isRemoved), 'delete');
  }

  reset(): void {
    this.resetCount++;
    this.wasDamaged = false;
    // The key stays, since another tab would take its absence for a loss, and write it back.
    this.main.change(() => [], 'reset');
    this.spare.change(() => NO_HISTORY, 'reset');
  }

  /** Null if the text is missing or damaged. Damaged text is replaced once it has been kept aside. */
  private async parse(text: string | null, copy: Copy): Promise<history.History | null> {
    if (text === null) return null;
    if (text === this.main.stored?.text) return this.main.stored.value;
    try {
      return history.parse(text);
    } catch {
      const { resetCount } = this;
      this.wasDamaged ||= copy === this.main;
      await keepDamaged(this.store, text);
      if (resetCount !== this.resetCount) await removeDamaged(this.store);
      else copy.change((unchanged) => unchanged);
      return null;
    }
  }
}
