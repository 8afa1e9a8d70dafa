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
  historyUnknown: 'Your flights will show here once they load.',
  tooShort: 'This flight was too short to save.',
} as const;

/** None of these advises deleting anything, since the data may well be good. */
export const STORAGE_NOTICES = {
  deletionUnsaved:
    "The deletion couldn't be saved, so those flights may return at the next launch. Until storage works, history won't be saved.",
  resetUnfinished:
    "The reset couldn't be saved in full, so some old data may return at the next launch.",
  historyUnread:
    "Your earlier flights couldn't be loaded, but they are still on this device. Until they load, new history won't be saved.",
  historyUnsaved:
    "Storage isn't working, so history won't be saved for now. The game will keep trying.",
  historyDamaged:
    'Your earlier history was damaged. It has been kept aside, and a new one has begun.',
  historyFull:
    "History is full, so new flights won't be saved until there is room. Every earlier flight is kept.",
  settingsUnread: "Your settings couldn't be loaded, so the defaults apply for now.",
  settingsUnsaved: "Your settings couldn't be saved. The game will keep trying.",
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
