export const VOLUME_RANGE = { min: 0, max: 1, step: 0.05 } as const;
export const SENSITIVITY_RANGE = { min: 0.5, max: 2, step: 0.1 } as const;
