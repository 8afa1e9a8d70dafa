/** It lies left of the destination, which keeps it clear of Orion. */
export const FIRST_PRIZE = {
  bearingDeg: { min: 185, max: 205 },
  /** Red on the radar, unless that would leave under `beforeStarPc` for the leg past the star. */
  rangePc: { min: 58, max: 66 },
  beforeStarPc: 50,
} as const;

export const LEG = {
  /** The exponent that skews each leg's minimum length toward the short end of the spawn range. */
  shortBias: 4,
  /** Under the passing distance, since no pilot flies exactly the planned line. */
  corridorPc: 4.6,
  /** A leg leads this far beside its star, which would otherwise stand in front of the prize. */
  besideStarPc: 3,
  /** A new gem starts this far inside the plain view, since it drifts outward until the ship turns. */
  viewMargin: { atRestPt: 20, ptPerSpeed: 0.6, maxPt: 41 },
  /** A prize that would start hidden moves toward the aim point in steps of this size. */
  stepInDeg: 2,
} as const;

export const PLAN = {
  /** The search looks this many legs ahead, and keeps this many routes at each. */
  depth: 4,
  width: 9,
  /** From each prize it tries this many hard turns, and legs aimed at this many named stars. */
  hardTurns: 14,
  aimedLegs: 12,
  /** A plan is dropped if its prize must move further than this to suit the ship's real arrival. */
  maxShiftPc: 7,
} as const;

/** The points that a leg gains for each named star that this flight has not passed. */
export const STAR_POINTS = {
  plain: 52,
  bright: 86,
  brightMag: 2.5,
  /** What is left of them if an earlier flight passed the star. */
  seenBeforeShare: 0.25,
  /** Each flight scales a star's points within this range, so that flights seek different stars. */
  preference: { min: 0.7, max: 1.3 },
} as const;

/**
 * The circle that the route expects to turn on: this share of the radius that one hardest turn after
 * another gives. A much smaller one makes every real turn look bad, and the ship ends up in orbit.
 */
export const LOOP_RADIUS = { share: 0.82, minPc: 100, maxPc: 260 } as const;

/** The points that a leg loses. */
export const COST = {
  /** For the flying that is left to the goal. Its own length costs less, so far trips take long legs. */
  perPcLeft: 0.5,
  perPcFlown: 0.45,
  /** Each parsec that the goal lies inside the turning circle counts as this many more to fly. */
  insideLoopWeight: 10,
  /** For turning the same way as the last leg. */
  sameTurn: { points: 12, withinDeg: 47 },
  /**
   * For ending with a view of a point that lies far above or below the Milky Way's plane. It decides
   * which way to turn back, so it is waived once the goal is within `goalAheadDeg`.
   */
  offDisc: { aheadPc: 200, freePc: 125, perPc: 0.33, goalAheadDeg: 45 },
} as const;

export const GALACTIC_POLE_DEG = { rightAscension: 192.86, declination: 27.13 } as const;
