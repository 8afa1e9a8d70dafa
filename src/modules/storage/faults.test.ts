import { DEFAULT_SETTINGS } from '@/constants/settings';
import { active, flightsIn, opened, wait } from '@test/logbooks';
import { manySessions } from '@test/sessions';
import { fail, hang, once, onlyFor } from '@test/stores';

const [old, a, b] = manySessions(3);

describe.each([
  ['throws', fail],
  ['hangs', hang],
])('a store that %s', (_, fault) => {
  test('on a write shows the notice within 3 s, and the next change stores everything', async () => {
    const { store, logbook, notice } = await opened({ write: fault });
    void logbook.saveSession(a);
    await wait(3000);
    expect(logbook.getState()).toMatchObject({ notice: 'historyUnsaved', sessions: [a, old] });
    store.mend();
    await logbook.changeSettings({ soundOn: false });
    expect([notice(), flightsIn(store)]).toEqual([null, [old, a]]);
  });

  test.each(['deleteSession', 'clearSessions', 'reset'])(
    'on %s says that the deletion was not stored, until it is',
    async (deletion) => {
      const { store, logbook, notice } = await opened({ write: fault });
      void logbook[deletion](old.id);
      await wait(3000);
      expect(notice()).toBe('deletionUnsaved');
      store.mend();
      await logbook.saveSession(a);
      expect([notice(), flightsIn(store)]).toEqual([null, [a]]);
      store.faults.write = fail;
      await logbook.saveSession(b);
      expect(notice()).toBe('historyUnsaved');
    },
  );

  test.each([
    ['saveSession', a, [old, a]],
    ['deleteSession', old.id, []],
    ['reset', undefined, []],
  ])(
    'on each write for a minute stores %s while the player is idle',
    async (method, argument, expected) => {
      const { store, logbook, notice } = await opened();
      store.faults.write = fault;
      void logbook[method](argument);
      await wait(60_000);
      expect([notice(), flightsIn(store)]).toEqual([expect.stringMatching(/Unsaved/), [old]]);
      store.mend();
      await wait(fault === hang ? 7000 : 5000);
      expect([notice(), flightsIn(store)]).toEqual([null, expected]);
    },
  );

  test.each(['sessions', 'settings'])(
    'on reading %s at launch loads them while the player is idle',
    async (key) => {
      const { store, logbook } = await opened({ read: onlyFor(key, fault) });
      store.mend();
      await wait(5000);
      expect(logbook.getState()).toMatchObject({
        sessions: [old],
        settings: { volume: 0.35 },
        notice: null,
      });
    },
  );

  test('on reading the history never overwrites it, and merges it once it can', async () => {
    const { store, logbook, notice } = await opened({ read: onlyFor('sessions', fault) });
    void logbook.saveSession(a);
    await wait(9000);
    expect([notice(), logbook.getState().isHistoryLoaded]).toEqual(['historyUnread', false]);
    void logbook.clearSessions();
    void logbook.saveSession(active(b));
    await wait(9000);
    expect([flightsIn(store), logbook.getState().isHistoryLoaded]).toEqual([[old], false]);
    store.mend();
    await wait(7000);
    expect([notice(), flightsIn(store)]).toEqual([null, [old, active(b)]]);
  });

  test('on reading the settings never overwrites them, and still saves flights', async () => {
    const { store, logbook, notice } = await opened({ read: onlyFor('settings', fault) });
    void logbook.changeSettings({ soundOn: false });
    void logbook.saveSession(a);
    await wait();
    expect([notice(), flightsIn(store)]).toEqual(['settingsUnsaved', [old, a]]);
    store.mend();
    await wait(7000);
    expect(JSON.parse(store.items.get('settings'))).toEqual({
      ...DEFAULT_SETTINGS,
      volume: 0.35,
      soundOn: false,
    });
  });

  test('on writing the settings holds up no flight', async () => {
    const { store, logbook, notice } = await opened({ write: onlyFor('settings', fault) });
    void logbook.changeSettings({ soundOn: false });
    void logbook.saveSession(a);
    await wait();
    expect(flightsIn(store)).toEqual([old, a]);
    await wait(3000);
    expect(notice()).toBe('settingsUnsaved');
    void logbook.reset();
    await wait(9000);
    expect(notice()).toBe('deletionUnsaved');
  });
});

test('a failed write is tried again on each change, and no more often', async () => {
  const write = jest.fn(fail);
  const { logbook } = await opened({ write: onlyFor('sessions', write) });
  await logbook.saveSession(a);
  await logbook.changeSettings({ soundOn: false });
  await wait(1000);
  expect(write).toHaveBeenCalledTimes(2);
});

test('a write that is reported as failed, but lands, is not taken to have changed nothing', async () => {
  const { store, logbook } = await opened();
  store.faults.write = once((key, text) => store.items.set(key, text) && fail());
  await logbook.saveSession(a);
  await logbook.deleteSession(a.id);
  expect(flightsIn(store)).toEqual([old]);
});

test('a read that fails when all is loaded and saved shows no notice', async () => {
  const { store, logbook, notice } = await opened();
  store.faults.read = fail;
  logbook.reload();
  await wait();
  expect([notice(), logbook.getState().sessions]).toEqual([null, [old]]);
});

test('a reset removes a history that cannot be read', async () => {
  const { store, logbook, notice } = await opened({ read: onlyFor('sessions', fail) });
  await logbook.reset();
  expect([notice(), ...store.items.values()]).toEqual([null, '[]']);
});

test('Clear all is stored on a full disk, and saving resumes', async () => {
  const room = JSON.stringify([old]).length;
  const { store, logbook, notice } = await opened({
    write: (_, text) => text.length > room && fail(),
  });
  await logbook.saveSession(a);
  await logbook.clearSessions();
  expect([notice(), flightsIn(store)]).toEqual([null, []]);
  await logbook.saveSession(b);
  expect(flightsIn(store)).toEqual([b]);
});
