export const VOLUME_RANGE = { min: 0, max: 1, step: 0.05 } as const;
export const SENSITIVITY_RANGE = { min: 0.5, max: 2, step: 0.1 } as const;

export const DEFAULT_SETTINGS = {
  soundOn: true,
  hapticsOn: true,
  labelsOn: true,
  volume: 0.8,
  sensitivity: 1,
  invertPitch: false,
  tutorialSeen: false,
} as const;
