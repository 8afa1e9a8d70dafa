export const MAX_SPEED_PC_PER_SEC = 50;
export const WARP_SPEED_PC_PER_SEC = 30;
export const MAX_STEP_SEC = 0.05;
/** The warp sound plays again only after this long out of warp. */
export const WARP_SOUND_REARM_SEC = 1;

export const STEER_RAD_PER_SEC_PER_PT = 1.2 / 100;
export const MAX_TURN_RAD_PER_SEC = 1.5;
/** The drag that takes the throttle from 0 to 1. */
export const THROTTLE_TRAVEL_PT = 200;

/** A finger is moving while it covers this distance in this time. A slower one is resting. */
export const FINGER_MOVING = { distancePt: 3, withinSec: 0.5 } as const;
/** After a move this long, a finger keeps control when another lands. */
export const MIN_DRAG_PT = 4;
/** To take control, a move must beat the active finger's longest, held within these limits. */
export const TAKEOVER_PT = { min: 10, max: 20 } as const;

/** A key acts for at least this long, so that every tap does the same. */
export const KEY_TAP_SEC = 0.1;
/** The drag that an arrow key stands for. A tap turns 0.8°, fine enough to aim from 80 pc. */
export const KEY_STEER = {
  tapPt: 12,
  fullPt: MAX_TURN_RAD_PER_SEC / STEER_RAD_PER_SEC_PER_PT,
  buildUpSec: 1,
} as const;
export const KEY_THROTTLE_PT_PER_SEC = 100;
/** A wheel's usual notch of 100 px equals one tap of a key. */
export const WHEEL_THROTTLE_PT_PER_PX = 0.1;
/** By `deltaMode`. A wheel's notch is reported as 100 pixels, three lines or one page. */
export const WHEEL_PX_PER_UNIT = [1, 100 / 3, 100] as const;

/** How long a hint must apply before it replaces the other, so that neither flickers. */
export const HINT_DELAY_SEC = { throttle: 0.3, steer: 1.5 } as const;
/** The hints end once the ship is aimed and has this much throttle. */
export const HINT_DONE_THROTTLE = 0.15;
/** A player whose history holds this many prizes gets no hints. */
export const HINTS_UNTIL_PRIZES = 10;

export const STAR_PASSED_PC = 5;
/** Few of the catalog's stars lie farther than this from the Sun. */
export const THIN_SKY_PC = 340;

/** A first flight's destination, which Home's sky shows too. */
export const OPENING_STAR = {
  name: 'Betelgeuse',
  rightAscensionDeg: 88.79,
  declinationDeg: 7.41,
} as const;
/**
 * A flight starts facing this far from its destination. For Betelgeuse that is just under Orion's
 * belt, which the boresight would otherwise hide.
 */
export const START_OFFSET_DEG = { rightAscension: -4.74, declination: -11.91 } as const;

/** A flight this long has a rate of prizes a minute. */
export const MIN_RATED_SEC = 60;

export const READOUT_INTERVAL_SEC = 0.1;
