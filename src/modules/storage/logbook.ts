import { DEFAULT_SETTINGS } from '@/constants/settings';
import { STORE_RETRY_MS } from '@/constants/storage';
import type { Session } from '@/models/session';
import type { Settings } from '@/models/settings';

import { Backups } from './backups';
import { historyFormat, SETTINGS_FORMAT } from './formats';
import { closeActive, completedSessions } from './history';
import { type Notice, noticeOf } from './notice';
import { StoredHistory } from './storedHistory';
import { type Store, StoredValue } from './storedValue';

export interface LogbookState {
  /** Completed flights, newest first. */
  readonly sessions: readonly Session[];
  readonly settings: Settings;
  readonly notice: Notice | null;
}

/**
 * The player's history and settings. A change shows at once, and is retried until it is stored.
 * No method rejects or hangs: the state's notice tells what has gone wrong.
 */
export class Logbook {
  private state: LogbookState = { sessions: [], settings: DEFAULT_SETTINGS, notice: null };
  private readonly history: StoredHistory;
  private readonly settings: StoredValue<Settings>;
  private readonly backups: Backups;
  private latestFlightId: string | null = null;
  private retryTimer?: ReturnType<typeof setTimeout>;
  private shouldRetry = true;
  private readonly listeners = new Set<() => void>();

  constructor(store: Store) {
    const publish = (): void => this.publish();
    this.backups = new Backups(store, publish);
    this.settings = new StoredValue(store, SETTINGS_FORMAT, publish);
    this.history = new StoredHistory(store, historyFormat(this.backups.add), publish);
  }

  readonly getState = (): LogbookState => this.state;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Reads the store. Call it once, before anything else. */
  async open(): Promise<{ isFirstLaunch: boolean }> {
    this.history.change(closeActive);
    await this.sync();
    const isFirstLaunch = this.settings.saved?.text === null;
    if (isFirstLaunch) void this.changeSettings({});
    return { isFirstLaunch };
  }

  /** Stops retrying. */
  close(): void {
    this.shouldRetry = false;
    clearTimeout(this.retryTimer);
  }

  /** Loads what another tab has stored, and stores every pending change. */
  async sync(): Promise<void> {
    this.publish();
    const { removal } = this.backups;
    await Promise.all([
      this.history.sync(),
      this.settings.sync(),
      removal.hasFailed && removal.request(),
    ]);
  }

  saveSession(session: Session): Promise<void> {
    // The notice of a damaged history lasts until the next flight starts.
    if (session.id !== this.latestFlightId) this.backups.hasNew = false;
    this.latestFlightId = session.id;
    this.history.save(session);
    return this.sync();
  }

  deleteSession(id: string): Promise<void> {
    this.history.remove([id]);
    return this.sync();
  }

  /** Spares flights that have not been loaded, since the player has not seen them. */
  clearSessions(): Promise<void> {
    this.history.remove(this.history.ids);
    return this.sync();
  }

  changeSettings(change: Partial<Settings>): Promise<void> {
    this.settings.change((settings) => ({ ...settings, ...change }));
    return this.sync();
  }

  /** Removes everything, even what could not be read. */
  async reset(): Promise<void> {
    this.history.reset();
    this.settings.reset();
    await Promise.all([this.backups.removeAll(), this.sync()]);
  }

  private publish(): void {
    const { history, settings, backups } = this;
    clearTimeout(this.retryTimer);
    if (this.shouldRetry && (history.fault || settings.fault || backups.removal.hasFailed)) {
      this.retryTimer = setTimeout(() => void this.sync(), STORE_RETRY_MS);
    }
    this.state = {
      sessions: completedSessions(history.value, this.state.sessions),
      settings: settings.value,
      notice: noticeOf({
        history: history.fault,
        settings: settings.fault,
        areBackupsLeft: backups.removal.hasFailed,
        wasDamaged: backups.hasNew,
        isFull: history.isFull,
      }),
    };
    this.listeners.forEach((listener) => listener());
  }
}
