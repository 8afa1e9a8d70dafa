import { RADAR_COLORS } from '@/constants/theme';
import { START_CAMERA } from '@/models/camera';
import { facing } from '@/models/quat';
import { normalize } from '@/models/vec3';
import { isOnScreen } from '@/models/viewport';
import { prizeSpotIn } from '@/modules/instruments/prizeSpot';
import { realCatalog } from '@bench/catalog';
import { layoutFor, PHONE } from '@bench/screens';
import { art, rasterise } from '@test/drawing';
import { flightToward, fromStart } from '@test/flying';
import { viewOf } from '@test/sky';

import { burstPainter } from './burst';
import { smallFont } from './kit';
import { nebulaPainter } from './nebula';
import { prizePainter } from './prize';
import { radarBackingPainter, radarPainter } from './radar';

const range = (count) => Array.from({ length: count }, (_, index) => index);

test.each([
  ['the south pole, where four folds meet', { x: 0.01, y: 0, z: -1 }],
  ['the equator', { x: 1, y: 0, z: 0 }],
])('the nebula has no seam at %s', (_, heading) => {
  const size = PHONE;
  const view = viewOf({ ...START_CAMERA, orientation: facing(normalize(heading)) }, { size });
  const { at } = rasterise(size, (canvas) => nebulaPainter(art)(canvas, view, [0, 0, 128]));
  const blue = range(844).map((y) => range(390).map((x) => at(x, y)[2]));
  const steps = blue
    .slice(1)
    .flatMap((row, y) => row.slice(1).map((value, x) => Math.abs(value - blue[y][x])));
  expect(steps.reduce((max, step) => Math.max(max, step))).toBeLessThan(7);
  expect(new Set(blue.flat()).size).toBeGreaterThan(40);
});

test('the font draws all 392 names', () => {
  const font = smallFont(art.regular);
  expect(realCatalog.namedStars.filter(({ name }) => font.getGlyphIDs(name).includes(0))).toEqual(
    [],
  );
  expect(font.getGlyphIDs('★')).toEqual([0]);
});

test('the prize is plain from 80 pc, and grows as it nears', () => {
  const draw = prizePainter();
  const widthAt = (z) => {
    const { at } = rasterise(PHONE, (canvas) =>
      draw(canvas, prizeSpotIn(viewOf(START_CAMERA), fromStart({ z })), 0, 1),
    );
    return range(390).filter((x) => at(x, 422)[0] > 60).length;
  };
  expect(widthAt(80)).toBeGreaterThan(20);
  expect(widthAt(40)).toBeGreaterThan(widthAt(80));
  expect(widthAt(10)).toBeGreaterThan(2 * widthAt(40));
});

describe('the burst', () => {
  function particlesAt(ageSec, motion = 1, layout = layoutFor()) {
    const places = [];
    const canvas = new Proxy(
      {},
      { get: (_, name) => (x, y) => name === 'translate' && places.push({ x, y }) },
    );
    burstPainter()(canvas, layout, ageSec, motion);
    return places;
  }
  const spreadAt = (...args) =>
    particlesAt(...args).map(({ x, y }) => Math.hypot(x - 195, y - 422));

  test('acceptance 7: 16 particles fly outward for 0.8 s', () => {
    const [early, late] = [spreadAt(0.1), spreadAt(0.79)];
    expect([early.length, late.length, spreadAt(0.8).length]).toEqual([16, 16, 0]);
    expect(late.every((outPt, at) => outPt > early[at])).toBe(true);
  });

  test.each([PHONE, { width: 844, height: 390 }])(
    'stays on the screen and off the radar at %j',
    (size) => {
      const layout = layoutFor(size);
      const places = range(8).flatMap((tenth) => particlesAt(tenth / 10, 1, layout));
      expect(places.filter((at) => !isOnScreen(at, size, 0) || at.y > layout.radar.y)).toEqual([]);
    },
  );

  test('flies less far with Reduce Motion', () => {
    expect(Math.max(...spreadAt(0.79, 0.3))).toBeLessThan(Math.min(...spreadAt(0.79)));
  });
});

describe('the radar', () => {
  const size = { width: 170, height: 170 };
  const centre = { x: 85, y: 85 };
  const drawn = (radar, ground) =>
    rasterise(size, (canvas) => {
      canvas.drawColor(Float32Array.of(...ground, 1));
      radarBackingPainter()(canvas, centre);
      radarPainter()(canvas, centre, { ...radar, dot: { x: 0.5, y: 0.5 } }, 0, 1);
    });
  const reading = (z) => flightToward(fromStart({ x: 5, z })).radar;
  const grey = ([r, g, b]) => 0.3 * r + 0.59 * g + 0.11 * b;

  test('acceptance 6: the dot is red, yellow and then green', () => {
    const hex = (z) => `#${Buffer.from(drawn(reading(z), [0, 0, 0]).at(121, 121)).toString('hex')}`;
    expect([60, 30, 10].map(hex)).toEqual(Object.values(RADAR_COLORS));
  });

  test('in greyscale, on a ground brighter than any nebula, each band has a shape of its own', () => {
    const shapes = [60, 30, 10, -10].map((z) => {
      const { at } = drawn(reading(z), [0.6, 0.6, 0.6]);
      return range(256).map((pixel) => grey(at(113 + (pixel % 16), 113 + (pixel >> 4))) > 90);
    });
    shapes.forEach((shape, index) => {
      for (const other of shapes.slice(0, index)) {
        expect(shape.filter((isLit, pixel) => isLit !== other[pixel]).length).toBeGreaterThan(10);
      }
    });
  });
});
