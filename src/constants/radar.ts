export const RADAR_FAR_PC = 50;
export const RADAR_NEAR_PC = 15;

export const PULSE_PC_PER_SEC = 50;
export const MIN_PULSE_SEC = 0.25;

/** "On course" shows below the first miss distance, and goes at the second, before a real miss. */
export const ON_COURSE_ENTER_PC = 1.2;
export const ON_COURSE_LEAVE_PC = 1.4;

/** The jaws start to close this far outside the aim that is on course. */
export const JAWS_OPEN_DEG = 15;

/** "Slow down and turn" comes on when all of `on` hold, and stays until one of `off` does. */
export const MISS_CUE = {
  on: { offNoseDeg: 50, turnNeededRadPerSec: 0.35, withinPc: RADAR_FAR_PC },
  /** A player who flies on this far has left the chase. */
  off: { offNoseDeg: 25, beyondPc: 80 },
} as const;

/** A ship that is on course and slower than this is told to speed up. */
export const TOO_SLOW_PC_PER_SEC = 4;

/** On a screen with room for it. */
export const RADAR_RADIUS_PT = 72;
/** The radar grows from this radius over these screen heights. Any larger, it would hide low prizes. */
export const SMALL_RADAR = { radiusPt: 38, heightPt: { min: 400, max: 560 } } as const;
