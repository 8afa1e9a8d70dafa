import { realCatalog } from '@bench/catalog';

import { describeStar } from './describeStar';

const captions = realCatalog.namedStars.map((star) => {
  const [kind, distance] = describeStar(star).split('\n');
  const [, color, size] = /^(\S*) ?(.*)$/.exec(kind);
  const parsecs = Math.hypot(star.x, star.y, star.z);
  const absoluteMag = star.mag + 5 - 5 * Math.log10(parsecs);
  return { ...star, kind, color, size, distance, parsecs, absoluteMag };
});
const failing = (holds) =>
  captions.filter((star) => !holds(star)).map((star) => `${star.name}: ${describeStar(star)}`);

test.each([
  ['Vega', 'White star', '7.7 pc'],
  ['Betelgeuse', 'Red supergiant', 'About 150 pc'],
  ['Aldebaran', 'Orange giant', '20 pc'],
  ['Capella', 'Yellow giant', '13 pc'],
  ['Procyon', 'Yellow-white subgiant', '3.5 pc'],
  ['Rigel', 'Blue-white supergiant', 'About 260 pc'],
  ['Naos', 'Blue supergiant', 'About 300 pc'],
  ['La Superba', 'Red carbon star', 'About 230 pc'],
  ['Regor', 'Blue Wolf-Rayet star', 'About 300 pc'],
  ['The Garnet Star', 'Red supergiant', 'Over 500 pc'],
  ['Acrux', 'Blue-white subgiant', '98 pc'],
  ['Hadar', 'Blue-white giant', 'About 160 pc'],
  // A companion or dust has changed the measured colour.
  ['Mira', 'Red giant', '92 pc'],
  ['Rasalgethi', 'Red giant', 'About 120 pc'],
  ['Alniyat', 'Blue star', 'About 230 pc'],
  ['Mebsuta', 'Yellow supergiant', 'About 260 pc'],
  // The type listed is another star's, or on the border of the colour measured.
  ['Izar', 'Orange giant', '64 pc'],
  ['Bunda', 'White subgiant', '55 pc'],
  ['Dubhe', 'Orange giant', '38 pc'],
  // The type gives several classes, no size, or nothing.
  ['Zibal', 'White star', '35 pc'],
  ['Xihe', 'Orange giant', 'About 130 pc'],
  ['Dabih Minor', 'White star', '96 pc'],
  // These are too faint for the size listed.
  ['Deneb Algedi', 'White star', '12 pc'],
  ['Copernicus', 'Orange star', '13 pc'],
])('%s: %s, %s', (name, kind, distance) => {
  expect(captions.find((star) => star.name === name)).toMatchObject({
    kind,
    distance: `${distance} from the Sun`,
  });
});

test.each([
  ['K2+IIIa', 'Orange giant'],
  ['B8+B9III', 'Blue-white star'],
  [null, 'White star'],
])('without a measured colour, the type %s is a "%s"', (spect, kind) => {
  const star = { x: 6, y: 8, z: 0, mag: -0.8, ci: null, spect };
  expect(describeStar(star)).toBe(`${kind}\n10 pc from the Sun`);
});

describe('each of the 392 captions', () => {
  test('has a colour that fits the measured B−V, unless dust or a companion changed that', () => {
    const ranges = {
      Blue: [-0.35, 0.05],
      'Blue-white': [-0.3, 0.1],
      White: [-0.05, 0.35],
      'Yellow-white': [0.2, 0.7],
      Yellow: [0.5, 1],
      Orange: [0.75, 1.75],
      Red: [1.45, 3],
    };
    expect(captions).toHaveLength(392);
    const others = captions.filter(
      ({ color, ci }) => ci < ranges[color][0] || ci > ranges[color][1],
    );
    expect(others.map(({ name }) => name).sort()).toEqual([
      'Almaaz',
      'Alniyat',
      'Azmidi',
      'Mebsuta',
      'Mira',
      'Rasalgethi',
    ]);
  });

  test('has a size that fits the measured luminosity', () => {
    const fits = ({ color, size, ci, absoluteMag }) => {
      // A straight line is near enough to the main sequence, except among the hottest stars.
      const aboveMainSequence = 1 + 5.6 * ci - absoluteMag;
      const isHot = ci < 0.1 || color === 'Blue';
      if (size === 'star') return isHot ? absoluteMag > -5.5 : aboveMainSequence < 2.5;
      if (size === 'subgiant')
        return isHot ? absoluteMag < 1.5 : aboveMainSequence > -0.5 && absoluteMag > 0;
      if (size === 'supergiant') return absoluteMag < -3;
      return absoluteMag < 2 && aboveMainSequence > 1;
    };
    expect(failing(fits)).toEqual([]);
  });

  test('has a true distance, with no more figures than its parallax bears', () => {
    const fits = ({ distance, parsecs }) => {
      const [, word, digits] = /^(About |Over |)([\d.]+) pc from the Sun$/.exec(distance);
      const parallaxMas = 1000 / parsecs;
      if (word === 'Over ') return Number(digits) < 1000 / (parallaxMas + 0.5);
      if (word === 'About ' && parsecs > 300)
        return /^\d00$/.test(digits) && Math.abs(digits - parsecs) <= 50;
      if ((word === 'About ') !== parsecs > 100) return false;
      return (
        parallaxMas > 3 && /^\d\.?\d?0?$/.test(digits) && Math.abs(digits / parsecs - 1) < 0.05
      );
    };
    expect(failing(fits)).toEqual([]);
  });
});
