import { STORAGE_KEYS } from '@/constants/storage';
import { isTooShort, type Session } from '@/models/session';
import { DEFAULT_SETTINGS, type Settings, settingsSchema } from '@/models/settings';

import {
  closeInterrupted,
  completedSessions,
  fitsInStorage,
  type History,
  historyText,
  parseHistory,
  upsert,
  without,
} from './history';
import { createMemoryStore, type Store } from './store';

export interface LogbookState {
  /** Completed flights, newest first. */
  readonly sessions: readonly Session[];
  readonly settings: Settings;
  readonly hasStorageFailed: boolean;
  readonly isHistoryFull: boolean;
}

/**
 * The player's history and settings. Each change shows at once and is then written, in order.
 * No method rejects: a store that fails is swapped for one in memory, and the state says so.
 */
export class Logbook {
  private state: LogbookState = {
    sessions: [],
    settings: DEFAULT_SETTINGS,
    hasStorageFailed: false,
    isHistoryFull: false,
  };
  private history: History = [];
  private store: Store;
  private writes = Promise.resolve();
  /** Ended or deleted, so that a late autosave can't bring them back. */
  private readonly closedIds = new Set<string>();
  private readonly listeners = new Set<() => void>();

  constructor(private readonly device: Store) {
    this.store = device;
  }

  readonly getState = (): LogbookState => this.state;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Reads the store. Call it once, before anything else. */
  async open(): Promise<{ isFirstLaunch: boolean }> {
    const [stored, settings] = await Promise.all([
      this.read(STORAGE_KEYS.sessions, parseHistory),
      this.read(STORAGE_KEYS.settings, (text) =>
        settingsSchema.catch(DEFAULT_SETTINGS).parse(JSON.parse(text)),
      ),
    ]);
    this.history = stored ?? [];
    if (this.history.some(({ session }) => session?.status === 'active')) {
      void this.keep(closeInterrupted(this.history));
    }
    this.publish({
      settings: settings ?? DEFAULT_SETTINGS,
      sessions: completedSessions(this.history),
    });
    const isFirstLaunch = settings === null;
    if (isFirstLaunch) void this.changeSettings({});
    return { isFirstLaunch };
  }

  /** Adds or updates a flight. One that ends too short, or that would not fit, is left out. */
  saveSession(session: Session): Promise<void> {
    if (this.closedIds.has(session.id)) return this.writes;
    const isEnded = session.status === 'completed';
    if (isEnded) this.closedIds.add(session.id);

    const withSession = upsert(this.history, session);
    const text = historyText(withSession);
    const isHistoryFull = !fitsInStorage(text);
    const isLeftOut = isHistoryFull || (isEnded && isTooShort(session));
    const written = isLeftOut
      ? this.keep(without(this.history, ({ id }) => id === session.id))
      : this.keep(withSession, text);
    // An active flight is not listed, so an autosave leaves the list and its screens alone.
    const sessions = isEnded ? completedSessions(this.history) : this.state.sessions;
    this.publish({ sessions, isHistoryFull });
    return written;
  }

  deleteSession(id: string): Promise<void> {
    return this.remove((session) => session.id === id);
  }

  clearSessions(): Promise<void> {
    return this.remove(() => true);
  }

  changeSettings(change: Partial<Settings>): Promise<void> {
    const settings = { ...this.state.settings, ...change };
    this.publish({ settings });
    return this.write((store) => store.setItem(STORAGE_KEYS.settings, JSON.stringify(settings)));
  }

  /** Always tries the device's own store, so this is also the way out of damaged data. */
  reset(): Promise<void> {
    this.forget(() => true);
    this.history = [];
    this.publish({ sessions: [], settings: DEFAULT_SETTINGS, isHistoryFull: false });
    return this.write(async () => {
      for (const key of Object.values(STORAGE_KEYS)) await this.device.removeItem(key);
      this.store = this.device;
      this.publish({ hasStorageFailed: false });
    });
  }

  /** Null when nothing is stored, and undefined when the read failed. */
  private async read<T>(key: string, parse: (text: string) => T): Promise<T | null | undefined> {
    try {
      const text = await this.device.getItem(key);
      return text === null ? null : parse(text);
    } catch {
      this.fallBack();
      return undefined;
    }
  }

  private write(action: (store: Store) => Promise<void>): Promise<void> {
    this.writes = this.writes.then(() => action(this.store)).catch(() => this.fallBack());
    return this.writes;
  }

  private fallBack(): void {
    this.store = createMemoryStore();
    this.publish({ hasStorageFailed: true });
  }

  private forget(isForgotten: (session: Session) => boolean): History {
    for (const { session } of this.history) {
      if (session && isForgotten(session)) this.closedIds.add(session.id);
    }
    return without(this.history, isForgotten);
  }

  private remove(isRemoved: (session: Session) => boolean): Promise<void> {
    const written = this.keep(this.forget(isRemoved));
    this.publish({ sessions: completedSessions(this.history), isHistoryFull: false });
    return written;
  }

  private keep(history: History, text = historyText(history)): Promise<void> {
    this.history = history;
    return this.write((store) => store.setItem(STORAGE_KEYS.sessions, text));
  }

  private publish(change: Partial<LogbookState>): void {
    this.state = { ...this.state, ...change };
    this.listeners.forEach((listener) => listener());
  }
}
