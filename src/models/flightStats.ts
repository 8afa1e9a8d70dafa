/** What a flight has achieved so far. A session stores these figures. */
export interface FlightStats {
  /** Real, unpaused time. */
  readonly elapsedSec: number;
  readonly prizes: number;
  readonly distancePc: number;
  /** In parsecs a second. */
  readonly topSpeedPc: number;
  readonly warpSec: number;
  /** In the order passed, each once. */
  readonly namedStarsPassed: readonly string[];
}

export const NO_STATS: FlightStats = {
  elapsedSec: 0,
  prizes: 0,
  distancePc: 0,
  topSpeedPc: 0,
  warpSec: 0,
  namedStarsPassed: [],
};
