export const STORAGE_KEYS = { sessions: 'sessions', settings: 'settings' } as const;

export const AUTOSAVE_SEC = 10;
/** A shorter flight with no prizes is discarded. */
export const MIN_SESSION_SEC = 5;

/** Android cannot read back a value of over about 2 MB. */
export const MAX_HISTORY_BYTES = 1_800_000;
