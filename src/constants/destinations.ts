// A star's cost as a destination starts from its magnitude, and the lowest cost wins.

export const FIRST_DESTINATION = {
  /** A nearer star would come before the first prize. */
  near: { withinPc: 66, cost: 4 },
  far: { beyondPc: 200, perPc: 0.01 },
  /** Flights take turns among this many: of the stars that are new, or of all when none is. */
  shortlist: { ofNew: 3, ofAll: 40 },
} as const;

export const LATER_DESTINATION = {
  perPcFromSun: 0.1,
  perPcFlown: 0.015,
  ifSeenBefore: 8,
  /** Keeps the destination from changing for a small gain. */
  ifCurrent: -5,
  /** The legs that are already planned could carry the ship past a nearer star ahead. */
  minAheadPc: 170,
} as const;

export const APPROACH = {
  /** Legs aim this far to either side of the star, or less where the turn after would be too hard. */
  zigzagDeg: 8,
  lastTurnDeg: 15,
  /** The zigzag ends this far before the star. */
  straightPc: 25,
  /** The last leg aims this far beside the star, and counts as a pass within `corridorPc`. */
  besidePc: 2.5,
  corridorPc: 3.3,
  /** The pass should come this far after the turn, and this distance and time before the prize. */
  afterTurnPc: 18,
  beforePrize: { pc: 8, sec: 0.2 },
} as const;

/** The points that a leg gains for passing the destination. */
export const ARRIVAL_POINTS = {
  /** More than the way home from the farthest star costs. */
  full: 2000,
  perPcMistimed: -20,
  /** After a gentle turn, the ship is surer to fly the planned line. */
  perRadTurned: -200,
} as const;
