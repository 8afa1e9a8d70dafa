/** By `deltaMode`. A wheel's notch is reported as 100 pixels, three lines or one page. */
export const WHEEL_PX_PER_UNIT = [1, 100 / 3, 100] as const;
