export const RADAR_FAR_PC = 50;
export const RADAR_NEAR_PC = 15;

export const PULSE_PC_PER_SEC = 50;
export const MIN_PULSE_SEC = 0.25;

/** "On course" shows below the first miss distance, and goes at the second, before a real miss. */
export const ON_COURSE_ENTER_PC = 1.2;
export const ON_COURSE_LEAVE_PC = 1.4;

export const RADAR_RADIUS_PT = 72;
