/** At no throttle and at full, before the master volume. */
export const AMBIENT_VOLUME = { idle: 0.2, full: 0.8 } as const;
/** At rest and at full speed. */
export const AMBIENT_RATE = { idle: 0.8, full: 1.3 } as const;
