export const RADAR_FAR_PC = 50;
export const RADAR_NEAR_PC = 15;

export const PULSE_PC_PER_SEC = 50;
export const MIN_PULSE_SEC = 0.25;

/** "On course" shows below the first miss distance, and goes at the second, before a real miss. */
export const ON_COURSE_ENTER_PC = 1.2;
export const ON_COURSE_LEAVE_PC = 1.4;

/** The jaws start to close this far outside the aim that is on course. */
export const JAWS_OPEN_DEG = 15;

/**
 * "Slow down" asks whether the ship could reach the prize at the rate that its pilot has lately
 * been turning. It comes on at the first share of that rate, and goes only at the second.
 */
export const SLOW_DOWN = {
  comesOn: 0.9,
  goesOff: 0.5,
  leastRadPerSec: 0.4,
  /** Assumed as a prize appears, so that nobody is told to slow before they could start to turn. */
  newPrizeRadPerSec: 0.9,
  /** How fast a hard turn is forgotten. */
  fadeRadPerSecSq: 0.3,
} as const;

/** On a screen with room for it. */
export const RADAR_RADIUS_PT = 72;
