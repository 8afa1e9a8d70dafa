export const STORAGE_KEYS = { sessions: 'sessions', settings: 'settings' } as const;
/** Numbered from 1, each of these keys holds a history that could not be parsed. */
export const DAMAGED_KEY_PREFIX = 'sessions-damaged-';

/** A load or save that takes longer counts as failed, until it finishes. */
export const STORE_TIMEOUT_MS = 2000;
export const STORE_RETRY_MS = 5000;

export const AUTOSAVE_SEC = 10;
/** A shorter flight with no prizes is discarded. */
export const MIN_SESSION_SEC = 5;

/** Android cannot read back a value of over about 2 MB. */
export const MAX_HISTORY_BYTES = 1_800_000;
/** About what a five-minute flight takes. A history with this much room is never called full. */
export const LONG_FLIGHT_BYTES = 1500;
