import { writeFileSync } from 'node:fs';

import { CATALOG_COUNTS } from '@/constants/catalog';
import type { Star } from '@/models/star';
import { scale } from '@/models/vec3';

import { inIndexOrder } from './indexOrder';
import { chooseNames } from './names';
import { starColor } from './starColor';
import { readMeasurements, readNames } from './stellarium';
import { readXhipStars } from './xhip';

const MIN_PARALLAX_MAS = 0.25;

const [d3CelestialFolder, stellariumFolder] = process.argv.slice(2);
if (!d3CelestialFolder || !stellariumFolder) {
  console.error('Usage: npm run build:catalog -- <d3-celestial folder> <Stellarium data folder>');
  process.exit(2);
}

const measurements = readMeasurements(stellariumFolder);
const brightest = readXhipStars(d3CelestialFolder)
  .flatMap((star) => {
    const measured = measurements.get(star.hip);
    return measured && measured.parallaxMas >= MIN_PARALLAX_MAS ? { ...measured, ...star } : [];
  })
  .sort((a, b) => a.mag - b.mag || a.hip - b.hip)
  .slice(0, CATALOG_COUNTS.stars);
const names = chooseNames(
  brightest.map(({ hip }) => hip),
  readNames(stellariumFolder),
);

const rounded = (parsecs: number): number => Number(parsecs.toFixed(4));
const stars = brightest.map(({ hip, direction, parallaxMas, mag, ci, spect }): Star => {
  const { x, y, z } = scale(direction, 1000 / parallaxMas);
  const [r, g, b] = starColor(ci, spect);
  const name = names.get(hip) ?? null;
  return { id: hip, name, x: rounded(x), y: rounded(y), z: rounded(z), mag, ci, spect, r, g, b };
});

const lines = inIndexOrder(stars).map((star) => JSON.stringify(star));
writeFileSync('assets/stars.json', `[\n${lines.join(',\n')}\n]\n`);
console.log(`Wrote ${stars.length} stars, ${names.size} of them named.`);
