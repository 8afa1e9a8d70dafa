// Written by `npm run build:crowding`. Run it after a change to the sprites.

export const CROWD_DISTANCES_PC = [
  0, 20, 40, 60, 80, 100, 130, 160, 200, 250, 300, 400, 500, 700, 1000, 1500, 2000,
];

/** For each screen's sky coverage, the faintest magnitude drawn at each distance from the Sun. */
export const CROWD_LIMITS = [
  {
    skyCoverage: 0.69,
    mags: [
      7.72, 7.32, 6.92, 6.84, 6.82, 6.86, 6.9, 6.94, 7.04, 7.2, 7.36, 7.68, 7.98, 8.54, 9.22, 10,
      10,
    ],
  },
  {
    skyCoverage: 0.878,
    mags: [
      7.1, 6.7, 6.64, 6.66, 6.68, 6.7, 6.76, 6.82, 6.92, 7.1, 7.28, 7.62, 7.94, 8.52, 9.22, 10, 10,
    ],
  },
  {
    skyCoverage: 1.323,
    mags: [
      6.46, 6.48, 6.46, 6.48, 6.5, 6.56, 6.6, 6.68, 6.78, 6.98, 7.18, 7.54, 7.88, 8.5, 9.2, 10, 10,
    ],
  },
  {
    skyCoverage: 1.891,
    mags: [
      6.38, 6.38, 6.38, 6.38, 6.42, 6.48, 6.52, 6.58, 6.68, 6.92, 7.12, 7.5, 7.86, 8.48, 9.2, 10,
      10,
    ],
  },
];
