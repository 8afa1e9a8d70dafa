import { z } from 'zod';

import { MAX_HISTORY_BYTES } from '@/constants/storage';
import { isTooShort, type Session, sessionSchema } from '@/models/session';

/** One element of the stored array. Its text is written back as it is, understood or not. */
interface Entry {
  readonly json: string;
  readonly session: Session | null;
}

export type History = readonly Entry[];

function entryOf(stored: unknown): Entry {
  return { json: JSON.stringify(stored), session: sessionSchema.safeParse(stored).data ?? null };
}

/** Throws unless the text is a JSON array. */
export function parseHistory(text: string): History {
  return z.array(z.unknown()).parse(JSON.parse(text)).map(entryOf);
}

export function historyText(history: History): string {
  return `[${history.map(({ json }) => json).join(',')}]`;
}

export function fitsInStorage(text: string): boolean {
  return new TextEncoder().encode(text).length <= MAX_HISTORY_BYTES;
}

/** Entries that are not valid sessions are never removed. */
export function without(history: History, isRemoved: (session: Session) => boolean): History {
  return history.filter(({ session }) => !session || !isRemoved(session));
}

export function upsert(history: History, session: Session): History {
  return [...without(history, ({ id }) => id === session.id), entryOf(session)];
}

/** A session still active at launch was cut off, and ends with the values that it last saved. */
export function closeInterrupted(history: History): History {
  return history.flatMap((entry) => {
    if (entry.session?.status !== 'active') return entry;
    if (isTooShort(entry.session)) return [];
    return entryOf({ ...JSON.parse(entry.json), status: 'completed' });
  });
}

/** Newest first, and each id once. */
export function completedSessions(history: History): Session[] {
  const byId = new Map<string, { session: Session; startedMs: number }>();
  for (const { session } of history) {
    if (session?.status !== 'completed') continue;
    byId.set(session.id, { session, startedMs: Date.parse(session.startedAt) });
  }
  return [...byId.values()].sort((a, b) => b.startedMs - a.startedMs).map(({ session }) => session);
}
