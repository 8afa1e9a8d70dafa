import { readdirSync } from 'node:fs';

import { transformFileSync } from '@babel/core';
import { screen } from '@testing-library/react-native';

import { START_CAMERA } from '@/models/camera';
import { facing } from '@/models/quat';
import { fromEquatorial, normalize } from '@/models/vec3';
import { startGame } from '@/modules/game/advance';
import { device } from '@test/phone/device';
import { player } from '@test/phone/player';
import { toUI, workletsRun } from '@test/phone/uiRuntime';

/** Every worklet that Babel finds in the source. */
function workletsInSource() {
  const caller = { name: 'metro', bundler: 'metro', platform: 'ios' };
  return readdirSync('src', { recursive: true })
    .map((file) => `src/${file}`)
    .filter((file) => /(?<!\.test|\.web)\.tsx?$/.test(file))
    .flatMap((file) =>
      [...transformFileSync(file, { caller }).code.matchAll(/(\w+)\.__workletHash ?= ?(\d+)/g)].map(
        ([, name, hash]) => ({ name: `${file}: ${name}`, hash: Number(hash) }),
      ),
    );
}

test('a plain function that a worklet calls throws, as it does on a phone', () => {
  const plain = () => 1;
  const worklet = () => {
    'worklet';
    return plain();
  };
  expect(toUI(worklet)).toThrow('not a worklet');
});

test('every worklet runs in the UI runtime, from a collection to a run out of the catalog', async () => {
  jest.spyOn(Math, 'random').mockReturnValue(0.25);
  await player.launch();
  await player.tap('Fly');
  await player.collect(1);

  player.drag('throttle-zone', 0, -200);
  player.drag('steer-zone', 120, 0);
  await player.fly(2);
  expect(screen.getByTestId('hud-warp')).toHaveTextContent('WARP');
  expect(player.radar()).toContain('behind');
  player.lift('steer-zone');
  await player.fly(8, 50);
  player.drag('steer-zone', 120, 0, 'other');
  await player.fly(0.1);
  player.lift('throttle-zone');
  await player.tap('Pause');
  expect(device.log).toEqual([
    'frame callback registered',
    'ambient',
    'medium impact',
    'chime',
    'warp',
  ]);

  // No frame calls these, but they share files with worklets and so are worklets too.
  expect(toUI(normalize)({ x: 0, y: 2, z: 0 })).toEqual({ x: 0, y: 1, z: 0 });
  expect(toUI(startGame)(7)).toEqual(startGame(7));
  expect(toUI(facing)(toUI(fromEquatorial)(84.05, -4.5))).toEqual(START_CAMERA.orientation);

  const worklets = workletsInSource();
  expect(worklets.length).toBeGreaterThan(100);
  expect(worklets.filter(({ hash }) => !workletsRun.has(hash)).map(({ name }) => name)).toEqual([]);
});
