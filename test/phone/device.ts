/** What the stand-ins for native libraries have been asked to do, and how they should behave. */
export const device = {
  frameCallbacks: new Set(),
  /** The pan gestures, by the `testID` of their zone. */
  pans: {},
  /** Calls to audio and haptics, in order. */
  log: [],
  players: {},
  awakeLocks: 0,
  hiddenBars: { status: 0, navigation: 0 },
  redraws: 0,
  uses24hourClock: true,
  isBroken: false,
};
