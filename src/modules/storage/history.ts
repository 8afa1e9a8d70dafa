import { z } from 'zod';

import { LONG_FLIGHT_BYTES, MAX_HISTORY_BYTES } from '@/constants/storage';
import { isTooShort, type Session, sessionSchema } from '@/models/session';

/** One element of the stored array. Unknown fields and invalid sessions stay in its `json`. */
interface Entry {
  readonly json: string;
  /** Includes the comma after it, and room for an active status to become `completed`. */
  readonly bytes: number;
  readonly session: Session | null;
}

export type History = readonly Entry[];

const utf8 = new TextEncoder();
const COMPLETION_BYTES = 'completed'.length - 'active'.length;

function entryOf(stored: unknown): Entry {
  const session = sessionSchema.safeParse(stored).data ?? null;
  const json = JSON.stringify(session ? { ...(stored as object), ...session } : stored);
  const spare = session?.status === 'active' ? COMPLETION_BYTES : 0;
  return { json, bytes: utf8.encode(json).length + 1 + spare, session };
}

/** Throws unless the text is a JSON array. */
export function parseHistory(text: string): History {
  return z.array(z.unknown()).parse(JSON.parse(text)).map(entryOf);
}

export function historyText(history: History): string {
  return `[${history.map(({ json }) => json).join(',')}]`;
}

const bytesOf = (history: History): number => history.reduce((sum, { bytes }) => sum + bytes, 1);
const fits = (history: History): boolean => bytesOf(history) <= MAX_HISTORY_BYTES;

/** Entries that are not valid sessions are never removed. */
export function without(history: History, ids: ReadonlySet<string>): History {
  return history.filter(({ session }) => !session || !ids.has(session.id));
}

function upsert(history: History, session: Session): History {
  return [...without(history, new Set([session.id])), entryOf(session)];
}

/** An active session ends with the values that it last saved. */
export function closeActive(history: History): History {
  if (!history.some(({ session }) => session?.status === 'active')) return history;
  return history.flatMap((entry) => {
    if (entry.session?.status !== 'active') return entry;
    if (isTooShort(entry.session)) return [];
    return entryOf({ ...JSON.parse(entry.json), status: 'completed' });
  });
}

export const hasRoomFor = (history: History, session: Session): boolean =>
  fits(upsert(history, session));

/** Whether the history has this flight with exactly these figures. */
export function includes(history: History, session: Session): boolean {
  const { json } = entryOf(session);
  return history.some((entry) => entry.json === json);
}

/** Adds or updates a flight. One that no longer fits keeps the figures of its last save. */
export function withSession(history: History, session: Session): History {
  const updated = upsert(history, session);
  if (fits(updated)) return updated;
  return session.status === 'completed' ? closeActive(history) : history;
}

/** Whether there is no room for one more flight of this player's usual size. */
export function isFull(history: History): boolean {
  const bytes = bytesOf(history);
  const usualBytes = Math.min((bytes - 1) / history.length, LONG_FLIGHT_BYTES);
  return bytes + usualBytes > MAX_HISTORY_BYTES;
}

/** Newest first, and each id once. Returns `listed` itself if nothing in it has changed. */
export function completedSessions(
  history: History,
  listed: readonly Session[],
): readonly Session[] {
  const byId = new Map<string, Session>();
  for (const { session } of history) {
    if (session?.status === 'completed') byId.set(session.id, session);
  }
  const isCurrent = (session: Session): boolean => byId.get(session.id) === session;
  if (listed.length === byId.size && listed.every(isCurrent)) return listed;
  return [...byId.values()]
    .map((session) => ({ session, startedMs: Date.parse(session.startedAt) }))
    .sort((a, b) => b.startedMs - a.startedMs)
    .map(({ session }) => session);
}
