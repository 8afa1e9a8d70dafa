/** What the stand-ins for native libraries have been asked to do, and how they should behave. */
export const device = {
  frameCallbacks: new Set(),
  /** The pan gestures, by the `testID` of their zone. */
  pans: {},
  /** Calls to audio and haptics, in order. */
  log: [],
  players: {},
  audioMode: null,
  /** What reached the app's error boundary. A test fails unless it takes them out. */
  caughtErrors: [],
  isExpoGo: false,
  awakeLocks: 0,
  /** How many mounted components ask to hide each bar. */
  hiddenBars: { status: 0, navigation: 0 },
  /** How often Android has raised its "Viewing full screen" prompt. */
  fullScreenPrompts: 0,
  redraws: 0,
  uses24hourClock: true,
  isBroken: false,
};
