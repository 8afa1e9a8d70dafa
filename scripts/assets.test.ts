import { readFileSync } from 'node:fs';

import { PNG } from 'pngjs';
import { WaveFile } from 'wavefile';

import stars from '@assets/stars.json';

import { starAtlas } from './images/starAtlas';

const samplesOf = (name) => [
  ...new WaveFile(readFileSync(`assets/sounds/${name}.wav`)).getSamples(),
];

test('the star atlas was built from the current layout', () => {
  const committed = PNG.sync.read(readFileSync('assets/images/star-atlas.png'));
  expect(committed.data.equals(starAtlas(stars).data)).toBe(true);
});

test('the ambient loop bends no more at its seam than anywhere else', () => {
  const samples = samplesOf('ambient');
  const bends = samples.map((sample, at) =>
    Math.abs(samples.at(at - 1) - 2 * sample + samples[(at + 1) % samples.length]),
  );
  const sharpestInside = bends.slice(1, -1).reduce((max, bend) => Math.max(max, bend));
  expect(Math.max(bends[0], bends.at(-1))).toBeLessThan(sharpestInside);
});

test.each(['warp', 'chime'])('the %s starts and ends without a click', (name) => {
  const samples = samplesOf(name);
  expect(Math.abs(samples[0]) + Math.abs(samples.at(-1))).toBeLessThan(5);
  expect(Math.max(...samples.map(Math.abs))).toBeGreaterThan(0x4000);
});
