import pTimeout from 'p-timeout';

import { DEFAULT_SETTINGS } from '@/constants/settings';
import { HISTORY_BYTES, STORAGE_KEYS, STORE_TIMEOUT_MS } from '@/constants/storage';
import type { STORAGE_NOTICES } from '@/constants/texts';
import type { Session } from '@/models/session';
import { parseSettings, type Settings } from '@/models/settings';

import { bytesOf, listSessions } from './history';
import { keySlot, type Slot, type Store } from './slot';
import { StoredHistory } from './storedHistory';
import { StoredValue } from './storedValue';

export interface LogbookState {
  /** Every flight but the one under way in this tab, newest first. */
  readonly sessions: readonly Session[];
  readonly settings: Settings;
  readonly notice: keyof typeof STORAGE_NOTICES | null;
  readonly isHistoryLoaded: boolean;
  readonly isHistoryNearlyFull: boolean;
  readonly isFlightUnsaved: boolean;
}

/**
 * The player's history and settings. A change shows at once, and is kept until it is stored.
 * No method rejects or hangs: the state's notice tells what has gone wrong.
 */
export class Logbook {
  private state: LogbookState;
  private readonly history: StoredHistory;
  private readonly settings: StoredValue<Settings>;
  private readonly listeners = new Set<() => void>();

  constructor(store: Store, spareSlot: Slot) {
    const onUpdate = (): void => {
      this.state = this.deriveState(this.state.sessions);
      this.listeners.forEach((listener) => listener());
    };
    this.history = new StoredHistory(store, spareSlot, onUpdate);
    this.settings = new StoredValue<Settings>({
      slot: keySlot(store, STORAGE_KEYS.settings),
      empty: DEFAULT_SETTINGS,
      parse: parseSettings,
      stringify: JSON.stringify,
      onUpdate,
    });
    this.state = this.deriveState([]);
  }

  readonly getState = (): LogbookState => this.state;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Waits for one attempt to read everything. Call it once, before anything else. */
  async open(): Promise<{ isFirstLaunch: boolean }> {
    void Promise.all([this.history.open(), this.settings.load()]);
    await pTimeout(this.sync(), { milliseconds: STORE_TIMEOUT_MS, message: false });
    const isFirstLaunch = this.settings.stored?.text === null;
    if (isFirstLaunch) void this.changeSettings({});
    return { isFirstLaunch };
  }

  /** Tries whatever has yet to be read or stored. */
  async sync(): Promise<void> {
    await Promise.all([this.history.sync(), this.settings.sync()]);
  }

  /** Reads a key that another tab may have written, or both keys if none is named. */
  reload(key: string | null = null): void {
    if (key === null || key === STORAGE_KEYS.sessions) void this.history.main.load();
    if (key === null || key === STORAGE_KEYS.settings) void this.settings.load();
  }

  saveSession(session: Session): Promise<void> {
    this.history.save(session);
    return this.sync();
  }

  deleteSession(id: string): Promise<void> {
    this.history.remove((other) => other === id);
    return this.sync();
  }

  clearSessions(): Promise<void> {
    this.history.remove(() => true);
    return this.sync();
  }

  changeSettings(change: Partial<Settings>): Promise<void> {
    this.settings.change((settings) => ({ ...settings, ...change }));
    return this.sync();
  }

  /** Removes everything, even what could not be read. */
  reset(): Promise<void> {
    this.history.reset();
    this.settings.change(() => DEFAULT_SETTINGS, 'reset');
    return this.sync();
  }

  private deriveState(listed: readonly Session[]): LogbookState {
    const { main, currentId } = this.history;
    return {
      sessions: listSessions(main.value, currentId, listed),
      settings: this.settings.value,
      notice: this.mostSeriousNotice(),
      isHistoryLoaded: main.stored !== null,
      isHistoryNearlyFull: bytesOf(main.value) >= HISTORY_BYTES.nearlyFull,
      isFlightUnsaved: currentId !== null && main.fault !== null,
    };
  }

  private mostSeriousNotice(): LogbookState['notice'] {
    const { history, settings } = this;
    const { main, spare } = history;
    if ([main, spare, settings].some(({ fault }) => fault === 'delete')) return 'deletionUnsaved';
    if (main.fault === 'read') return 'historyUnread';
    if (bytesOf(main.value) >= HISTORY_BYTES.full) return 'historyFull';
    if (main.fault) return 'historyUnsaved';
    return history.wasDamaged ? 'historyDamaged' : settings.fault && 'settingsUnsaved';
  }
}
