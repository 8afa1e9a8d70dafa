import { toMatchImageSnapshot } from 'jest-image-snapshot';

import { NEBULA_COLORS } from '@/constants/nebula';
import { START_CAMERA, toCameraFrame } from '@/models/camera';
import { axesOf, facing } from '@/models/quat';
import { normalize, scale } from '@/models/vec3';
import { project } from '@/models/viewport';
import { advance, startGame } from '@/modules/game/advance';
import { realCatalog } from '@bench/catalog';
import { PHONE } from '@bench/screens';
import { thumbsAt } from '@bench/thumbs';
import { art, rasterise, setupWith } from '@test/drawing';
import { flightToward, fromStart } from '@test/flying';

import { drawScene, drawStartingSky } from './frame';
import { buildStage } from './stage';

expect.extend({ toMatchImageSnapshot });

const stage = buildStage(realCatalog, art);
const named = (wanted) => realCatalog.namedStars.find(({ name }) => name === wanted);
const sceneWith = (flight) => ({ ...startGame(1), flight });
const pixelsOf = (picture) => rasterise(PHONE, (canvas) => canvas.drawPicture(picture));

function runFrame(on, ...args) {
  const { scene } = advance(on.world, ...args);
  return { scene, picture: drawScene(on, scene) };
}

function play(scene, frames, thumbs = thumbsAt(0), setup = setupWith()) {
  let frame = { scene };
  for (let count = 0; count < frames; count++) {
    frame.picture?.dispose();
    frame = runFrame(stage, frame.scene, thumbs, setup, 1 / 60);
  }
  return frame;
}

const expectImage = ({ picture }, name) =>
  expect(pixelsOf(picture).png).toMatchImageSnapshot({
    customSnapshotIdentifier: name,
    failureThreshold: 10,
  });

const nearAlphaCentauri = () => {
  const target = named('Rigil Kentaurus');
  const camera = {
    ...START_CAMERA,
    position: scale(target, 0.5),
    orientation: facing(normalize({ ...target, z: -1.6 })),
  };
  return sceneWith(flightToward(fromStart({ z: 60 }), camera));
};

describe('images', () => {
  test('the start view', () => expectImage(play(startGame(1), 30), 'start'));

  test('warp', () => expectImage(play(startGame(1), 20, thumbsAt(1)), 'warp'));

  test('the labels at Alpha Centauri', () => {
    const frame = play(nearAlphaCentauri(), 30);
    expect(
      frame.scene.labels
        .slice(0, 2)
        .map(({ name }) => name)
        .sort(),
    ).toEqual(['Rigil Kentaurus', 'Toliman']);
    expectImage(frame, 'alpha-centauri');
  });

  test.each(Object.keys(NEBULA_COLORS).map((name, turn) => [name, turn]))(
    'the %s nebula',
    (name, turn) => {
      const prizes = [
        { x: 20, z: 70 },
        { z: 30 },
        { x: -3, y: 2, z: 10 },
        { x: 40, z: -50 },
        { x: -9, y: -9, z: -1 },
      ];
      const flight = flightToward(fromStart(prizes[turn]));
      expectImage(
        play(sceneWith({ ...flight, stats: { ...flight.stats, elapsedSec: 7 * turn } }), 22),
        `nebula-${name}`,
      );
    },
  );
});

test('Orion is the right way round, with Betelgeuse red-orange and Rigel blue-white', () => {
  const { viewport } = setupWith().layout;
  const sky = pixelsOf(drawStartingSky(stage, viewport));
  const [betelgeuse, rigel] = ['Betelgeuse', 'Rigel'].map((name) =>
    project(
      toCameraFrame(named(name), START_CAMERA.position, axesOf(START_CAMERA.orientation)),
      viewport,
    ),
  );
  expect(betelgeuse.x).toBeLessThan(rigel.x);
  expect(betelgeuse.y).toBeLessThan(rigel.y);
  const [warm, cool] = [betelgeuse, rigel].map(({ x, y }) => sky.at(x + 3, y));
  expect(warm[0]).toBeGreaterThan(1.4 * Math.max(warm[1], warm[2]));
  expect(cool[2]).toBeGreaterThan(1.2 * cool[0]);
});

test('acceptance 8: a label appears within 15 pc of its star, and never with labels off', () => {
  const capella = named('Capella');
  const labelsAfter = (frames, settings) => {
    const camera = {
      ...START_CAMERA,
      position: scale(normalize(capella), -4),
      orientation: facing(normalize(capella)),
    };
    const { scene } = play(
      sceneWith(flightToward(fromStart({ z: -60 }), camera)),
      frames,
      thumbsAt(0.5),
      setupWith(settings),
    );
    return scene.labels.map(({ name }) => name);
  };
  expect(labelsAfter(1, {})).not.toContain('Capella');
  expect(labelsAfter(20, {})).toContain('Capella');
  expect(labelsAfter(20, { labelsOn: false })).toEqual([]);
});

test.each([0, 1])('all the stars go in one call, at a throttle of %d', (throttle) => {
  const calls = [];
  const canvas = new Proxy(
    {},
    {
      get:
        (_, name) =>
        (...args) =>
          calls.push({ name, args }),
    },
  );
  const recorder = { beginRecording: () => canvas, finishRecordingAsPicture: () => null };
  runFrame({ ...stage, recorder }, startGame(1), thumbsAt(throttle), setupWith(), 1 / 60);
  const atlasCalls = calls.filter(({ name }) => name === 'drawAtlas');
  expect(atlasCalls.map(({ args }) => args[1].length > 500)).toEqual([true]);
  expect(calls.length).toBeLessThan(80);
});
