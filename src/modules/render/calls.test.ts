import { Skia } from '@shopify/react-native-skia';

import { realCatalog } from '@bench/catalog';
import { PORTRAIT } from '@bench/screens';
import { thumbsAt } from '@bench/thumbs';
import { art, callsOf, setupWith } from '@test/drawing';
import { flightToward, fromStart } from '@test/flying';
import { gameWith, play, stage } from '@test/playing';

import { drawScene, drawStartingSky } from './frame';
import { buildStage } from './stage';

const recordedOn = (on, draw) =>
  callsOf((canvas) =>
    draw({ ...on, recorder: { beginRecording: () => canvas, finishRecordingAsPicture() {} } }),
  );
const toward = (local) => gameWith(flightToward(fromStart(local)));

test.each([0, 1])('all the stars go in one call, at a throttle of %d', (throttle) => {
  const [{ scene }] = play(toward({ z: 60 }), 1 / 60, thumbsAt(throttle));
  const atlasCalls = recordedOn(stage, (on) => drawScene(on, scene)).filter(
    ({ name }) => name === 'drawAtlas',
  );
  expect(atlasCalls.map(({ args }) => args[1].length > 500)).toEqual([true]);
});

test('Reduce Motion reaches the gem and the radar', () => {
  const painters = { drawPrize: jest.fn(), drawRadar: jest.fn() };
  const [{ scene }] = play(toward({ z: 60 }), 1 / 60, thumbsAt(0), setupWith({}, 0.3));
  recordedOn({ ...stage, ...painters }, (on) => drawScene(on, scene));
  expect(Object.values(painters).map(({ mock }) => mock.calls[0].at(-1))).toEqual([0.3, 0.3]);
});

test("Home's sky first draws every kind of mark that a flight does, and then covers them", () => {
  // A GPU needs a shader for each kind of call with each kind of paint, whatever its colour.
  const traits = new Map();
  const paints = Object.getPrototypeOf(Skia.Paint());
  for (const setter of ['setStyle', 'setShader', 'setBlendMode']) {
    jest.spyOn(paints, setter).mockImplementation(function () {
      traits.set(this, new Set(traits.get(this)).add(setter));
    });
  }
  const watched = buildStage(realCatalog, art);
  const kindsIn = (calls) =>
    calls
      .filter(({ name }) => name.startsWith('draw'))
      .map(({ name, args }) =>
        [name, ...args.flatMap((arg) => [...(traits.get(arg) ?? [])])].join(),
      );

  const rehearsed = kindsIn(recordedOn(watched, (on) => drawStartingSky(on, PORTRAIT.viewport)));
  const frames = play(toward({ x: 2, z: 50 }), 7, thumbsAt(1, { x: 4, y: 0 }), undefined, 20);
  const flown = frames.flatMap(({ scene }) =>
    kindsIn(recordedOn(watched, (on) => drawScene(on, scene))),
  );
  expect(new Set(flown)).toEqual(new Set(rehearsed));
  expect(rehearsed.slice(-2)).toEqual(['drawPaint,setShader', 'drawAtlas,setBlendMode']);
});
