export const APP_NAME = 'Star Flythrough Explorer';

export const MESSAGES = {
  catalogFailed: 'Star data could not be loaded — reinstall the app',
  historyEmpty: 'No flights yet — tap Fly to start.',
  storageFailed:
    "Storage could not be used, so history won't be saved. If this keeps happening, use Reset all data in Settings.",
  historyFull: "History is full, so new flights won't be saved. Delete some flights to make room.",
  tooShort: 'This flight was too short to save.',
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
