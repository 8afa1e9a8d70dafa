import { z } from 'zod';

import { HISTORY_BYTES } from '@/constants/storage';
import { isLaterSave, isTooShort, type Session, sessionSchema } from '@/models/session';

/** One element of the stored array. Unknown fields and invalid sessions stay in its `json`. */
interface Entry {
  readonly json: string;
  /** Includes the comma after it. */
  readonly bytes: number;
  readonly session: Session | null;
}

export type History = readonly Entry[];

const utf8 = new TextEncoder();

export function entryOf(stored: unknown): Entry {
  const session = sessionSchema.safeParse(stored).data ?? null;
  const json = JSON.stringify(session ? { ...(stored as object), ...session } : stored);
  return { json, bytes: utf8.encode(json).length + 1, session };
}

/** Throws unless the text is a JSON array. */
export const parse = (text: string): History =>
  z.array(z.unknown()).parse(JSON.parse(text)).map(entryOf);

export const stringify = (history: History): string =>
  `[${history.map(({ json }) => json).join(',')}]`;

export const bytesOf = (history: History): number =>
  history.reduce((sum, { bytes }) => sum + bytes, 0);

export function sessionsById(history: History): Map<string, Session> {
  const byId = new Map<string, Session>();
  for (const { session } of history) if (session) byId.set(session.id, session);
  return byId;
}

/** Entries that are not valid sessions are never removed. */
export const without = (history: History, isRemoved: (session: Session) => boolean): History =>
  history.filter(({ session }) => !session || !isRemoved(session));

export function upsert(history: History, entries: History): History {
  const added = sessionsById(entries);
  return added.size > 0 ? [...without(history, ({ id }) => added.has(id)), ...entries] : history;
}

/** The completed flights of `source` that `history` lacks, or has only an earlier save of. */
export function missingFrom(history: History, source: History): History {
  const known = sessionsById(history);
  return source.filter(
    ({ session }) => session?.status === 'completed' && isLaterSave(session, known.get(session.id)),
  );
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

/** Leaves out new flights that would start past the limit, and gives the change that adds them. */
export function fit(history: History, stored: History): [History, ((to: History) => History)?] {
  if (bytesOf(history) < HISTORY_BYTES.full) return [history];
  const known = sessionsById(stored);
  const [fitting, waiting]: [Entry[], Entry[]] = [[], []];
  let start = 0;
  for (const entry of history) {
    const isNew = entry.session && !known.has(entry.session.id);
    (isNew && start >= HISTORY_BYTES.full ? waiting : fitting).push(entry);
    start += entry.bytes;
  }
  return waiting.length > 0 ? [fitting, (to) => upsert(to, waiting)] : [history];
}

/** All but the current flight, newest first. Returns `listed` itself if nothing has changed. */
export function listSessions(
  history: History,
  currentId: string | null,
  listed: readonly Session[],
): readonly Session[] {
  const isHidden = (session: Session): boolean =>
    session.id === currentId || (session.status === 'active' && isTooShort(session));
  const byId = sessionsById(without(history, isHidden));
  if (listed.length === byId.size && listed.every((one) => byId.get(one.id) === one)) return listed;
  return [...byId.values()]
    .map((session) => ({ session, startedMs: Date.parse(session.startedAt) }))
    .sort((a, b) => b.startedMs - a.startedMs)
    .map(({ session }) => session);
}
