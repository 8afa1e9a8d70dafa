/** To the right and a little up: in plain view either way up, clear of Orion, and red on the radar. */
export const FIRST_PRIZE = {
  offCentreDeg: { min: 11.5, max: 14 },
  bearingDeg: { min: 8, max: 22 },
  rangePc: { min: 58, max: 66 },
} as const;

/** A leg lasts at least `reactionSec`, plus its angle over the player's mean turn rate. */
export const PACE = {
  reactionSec: 0.62,
  /** The mean turn rate, as a share of the player's peak. */
  meanTurnShare: 0.56,
  /** The peaks that the route allows for: those of drags of about 40 and 60 pt. */
  turnRadPerSec: { min: 0.48, max: 0.75 },
  /** The ship flies on for about this long before a turn takes hold. */
  turnDelaySec: 0.42,
  /** How fast the peaks are forgotten. */
  speedFadePcPerSecSq: 2,
  turnFadeRadPerSecSq: 0.02,
} as const;

export const LEG = {
  /** The exponent that skews each leg's minimum length toward the short end of the spawn range. */
  shortBias: 4,
  /** Under the passing distance, since no pilot flies exactly the planned line. */
  corridorPc: 4.6,
  /** A leg leads this far beside its star, which would otherwise stand in front of the prize. */
  besideStarPc: 3,
  /** Half the side of a box round a new gem's ring. */
  gemPt: 15,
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

/** The points that a leg gains for each named star that it passes for the first time. */
export const STAR_POINTS = {
  plain: 26,
  bright: 43,
  brightMag: 2.5,
  /** Each flight scales a star's points within this range, so that flights seek different stars. */
  preference: { min: 0.7, max: 1.3 },
} as const;

/** The route flies loops through the Sun. Faster flight needs wider ones. */
export const LOOP_RADIUS = { atRestPc: 85, growthSec: 1.1 } as const;

/** The points that a leg loses. */
export const COST = {
  /** For turning the same way as the last leg. */
  sameTurn: { points: 16, withinDeg: 47 },
  /** For ending more than this many loop radii from the Sun. */
  farFromSun: { radii: 2.15, perPc: 1.3 },
  /** For ending with a view of a point that lies far above or below the Milky Way's plane. */
  offDisc: { aheadPc: 200, freePc: 125, perPc: 0.33 },
  /** For how far a loop from the leg's end would miss the Sun, and for the turn still to make. */
  turnHome: { perPcMissed: 1.3, perRad: 62 },
} as const;

export const GALACTIC_POLE_DEG = { rightAscension: 192.86, declination: 27.13 } as const;
