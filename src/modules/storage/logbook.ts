import { DEFAULT_SETTINGS } from '@/constants/settings';
import type { Session } from '@/models/session';
import type { Settings } from '@/models/settings';

import { Chore } from './chore';
import { keepAside, removeAllAside } from './damaged';
import { historyFormat, SETTINGS_FORMAT } from './formats';
import { closeActive, completedSessions, type History, isFull, record, without } from './history';
import { type Notice, noticeOf } from './notice';
import type { Store } from './store';
import { StoredValue } from './storedValue';

export interface LogbookState {
  /** Completed flights, newest first. */
  readonly sessions: readonly Session[];
  readonly settings: Settings;
  readonly notice: Notice | null;
}

/**
 * The player's history and settings. Each change shows at once, and then stores whatever the device
 * lacks. No method rejects or hangs: the state's notice tells what has gone wrong.
 */
export class Logbook {
  private state: LogbookState = { sessions: [], settings: DEFAULT_SETTINGS, notice: null };
  private readonly history: StoredValue<History>;
  private readonly settings: StoredValue<Settings>;
  private readonly asideRemoval: Chore;
  private latestFlight: Session | null = null;
  private wasDamaged = false;
  /** Ended or deleted, so that a late autosave can't bring them back. */
  private readonly closedIds = new Set<string>();
  private readonly listeners = new Set<() => void>();

  constructor(store: Store) {
    const publish = (): void => this.publish();
    const onDamage = async (text: string): Promise<void> => {
      await keepAside(store, text);
      this.wasDamaged = true;
    };
    this.history = new StoredValue(store, historyFormat(onDamage), publish);
    this.settings = new StoredValue(store, SETTINGS_FORMAT, publish);
    this.asideRemoval = new Chore(() => removeAllAside(store), publish);
  }

  readonly getState = (): LogbookState => this.state;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Reads the store. Call it once, before anything else. */
  async open(): Promise<{ isFirstLaunch: boolean }> {
    await this.commit();
    const isFirstLaunch = this.settings.isAbsent;
    if (isFirstLaunch) this.settings.change((defaults) => ({ ...defaults }));
    this.history.change(closeActive);
    void this.commit();
    return { isFirstLaunch };
  }

  /** Adds or updates a flight. One that ends too short, or that would not fit, is left out. */
  saveSession(session: Session): Promise<void> {
    if (!this.closedIds.has(session.id)) {
      if (session.status === 'completed') this.closedIds.add(session.id);
      // A player who takes off again has been told.
      if (session.id !== this.latestFlight?.id) this.wasDamaged = false;
      this.latestFlight = session;
      this.history.change((history) => record(history, session));
    }
    return this.commit();
  }

  deleteSession(id: string): Promise<void> {
    return this.remove(new Set([id]));
  }

  /** Flights that could not be loaded were never shown, so they are spared. */
  clearSessions(): Promise<void> {
    return this.remove(this.knownIds());
  }

  changeSettings(change: Partial<Settings>): Promise<void> {
    this.settings.change((settings) => ({ ...settings, ...change }));
    return this.commit();
  }

  /** Removes everything, even what could not be read. */
  async reset(): Promise<void> {
    this.close(this.knownIds());
    this.wasDamaged = false;
    this.history.reset();
    this.settings.reset();
    await Promise.all([this.commit(), this.asideRemoval.request()]);
  }

  private knownIds(): Set<string> {
    return new Set(this.history.value.flatMap(({ session }) => session?.id ?? []));
  }

  private close(ids: ReadonlySet<string>): void {
    ids.forEach((id) => this.closedIds.add(id));
  }

  private remove(ids: ReadonlySet<string>): Promise<void> {
    this.close(ids);
    this.history.erase((history) => without(history, ids));
    return this.commit();
  }

  private async commit(): Promise<void> {
    this.publish();
    await Promise.all([this.history.sync(), this.settings.sync(), this.asideRemoval.retry()]);
  }

  private publish(): void {
    const { history, settings } = this;
    this.state = {
      sessions: completedSessions(history.value, this.state.sessions),
      settings: settings.value,
      notice: noticeOf({
        history: history.fault,
        settings: settings.fault,
        isAsideLeft: this.asideRemoval.hasFailed,
        wasDamaged: this.wasDamaged,
        isFull: isFull(history.value, this.latestFlight),
      }),
    };
    this.listeners.forEach((listener) => listener());
  }
}
