import { DEFAULT_SETTINGS } from '@/constants/settings';
import { active, flightsIn, launch, storing } from '@test/logbooks';
import { manySessions } from '@test/sessions';

jest.useFakeTimers();

const [old, flownInA, flownInB] = manySessions(3);

async function twoTabs() {
  const store = storing([old], '{"volume":0.35}');
  return { store, a: (await launch(store)).logbook, b: (await launch(store)).logbook };
}

test('a flight in each tab is kept', async () => {
  const { store, a, b } = await twoTabs();
  await b.saveSession(flownInB);
  await a.saveSession(active(flownInA));
  expect(flightsIn(store)).toEqual([old, flownInB, active(flownInA)]);
  expect(a.getState().sessions).toEqual([flownInB, old]);
});

test('a flight that one tab flew stays deleted by the other', async () => {
  const { store, a, b } = await twoTabs();
  await a.saveSession(flownInA);
  await b.deleteSession(flownInA.id);
  await a.sync();
  expect([flightsIn(store), a.getState().sessions]).toEqual([[old], [old]]);
});

test.each([
  ['deleteSession', old.id, [], { volume: 0.35 }],
  ['clearSessions', undefined, [], { volume: 0.35 }],
  ['reset', undefined, [], {}],
  ['changeSettings', { volume: 0.9 }, [old], { volume: 0.9 }],
])('%s in one tab outlasts changes in the other', async (method, argument, flights, settings) => {
  const { store, a, b } = await twoTabs();
  await b[method](argument);
  await a.changeSettings({ soundOn: false });
  await a.saveSession(flownInA);
  expect(await launch(store)).toMatchObject({
    sessions: [flownInA, ...flights],
    settings: { ...DEFAULT_SETTINGS, ...settings, soundOn: false },
  });
});

test.each([
  ['too short to keep', { durationSec: 2, warpSec: 0, prizes: 0 }],
  ['long enough to keep', { durationSec: 20, prizes: 1 }],
])('a flight that is %s when a second tab opens goes on, and is stored whole', async (_, soFar) => {
  const store = storing([old]);
  const { logbook: a } = await launch(store);
  await a.saveSession(active(flownInA, soFar));
  const { logbook: b } = await launch(store);
  await a.sync();
  await a.saveSession(active(flownInA));
  await b.saveSession(flownInB);
  expect(flightsIn(store)).toEqual([old, active(flownInA), flownInB]);
  await a.saveSession(flownInA);
  expect(flightsIn(store)).toEqual([old, flownInB, flownInA]);
});
