import { WARMUP_FRAMES } from '@/modules/game/shaderWarmup';
import { PORTRAIT } from '@bench/screens';
import { thumbsAt } from '@bench/thumbs';
import { callsOf, setupWith } from '@test/drawing';
import { flightToward, fromStart } from '@test/flying';
import { gameWith, play, renderer } from '@test/playing';

import { drawScene, drawStartingSky } from './frame';

const recordedOn = (on, draw) =>
  callsOf((canvas) =>
    draw({ ...on, recorder: { beginRecording: () => canvas, finishRecordingAsPicture() {} } }),
  );
const toward = (local) => gameWith(flightToward(fromStart(local)));

test.each([0, 1])('all the stars go in one call, at a throttle of %d', (throttle) => {
  const [{ scene }] = play(toward({ z: 60 }), 1 / 60, thumbsAt(throttle));
  const atlasCalls = recordedOn(renderer, (on) => drawScene(on, scene)).filter(
    ({ name }) => name === 'drawAtlas',
  );
  expect(atlasCalls.map(({ args }) => args[1].length > 500)).toEqual([true]);
});

test('Reduce Motion reaches the gem and the radar', () => {
  const painters = { drawGem: jest.fn(), drawRadar: jest.fn() };
  const [{ scene }] = play(toward({ z: 60 }), 1 / 60, thumbsAt(0), setupWith({}, 0.3));
  recordedOn({ ...renderer, ...painters }, (on) => drawScene(on, scene));
  expect(Object.values(painters).map(({ mock }) => mock.calls[0].at(-1))).toEqual([0.3, 0.3]);
});

test("on Home, the sky covers the shaders' warm-up", () => {
  const calls = recordedOn(renderer, (on) =>
    drawStartingSky(on, PORTRAIT.viewport, WARMUP_FRAMES.busy),
  );
  const drawn = calls.map(({ name }) => name).filter((name) => name.startsWith('draw'));
  expect(drawn).toContain('drawText');
  expect(drawn.slice(-2)).toEqual(['drawPaint', 'drawAtlas']);
});
