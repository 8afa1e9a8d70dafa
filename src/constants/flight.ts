export const MAX_SPEED_PC_PER_SEC = 50;
export const WARP_SPEED_PC_PER_SEC = 30;
export const MAX_STEP_SEC = 0.05;
/** How long warp must have been left before entering it sounds again. */
export const WARP_SOUND_REARM_SEC = 1;

export const STEER_RAD_PER_SEC_PER_PT = 1.2 / 100;
export const MAX_TURN_RAD_PER_SEC = 1.5;
/** The drag that takes the throttle from 0 to 1. */
export const THROTTLE_TRAVEL_PT = 200;

/** A finger that stays this near where it landed is resting, if another is there too. */
export const RESTING_DRIFT_PT = 10;
/** What counts as having used a control, which removes its hint. */
export const THUMB_USED = { steerPt: 15, throttle: 0.15 } as const;

export const STAR_PASSED_PC = 5;

/** Just under Orion's belt, which the boresight would otherwise hide. */
export const START_RIGHT_ASCENSION_DEG = 84.05;
export const START_DECLINATION_DEG = -4.5;

export const READOUT_INTERVAL_SEC = 0.1;
