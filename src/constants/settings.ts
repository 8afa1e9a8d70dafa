export const VOLUME_RANGE = { min: 0, max: 1 } as const;
export const SENSITIVITY_RANGE = { min: 0.5, max: 2 } as const;
