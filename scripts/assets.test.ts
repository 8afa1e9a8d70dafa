import { readdirSync, readFileSync } from 'node:fs';

import FFT from 'fft.js';
import { PNG } from 'pngjs';
import { WaveFile } from 'wavefile';

import { AMBIENT_RATE } from '@/constants/audio';
import stars from '@assets/stars.json';

import { starAtlas } from './images/starAtlas';
import { SAMPLE_RATE } from './sounds/synth';

const EFFECTS = readdirSync('assets/sounds')
  .map((file) => file.replace('.wav', ''))
  .filter((name) => name !== 'ambient');

const samplesOf = (name) => [
  ...new WaveFile(readFileSync(`assets/sounds/${name}.wav`)).getSamples(),
];

/** The share of a sound's energy that lies above `hertz`, when it is played at `rate`. */
function shareAbove(hertz, name, rate) {
  const samples = samplesOf(name);
  const fft = new FFT(2 ** Math.ceil(Math.log2(samples.length)));
  const spectrum = fft.createComplexArray();
  fft.realTransform(spectrum, samples.concat(Array(fft.size - samples.length).fill(0)));
  const energyFrom = (bin) =>
    spectrum.slice(2 * bin, fft.size).reduce((sum, part) => sum + part ** 2, 0);
  return energyFrom(Math.ceil((hertz * fft.size) / (SAMPLE_RATE * rate))) / energyFrom(0);
}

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

test.each(EFFECTS)('the %s starts and ends without a click', (name) => {
  const samples = samplesOf(name);
  expect(Math.abs(samples[0]) + Math.abs(samples.at(-1))).toBeLessThan(5);
  expect(Math.max(...samples.map(Math.abs))).toBeGreaterThan(0x4000);
});

test.each([
  ['ambient', 0.35, AMBIENT_RATE.idle],
  ['warp', 0.6, 1],
])("a phone's speaker can play the %s: over %d of it lies above 400 Hz", (name, share, rate) => {
  expect(shareAbove(400, name, rate)).toBeGreaterThan(share);
});

test.each([
  ['ambient', AMBIENT_RATE.full],
  ['warp', 1],
])('the %s is not harsh: under 1%% of it lies above 2 kHz', (name, rate) => {
  expect(shareAbove(2000, name, rate)).toBeLessThan(0.01);
});
