export const RADAR_FAR_PC = 50;
export const RADAR_NEAR_PC = 15;

export const PULSE_PC_PER_SEC = 50;
export const MIN_PULSE_SEC = 0.25;

/** How near to the prize a straight path must pass for "on course" to appear, and to stay. */
export const ON_COURSE_ENTER_PC = 1.2;
export const ON_COURSE_LEAVE_PC = 1.4;

/** The aim arcs start to close when the ship is this far from being on course. */
export const AIM_ARCS_OPEN_DEG = 15;

/** "Slow down and turn" comes on when all of `on` hold, and stays until one of `off` does. */
export const MISS_CUE = {
  /**
   * A prize under `minMissPc` from the path must also be behind. Until then a turn may still collect
   * it, and slowing could leave it inside the ship's turning circle.
   */
  on: { offNoseDeg: 50, turnNeededRadPerSec: 0.35, minMissPc: 15 },
  /** A player who sped up any sooner would miss again. One who flies this far has left the chase. */
  off: { onCourseSec: 0.5, beyondPc: 80 },
  /**
   * It says to stay slow once the ship is this slow and can make the turn. The turn needed grows
   * again while the prize comes abeam, so only a far higher one takes that back.
   */
  slow: { pcPerSec: 10, untilTurnNeededRadPerSec: 1.5 },
} as const;

/** A ship that is on course and slower than this is told to speed up. */
export const TOO_SLOW_PC_PER_SEC = 4;

/** On a screen with room for it. */
export const RADAR_RADIUS_PT = 72;
/** A full-size radar would hide low prizes on a short screen. It shrinks between these heights. */
export const SMALL_RADAR = { radiusPt: 38, heightPt: { min: 400, max: 560 } } as const;
