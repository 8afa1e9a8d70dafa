/** To the right and a little up: in plain view either way round, and clear of Orion. */
export const FIRST_PRIZE = {
  offCentreDeg: { min: 11.5, max: 14 },
  bearingDeg: { min: 8, max: 22 },
  rangePc: { min: 45, max: 60 },
} as const;

export const LEG = {
  /** A pilot flies on about this far before a turn takes hold, and so arrives turned further. */
  slipPc: 5.5,
  /** Under the passing distance, since no pilot flies exactly the line foreseen. */
  corridorPc: 4.6,
  /** A leg leads this far beside its star, which would otherwise stand in front of the prize. */
  besideStarPc: 3,
  /** Half the side of a box round a new gem's ring. */
  gemPt: 15,
  /** Room left round that box, for a ship that arrives a little off the heading foreseen. */
  slackPt: 4,
} as const;

export const PLAN = {
  /** The search looks this many legs ahead, and keeps this many routes at each. */
  depth: 4,
  width: 10,
  /** Each stop tries this many bearings, at the first of these angles that is in plain view. */
  bearings: 14,
  turnsDeg: [29.5, 27, 24, 21, 18, 10],
  /** Their lengths are a uniform draw to this power, so most are short. */
  shortLegBias: 10,
  /** It also tries legs aimed at this many of the named stars in reach. */
  aimedLegs: 8,
  /** Planning waits until the prize is within this angle of the heading. */
  approachDeg: 35,
  /** It starts again if the line to the prize swings this far, unless the prize is this near. */
  driftDeg: 8,
  committedPc: 12,
  /** A planned prize is given up if it must move farther than this to be legal. */
  maxNudgePc: 8,
} as const;

/** What a leg gains and loses, in points. */
export const SCORE = {
  star: 26,
  brightStar: 43,
  brightMag: 2.5,
  /** A flight's liking for a star multiplies its worth, so that flights seek different stars. */
  liking: { min: 0.7, max: 1.3 },
  /** Every star of a leg but the best counts for this share, or each flight would seek clusters. */
  furtherStarShare: 0.75,
  /** For turning within this angle of the last turn's bearing. */
  sameTurn: 18,
  sameTurnDeg: 47,
} as const;

export const GALACTIC_POLE_DEG = { rightAscension: 192.86, declination: 27.13 } as const;

/** What straying from the rich sky costs, in points. */
export const STRAY = {
  fromSun: { freePc: 210, perPc: 1.5 },
  /** For the height above or below the Milky Way's plane of a point that the ship then looks at. */
  fromDisc: { aheadPc: 220, freePc: 128, perPc: 0.5, withinPc: 260 },
  turnHome: {
    /** Of the tightest circle that prizes in plain view allow, if the turns are to vary. */
    radiusPc: 100,
    /** For how far the Sun lies outside that circle, or inside it. */
    perPcOutside: 1.2,
    perPcInside: 1.5,
    /** For the turn that is left to make, which matters less within `nearPc` of the Sun. */
    perRad: 48,
    nearPc: 105,
  },
} as const;
