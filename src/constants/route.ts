/** To the right and a little up: on screen in both orientations, and clear of Orion and the instruments. */
export const FIRST_PRIZE = {
  offCentreDeg: { min: 11.5, max: 14 },
  bearingDeg: { min: 8, max: 22 },
  rangePc: { min: 45, max: 60 },
} as const;

export const LEG = {
  /** A pilot flies on about this far before a turn takes hold, and so arrives turned further. */
  slipPc: 5,
  /** Under the passing distance, since no pilot flies exactly the line foreseen. */
  corridorPc: 4.2,
  /** A leg leads this far beside its star, which would otherwise stand in front of the prize. */
  besideStarPc: 2,
  /** Half the side of a box round a new gem's ring. */
  gemPt: 15,
  /** Room left round that box, for a ship that arrives a little off the heading foreseen. */
  slackPt: 8,
} as const;

export const PLAN = {
  /** The search looks this many legs ahead, and keeps this many routes at each. */
  depth: 6,
  width: 8,
  /** No stop gives more of the routes kept than this, so that they stay unlike each other. */
  legsPerStop: 3,
  /** Each stop tries this many bearings, at the first of these angles that is in plain view. */
  bearings: 10,
  turnsDeg: [29, 25, 20, 14, 8],
  /** Their lengths are a uniform draw to this power, so most are short. */
  shortLegBias: 4,
  /** It also tries legs aimed at this many of the named stars in reach. */
  aimedLegs: 6,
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
  star: 25,
  brightStar: 50,
  brightMag: 2.5,
  /** A flight's liking for a star multiplies its worth, so that flights seek different stars. */
  liking: { min: 0.4, max: 1.6 },
  /** Every star of a leg but the best counts for this share, or each flight would seek clusters. */
  furtherStarShare: 0.6,
  /** For turning within this angle of the last turn's bearing. */
  sameTurn: 20,
  sameTurnDeg: 50,
} as const;

/** A point costs a route the square of its distance beyond `freePc` from the Sun, over `scalePc`. */
export const STRAY = {
  /** The point that the ship looks at on arriving, which says how rich its sky is. */
  view: { aheadPc: 50, freePc: 110, scalePc: 15 },
  /** The farthest point of the tightest turn home from a route's end. */
  turnHome: { radiusPc: 90, freePc: 180, scalePc: 8 },
} as const;
