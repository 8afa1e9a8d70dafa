/** At no throttle and at full, before the master volume. */
export const AMBIENT_VOLUME = { idle: 0.2, full: 0.8 } as const;
/** At rest and at full speed. */
export const AMBIENT_RATE = { idle: 0.8, full: 1.3 } as const;
/** Frequent changes of rate crackle on Android, so it moves in steps of about a quarter tone. */
export const AMBIENT_RATE_STEPS = 20;
/** The rate holds until the speed is this many steps away, so a trembling thumb changes nothing. */
export const AMBIENT_RATE_HYSTERESIS_STEPS = 0.75;
/** An effect that cannot start within this time is dropped, since its moment has passed. */
export const EFFECT_TIMEOUT_MS = 300;
