import { readdirSync, readFileSync } from 'node:fs';

import { player } from '@test/phone/player';
import { isPaused, takeOff, withSmallSky } from '@test/phone/takeOff';
import { toUI } from '@test/phone/uiRuntime';

/** The worklets that the source exports, by file and name. Their closures hold the private ones. */
const exportedWorklets = readdirSync('src', { recursive: true })
  .filter((file) => /(?<!\.test|\.web)\.tsx?$/.test(file))
  .filter((file) => readFileSync(`src/${file}`, 'utf8').includes("'worklet'"))
  .flatMap((file) =>
    Object.entries(jest.requireActual(`@/${file}`))
      .filter(([, value]) => value?.__workletHash)
      .map(([name, worklet]) => [`${file}: ${name}`, worklet]),
  );

/** Names each plain function that a value holds, however deep in its closures and tables. */
function plainFunctionsIn(value, seen = new Set()) {
  if (Object(value) !== value || value === global.SkiaApi || seen.has(value)) return [];
  seen.add(value);
  if (typeof value === 'function' && !value.__workletHash) return [value.name];
  return Object.values(value.__closure ?? value).flatMap((item) => plainFunctionsIn(item, seen));
}

test('a missing directive is found even in a branch that never runs', () => {
  const plain = () => 1;
  const worklet = (isRare) => {
    'worklet';
    return isRare && plain();
  };
  expect(() => toUI(worklet)).toThrow('"plain", which is not a worklet');
  expect(plainFunctionsIn({ table: [worklet] })).toEqual(['plain']);
});

test('every exported worklet can cross to the UI thread, and reaches only other worklets', () => {
  expect(exportedWorklets.length).toBeGreaterThan(50);
  for (const [name, worklet] of exportedWorklets) {
    expect({ [name]: plainFunctionsIn(worklet) }).toEqual({ [name]: [] });
    expect(() => toUI(worklet)).not.toThrow();
  }
});

test('the worklets that hooks make run there too, from launch to a pause', async () => {
  withSmallSky();
  await takeOff();
  await player.collect(1);
  await player.tap('Pause');
  expect(isPaused()).toBe(true);
});
