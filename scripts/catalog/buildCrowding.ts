// Measures how faint a star each screen can afford at each distance from the Sun.

import { writeFileSync } from 'node:fs';

import { format, resolveConfig } from 'prettier';

import { EXPOSURE, FAINT_LIMIT_MAG, MAX_SPRITES } from '@/constants/sky';
import { seededRandom } from '@/models/random';
import { type Size, viewportOf } from '@/models/viewport';
import { skyCoverageOf } from '@/modules/sky/crowding';
import { addGlares } from '@/modules/sky/glare';
import { glareCandidatesAt } from '@/modules/sky/glareCandidates';
import { type SkyView, skyViewOf } from '@/modules/sky/skyView';
import { createBatch } from '@/modules/sky/spriteBatch';
import { buildSprites } from '@/modules/sky/sprites';
import { buildStarIndex } from '@/modules/sky/starIndex';
import { starPass } from '@/modules/sky/starPass';
import { viewCandidatesFor } from '@/modules/sky/viewCandidates';
import { realCatalog } from '@bench/catalog';
import { crowdedFlight } from '@bench/poses';

const FILE = 'src/constants/crowding.ts';
const DISTANCES_PC = [
  0, 20, 40, 60, 80, 100, 130, 160, 200, 250, 300, 400, 500, 700, 1000, 1500, 2000,
];
/** Narrowest first: a tall phone, a tablet, and two square windows. */
const SCREENS: Size[] = [
  { width: 390, height: 844 },
  { width: 820, height: 1180 },
  { width: 800, height: 800 },
  { width: 320, height: 320 },
];
const VIEWS_PER_DISTANCE = 2000;
/** Leaves room for the views, distances and screens that were not tried. */
const BUDGET = 0.96 * MAX_SPRITES;
const STEP_MAG = 0.02;
/** At full speed, the limit then moves by no more than a magnitude a second. */
const STEEPEST_MAG_PER_PC = 0.02;

const random = seededRandom(1);
const index = buildStarIndex(
  realCatalog.packedStars,
  buildSprites((box) => box),
);
const batch = createBatch(BUDGET, () => ({ set: () => undefined }));

function affordableMag(distancePc: number, screen: Size): number {
  const viewport = viewportOf(screen);
  const exposureMag = EXPOSURE.maxMag;
  let limitMag = FAINT_LIMIT_MAG + exposureMag;
  for (let trial = 0; trial < VIEWS_PER_DISTANCE; trial++) {
    const { camera, turn } = crowdedFlight(random, distancePc);
    const viewAtLimit = (): SkyView =>
      skyViewOf(camera, viewport, { turn, exposureMag, limitMag, motionScale: 1 });
    const glareCandidates = glareCandidatesAt(index, camera.position);
    const { stars } = viewCandidatesFor(index, viewAtLimit());
    const fits = (): boolean => {
      const view = viewAtLimit();
      return starPass(stars, view, batch, addGlares(batch, glareCandidates.stars, view));
    };
    while (!fits()) limitMag -= STEP_MAG;
  }
  return limitMag;
}

function limitsFor(screen: Size): number[] {
  const affordable = DISTANCES_PC.map((distancePc) => affordableMag(distancePc, screen));
  return DISTANCES_PC.map((here) => {
    const eased = DISTANCES_PC.map(
      (there, at) => affordable[at]! + STEEPEST_MAG_PER_PC * Math.abs(here - there),
    );
    return Number(Math.min(...eased).toFixed(2));
  });
}

async function build(): Promise<void> {
  const rows = SCREENS.map((screen) => ({
    skyCoverage: Number(skyCoverageOf(screen).toFixed(3)),
    mags: limitsFor(screen),
  }));
  const source = `// Written by \`npm run build:crowding\`. Run it after a change to the sprites.

    export const CROWD_DISTANCES_PC = ${JSON.stringify(DISTANCES_PC)};

    /** For each screen's sky coverage, the faintest magnitude drawn at each distance from the Sun. */
    export const CROWD_LIMITS = ${JSON.stringify(rows)};`;
  writeFileSync(FILE, await format(source, { ...(await resolveConfig(FILE)), filepath: FILE }));
  console.log(`Wrote ${FILE}`);
}

void build();
