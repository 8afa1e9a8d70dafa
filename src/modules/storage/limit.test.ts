import { active, flightsIn, fly, launch, relaunch, storing, wait } from '@test/logbooks';
import { fullHistory, sessionNumber } from '@test/sessions';
import { after } from '@test/stores';

const FULL = fullHistory();
const [flight, next] = [sessionNumber(9000), sessionNumber(9001)];
const long = { ...flight, prizes: 8, namedStarsPassed: Array(392).fill('Rigil Kentaurus') };

/** A history of one invalid entry, which with its quotes and comma takes this many bytes. */
const taking = (bytes) => storing([' '.repeat(bytes - 3)]);

test.each([
  [1_619_999, false, null],
  [1_620_000, true, null],
  [1_800_000, true, 'historyFull'],
])('at %d bytes, nearly full is %s and the notice is %s', async (bytes, isNearlyFull, notice) => {
  expect(await launch(taking(bytes))).toMatchObject({ isHistoryNearlyFull: isNearlyFull, notice });
});

test.each([
  [1, [long]],
  [0, []],
])(
  'a flight that starts with room for %d bytes is saved whole or not at all',
  async (room, saved) => {
    const store = taking(1_800_000 - room);
    const { logbook } = await launch(store);
    for (const save of [active(flight), active(long)]) {
      await logbook.saveSession(save);
      expect(logbook.getState().isFlightUnsaved).toBe(room === 0);
    }
    await logbook.saveSession(long);
    expect(flightsIn(store).slice(1)).toEqual(saved);
    expect(logbook.getState()).toMatchObject({ sessions: [long], notice: 'historyFull' });
  },
);

describe('flights that wait for room', () => {
  async function twoWaiting() {
    const store = storing(FULL);
    const { logbook } = await launch(store);
    store.faults.write = jest.fn(after(100));
    await fly(logbook, flight);
    await fly(logbook, next);
    return { store, logbook };
  }

  test('are saved one by one as deletions make it, and hold up no deletion', async () => {
    const { store, logbook } = await twoWaiting();
    await wait(20_000);
    expect(store.faults.write).not.toHaveBeenCalled();
    const afterEachDeletion = [];
    for (const { id } of FULL.slice(0, 3)) {
      void logbook.deleteSession(id);
      await wait(100);
      const stored = flightsIn(store);
      afterEachDeletion.push([stored[0], stored.at(-1), logbook.getState().notice]);
    }
    expect(afterEachDeletion).toEqual([
      [FULL[1], flight, 'historyFull'],
      [FULL[2], next, 'historyFull'],
      [FULL[3], next, null],
    ]);
  });

  test('do not hold up a deletion that is made while another is being written', async () => {
    const { store, logbook } = await twoWaiting();
    for (const { id } of FULL.slice(0, 2)) void logbook.deleteSession(id);
    await wait(200);
    expect([flightsIn(store)[0], logbook.getState().notice]).toEqual([FULL[2], 'historyFull']);
  });

  test.each(['clearSessions', 'reset'])('go with %s', async (method) => {
    const { store, logbook } = await twoWaiting();
    store.mend();
    await logbook[method]();
    expect((await relaunch(store)).sessions).toEqual([]);
  });

  test('outlast a relaunch in the spare, which never fills the main copy past the limit', async () => {
    const { store } = await twoWaiting();
    store.items.delete('sessions');
    expect((await relaunch(store)).sessions).toHaveLength(FULL.length + 2);
    expect(store.items.get('sessions') === JSON.stringify(FULL)).toBe(true);
  });
});

test('a history that is already past the limit loses nothing', async () => {
  const overfull = [...fullHistory(1.01), 'invalid'];
  const store = storing(overfull);
  await (await launch(store)).logbook.deleteSession(overfull[0].id);
  expect(flightsIn(store)).toHaveLength(overfull.length - 1);
});
