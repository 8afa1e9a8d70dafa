import { STAR_COLORS } from '@/constants/starColors';
import stars from '@assets/stars.json';

import { starColor } from './starColor';

test.each([
  [-0.3, 'blueWhite'],
  [0, 'blueWhite'],
  [0.3, 'white'],
  [0.6, 'paleYellow'],
  [1, 'orange'],
  [1.5, 'redOrange'],
  [3, 'redOrange'],
])('a B−V of %d is %s, whatever the class', (ci, color) => {
  expect(starColor(ci, 'G2V')).toEqual(STAR_COLORS[color]);
});

test('colour is linear between the stops', () => {
  expect(starColor(1.25, null)).toEqual([255, 160, 95]);
});

test.each([
  ['O9V', STAR_COLORS.blueWhite],
  ['M2III', STAR_COLORS.redOrange],
  ['kA4hA5mA5Va', starColor(null, 'A0')],
  ['WN4', STAR_COLORS.white],
  [null, STAR_COLORS.white],
])('without B−V, the class %s chooses', (spect, color) => {
  expect(starColor(null, spect)).toEqual(color);
});

test('the catalog holds the colours that these rules give', () => {
  expect(stars.map(({ r, g, b }) => [r, g, b])).toEqual(
    stars.map(({ ci, spect }) => starColor(ci, spect)),
  );
});
