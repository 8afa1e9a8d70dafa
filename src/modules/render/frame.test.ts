import { toMatchImageSnapshot } from 'jest-image-snapshot';

import { NEBULA_COLORS } from '@/constants/nebula';
import { START_CAMERA, toCameraFrame } from '@/models/camera';
import { axesOf, facing } from '@/models/quat';
import { addScaled, scale } from '@/models/vec3';
import { project } from '@/models/viewport';
import { firstGame } from '@bench/flights';
import { normalize } from '@bench/poses';
import { layoutFor, PHONE } from '@bench/screens';
import { thumbsAt } from '@bench/thumbs';
import { rasterise, setupWith } from '@test/drawing';
import { flightToward, fromStart, seenFrom } from '@test/flying';
import { gameWith, namedStar, play, renderer } from '@test/playing';

import { drawScene, drawStartingSky } from './frame';

expect.extend({ toMatchImageSnapshot });

const pixelsOf = (picture, size = PHONE) =>
  rasterise(size, (canvas) => canvas.drawPicture(picture));
const toward = (local, camera) => gameWith(flightToward(fromStart(local), camera));

function expectImage(frames, name) {
  const { scene } = frames.at(-1);
  const { png } = pixelsOf(drawScene(renderer, scene), scene.setup.layout.viewport);
  expect(png).toMatchImageSnapshot({ customSnapshotIdentifier: name, failureThreshold: 10 });
}

describe('images', () => {
  test('the start view', () => expectImage(play(firstGame(1), 0.6), 'start'));

  test('warp', () => expectImage(play(toward({ x: 15, y: 5, z: 60 }), 0.33, thumbsAt(1)), 'warp'));

  test('the gem coming in', () =>
    expectImage(play(toward({ x: 1, z: 10 }), 0.25, thumbsAt(0.6)), 'gem'));

  test('a collection', () =>
    expectImage(play(toward({ x: 1, z: 10 }), 0.7, thumbsAt(0.6)), 'collection'));

  test('a miss, held sideways', () => {
    const setup = { ...setupWith(), layout: layoutFor({ width: 844, height: 390 }) };
    expectImage(
      play(toward({ x: 9, y: 3, z: 2 }), 0.4, thumbsAt(0.55, { x: 45, y: -15 }), setup),
      'miss',
    );
  });

  test('the thin sky far out', () => {
    const camera = { ...START_CAMERA, position: fromStart({ x: -80, y: -150, z: -600 }) };
    expectImage(play(toward({ x: -80, y: -190, z: -540 }, camera), 0.6), 'thin-sky');
  });

  test('the labels at Alpha Centauri', () => {
    const target = namedStar('Rigil Kentaurus');
    const orientation = facing(normalize({ ...target, z: -1.6 }));
    const frames = play(
      toward({ z: 60 }, { ...START_CAMERA, position: scale(target, 0.5), orientation }),
      0.5,
    );
    const nearest = frames.at(-1).scene.instruments.labels.shown.slice(0, 2);
    expect(nearest.map(({ name }) => name).sort()).toEqual(['Rigil Kentaurus', 'Toliman']);
    expectImage(frames, 'alpha-centauri');
  });

  test('a close pass of Betelgeuse, with the prize in its glare', () => {
    const star = { ...START_CAMERA, position: namedStar('Betelgeuse') };
    const camera = { ...star, position: seenFrom(star, { x: 0.02, y: -0.04, z: -0.2 }) };
    const flight = flightToward(seenFrom(camera, { x: -3, y: 8, z: 50 }), camera);
    expectImage(play(gameWith(flight), 0.5), 'close-pass');
  });

  test('the Pleiades', () => {
    const heading = normalize(namedStar('Alcyone'));
    const camera = {
      ...START_CAMERA,
      position: addScaled(namedStar('Maia'), heading, -5),
      orientation: facing(heading),
    };
    expectImage(play(toward({ z: 0 }, camera), 0.5), 'pleiades');
  });

  test.each(Object.keys(NEBULA_COLORS).map((name, turn) => [name, turn]))(
    'the %s nebula',
    (name, turn) => {
      const prizes = [
        { x: 9, z: 70 },
        { z: 30 },
        { x: -3, y: 2, z: 10 },
        { x: 40, z: -50 },
        { x: -9, y: -9, z: -1 },
      ];
      const flight = flightToward(fromStart(prizes[turn]));
      const later = { ...flight, stats: { ...flight.stats, elapsedSec: 7 * turn } };
      expectImage(play(gameWith(later), 0.37), `nebula-${name}`);
    },
  );
});

test("a collection's flash is gold all through, with no boresight over it", () => {
  const frames = play(toward({ z: 10 }), 0.7, thumbsAt(0.6));
  const { scene } = frames.find(({ events }) => events.includes('collected'));
  const { at } = pixelsOf(drawScene(renderer, scene));
  const { centre } = scene.setup.layout.viewport;
  const isGold = ([red, , blue]) => red > 180 && blue < 0.85 * red;
  const pixels = [0, 2, 16].flatMap((x) => [0, 2].map((y) => at(centre.x + x, centre.y + y)));
  expect(pixels.filter((pixel) => !isGold(pixel))).toEqual([]);
});

test('Orion is the right way round, with Betelgeuse red-orange and Rigel blue-white', () => {
  const { viewport } = setupWith().layout;
  const sky = pixelsOf(drawStartingSky(renderer, viewport, []));
  const [betelgeuse, rigel] = ['Betelgeuse', 'Rigel'].map((name) =>
    project(
      toCameraFrame(namedStar(name), START_CAMERA.position, axesOf(START_CAMERA.orientation)),
      viewport,
    ),
  );
  expect(betelgeuse.x).toBeLessThan(rigel.x);
  expect(betelgeuse.y).toBeLessThan(rigel.y);
  const [warm, cool] = [betelgeuse, rigel].map(({ x, y }) => sky.at(x + 3, y));
  expect(warm[0]).toBeGreaterThan(1.4 * Math.max(warm[1], warm[2]));
  expect(cool[2]).toBeGreaterThan(1.2 * cool[0]);
});
