export const APP_NAME = 'Star Flythrough Explorer';

export const MESSAGES = {
  catalogFailed: 'Star data could not be loaded — reinstall the app',
  graphicsFailed: 'The graphics could not be loaded — restart the game',
  drawingFailed: 'The game could not be drawn. If trying again does not help, restart it.',
  drawingFailedInBrowser:
    'The game could not be drawn. It needs WebGL: turn on graphics acceleration in your browser, or restart the browser.',
  flightsKept: 'Your history is kept, along with any flight that was under way.',
  launchFailed: 'The game could not be loaded — reload the page',
  historyEmpty: 'No flights yet — tap Fly to start.',
  historyUnknown: 'Any saved flights will show here once they load.',
  historyNearlyFull: 'History is nearly full. Delete some old flights to make room.',
  flightUnsaved: "History won't be saved",
  tooShort: 'This flight was too short to save.',
} as const;

/** Only a full history advises deleting, since after a failure the data may well be good. */
export const STORAGE_NOTICES = {
  deletionUnsaved:
    "The deletion couldn't be saved, so what you deleted may return at the next launch. The game will keep trying.",
  historyUnread:
    "Storage couldn't be read, so history won't be saved or counted for now. The game will keep trying.",
  historyUnsaved:
    "Storage isn't working, so history won't be saved for now. The game will keep trying.",
  historyDamaged:
    'Your history was damaged, and has been kept aside. Any flight with a spare copy is restored.',
  historyFull: "History is full, so new flights won't be saved until you delete some old ones.",
  settingsUnsaved: "Your settings couldn't be saved or loaded. The game will keep trying.",
} as const;

export const STAR_DATA_CREDIT =
  'Star data: ESA Hipparcos, XHIP, d3-celestial, the IAU and Stellarium.';

export const QUESTIONS = {
  deleteFlight: {
    title: 'Delete this flight?',
    message: 'Your lifetime totals will no longer count it. This cannot be undone.',
    action: 'Delete',
  },
  clearHistory: {
    title: 'Delete every flight?',
    message: 'Your lifetime totals go back to zero. This cannot be undone.',
    action: 'Clear all',
  },
  resetData: {
    title: 'Reset the game?',
    message:
      'Every flight is deleted, and the settings go back to their defaults. This cannot be undone.',
    action: 'Reset all data',
  },
} as const;
