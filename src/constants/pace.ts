/** A leg lasts at least `reactionSec`, plus its angle over the player's mean turn rate. */
export const PACE = {
  reactionSec: 0.62,
  /** The mean turn rate, as a share of the player's peak. */
  meanTurnShare: 0.56,
  /** The peaks that the route allows for: those of drags of about 40 and 60 pt. */
  turnRadPerSec: { min: 0.48, max: 0.75 },
  /** It allows for only this, until the player has once turned faster than `provenAt`. */
  gentleTurnRadPerSec: { assumed: 0.3, provenAt: 0.53 },
  /** The ship flies on for about this long before a turn takes hold. */
  turnDelaySec: 0.42,
  /** How fast the peaks are forgotten. */
  speedFadePcPerSecSq: 2,
  turnFadeRadPerSecSq: 0.02,
} as const;

/** At each prize, the time added to a leg grows by `gain` times the spare time that was lacking. */
export const EXTRA_TIME = {
  startSec: 0.6,
  maxSec: 1.5,
  gain: 0.4,
  /** A leg that can be no longer finds only this share by turning less. More leads far from the stars. */
  shareFromTurn: 0.1,
  /** Spare time is how long "on course" had held. */
  spareSec: { wanted: 0.8, max: 2, afterMiss: -0.5 },
} as const;
