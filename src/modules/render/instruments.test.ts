import { COLORS, RADAR_COLORS } from '@/constants/theme';
import { START_CAMERA } from '@/models/camera';
import { realCatalog } from '@bench/catalog';
import { PHONE, PORTRAIT } from '@bench/screens';
import { thumbsAt } from '@bench/thumbs';
import { graphics, callsOf, rasterise } from '@test/drawing';
import { flightToward, fromStart } from '@test/flying';
import { gameWith, play } from '@test/playing';

import { boresightPainter } from './boresight';
import { smallFont } from './drawHelpers';
import { gaugePainter } from './gauge';
import { labelPainter } from './labels';
import { pillsPainter } from './pills';
import { radarPainter } from './radar';

const range = (count) => Array.from({ length: count }, (_, index) => index);
const hex = (pixel) => `#${Buffer.from(pixel).toString('hex')}`;
const radarAt = (local) => flightToward(fromStart(local)).radar;
const onWhite = (draw) =>
  rasterise(PHONE, (canvas) => {
    canvas.drawColor(Float32Array.of(1, 1, 1, 1));
    draw(canvas);
  });
const textsOf = (draw) =>
  callsOf(draw).flatMap(({ name, args }) => (name === 'drawText' ? [args[0]] : []));

describe('the radar', () => {
  const dot = { x: PORTRAIT.radarCentre.x + 36, y: PORTRAIT.radarCentre.y + 36 };
  const drawn = (z) => {
    const radar = { ...radarAt({ x: 5, z }), dot: { x: 0.5, y: 0.5 } };
    return onWhite((canvas) => radarPainter()(canvas, PORTRAIT, { radar, pulsePhase: 0 }, 1));
  };
  const grey = ([r, g, b]) => 0.3 * r + 0.59 * g + 0.11 * b;

  test('acceptance 6: the dot is red, yellow and then green', () => {
    expect([60, 30, 10].map((z) => hex(drawn(z).at(dot.x, dot.y)))).toEqual(
      Object.values(RADAR_COLORS),
    );
  });

  test('nothing behind it shows through', () => {
    expect(hex(drawn(60).at(dot.x - 60, dot.y))).toBe(COLORS.background);
  });

  test('in greyscale each band has a shape of its own', () => {
    const shapes = [60, 30, 10, -10].map((z) => {
      const { at } = drawn(z);
      return range(256).map(
        (pixel) => grey(at(dot.x - 8 + (pixel % 16), dot.y - 8 + (pixel >> 4))) > 90,
      );
    });
    shapes.forEach((shape, index) => {
      for (const other of shapes.slice(0, index)) {
        expect(shape.filter((isLit, pixel) => isLit !== other[pixel]).length).toBeGreaterThan(10);
      }
    });
  });

  test('its centre mark is the true size: 1.2 pc at 10 pc is 8.6 pt', () => {
    const flight = { radar: radarAt({ x: 6, z: 8 }), pulsePhase: 0 };
    const { args } = callsOf((canvas) => radarPainter()(canvas, PORTRAIT, flight, 1)).findLast(
      ({ name }) => name === 'drawCircle',
    );
    expect(args.slice(0, 3)).toEqual([0, 0, expect.closeTo(8.64 - 0.5)]);
  });
});

test("the boresight's aim arcs close steadily, and shut only on course", () => {
  const shareShut = (degrees) => {
    const radar = radarAt({ x: 60 * Math.tan((degrees * Math.PI) / 180), z: 60 });
    const { at } = rasterise({ width: 80, height: 80 }, (canvas) =>
      boresightPainter()(canvas, { x: 40, y: 40 }, radar, null),
    );
    return range(100).filter(
      (step) => at(40 + 24 * Math.cos(step / 15.9), 40 + 24 * Math.sin(step / 15.9))[0] > 70,
    ).length;
  };
  expect([20, 12, 7, 2, 1].map(shareShut)).toEqual(
    [0, 22, 47, 72, 100].map((share) => expect.closeTo(share, -1)),
  );
});

test.each([
  [{ x: 9, z: 49.4 }, 0, 0, ['51 pc']],
  [{ z: 14.7 }, 0.5, 0, ['14 pc', 'ON COURSE']],
  [{ z: 14.7 }, 0.17, 0, ['14 pc', 'ON COURSE', 'SPEED UP']],
  [{ x: 3, z: -4 }, 0, 0, ['5 pc', 'BEHIND']],
  [{ x: 3, z: -4 }, 0.5, 0, ['5 pc', 'SLOW DOWN', 'AND TURN']],
  [{ x: 30, z: 320 }, 0, 280, ['50 pc']],
  [{ x: 30, z: 440 }, 0, 400, ['50 pc', 'FEW STARS HERE', 'FOLLOW PRIZES']],
])(
  'with the prize at %j, a throttle of %d and %d pc out, the pills read %j',
  (local, throttle, z, texts) => {
    const camera = { ...START_CAMERA, position: fromStart({ z: z && z + 0.1 }) };
    const game = gameWith(flightToward(fromStart(local), camera));
    const [{ scene }] = play(game, 1 / 60, thumbsAt(throttle));
    const draw = (canvas) =>
      pillsPainter(graphics)(canvas, PORTRAIT, scene.flight.radar, scene.instruments);
    expect(textsOf(draw)).toEqual(texts);
  },
);

test('a fading cue lets the sky through, and leaves the next one whole', () => {
  const draw = pillsPainter(graphics);
  const box = PORTRAIT.cuePill;
  const brightness = (alpha) =>
    rasterise(PHONE, (canvas) =>
      draw(canvas, PORTRAIT, radarAt({ z: 30 }), { cue: { name: 'onCourse', alpha, box } }),
    ).at(box.x + 3, box.y + 12)[0];
  expect([0.5, 1].map(brightness)).toEqual([expect.closeTo(0xe9 / 2, -0.5), 0xe9]);
});

test("no streak shows through the gauge's WARP", () => {
  const draw = (canvas) => gaugePainter(graphics)(canvas, PORTRAIT.gauge, thumbsAt(1));
  const [, x, y] = callsOf(draw).find(({ name }) => name === 'drawText').args;
  const [overWhite, overBlack] = [onWhite(draw), rasterise(PHONE, draw)].map(({ at }) =>
    range(290).map((pixel) => at(x + (pixel % 29), y - pixel / 29)),
  );
  expect(overWhite).toEqual(overBlack);
});

describe('a label', () => {
  const label = {
    name: 'Maia',
    star: { x: 100, y: 100 },
    box: { x: 114, y: 114, width: 37, height: 18 },
    alpha: 1,
  };
  const draw = (canvas) => labelPainter(graphics)(canvas, [label]);

  test('rings its star, and is tied to it', () => {
    const { at } = rasterise(PHONE, draw);
    expect([at(106.9, 100), at(110, 110), at(100, 100)].map(([red]) => red > 60)).toEqual([
      true,
      true,
      false,
    ]);
  });

  test('has a contrast of 4.5 on pure white', () => {
    const luminance = (value) => ((value / 255 + 0.055) / 1.055) ** 2.4;
    const [, background] = onWhite(draw).at(116, 123);
    expect((luminance(0xed) + 0.05) / (luminance(background) + 0.05)).toBeGreaterThan(4.5);
  });

  test('has a glyph for every letter of all 392 names', () => {
    const font = smallFont(graphics.regular);
    expect(realCatalog.namedStars.filter(({ name }) => font.getGlyphIDs(name).includes(0))).toEqual(
      [],
    );
    expect(font.getGlyphIDs('★')).toEqual([0]);
  });
});
