export const STORAGE_KEYS = { sessions: 'sessions', settings: 'settings' } as const;
/** Numbered from 1, each of these keys holds a history that could not be parsed. */
export const DAMAGED_KEY_PREFIX = 'sessions-damaged-';
/** The history's spare copy: a file on a phone, and an IndexedDB key in a browser. */
export const SPARE_NAME = 'sessions-spare';

/** A load or save that takes longer counts as failed, until it finishes. */
export const STORE_TIMEOUT_MS = 2000;
export const STORE_RETRY_MS = 5000;

export const AUTOSAVE_SEC = 10;
/** A shorter flight with no prizes is discarded. */
export const MIN_SESSION_SEC = 5;

/** Android cannot read back a value of over about 2 MB. Home warns from 90% of the limit. */
export const HISTORY_BYTES = { full: 1_800_000, nearlyFull: 1_620_000 } as const;
