import { lifetimeStats } from '@/models/session';
import { DEFAULT_SETTINGS } from '@/models/settings';
import released from '@test/fixtures/storage-1.0.json';
import { manySessions, sessionNumber } from '@test/sessions';
import { fail, faultyStore } from '@test/stores';

import { Logbook } from './logbook';

const [first, second, third] = manySessions(3);
const active = (session, changes = {}) => ({ ...session, status: 'active', ...changes });
const storing = (sessions, settings = '{}') =>
  faultyStore({
    sessions: typeof sessions === 'string' ? sessions : JSON.stringify(sessions),
    settings,
  });

async function launch(store) {
  const logbook = new Logbook(store);
  const { isFirstLaunch } = await logbook.open();
  await new Promise(setImmediate);
  return { logbook, isFirstLaunch, ...logbook.getState() };
}

describe('launching', () => {
  test('is the first launch once', async () => {
    const store = faultyStore();
    expect(await launch(store)).toMatchObject({
      isFirstLaunch: true,
      sessions: [],
      settings: DEFAULT_SETTINGS,
    });
    expect((await launch(store)).isFirstLaunch).toBe(false);
  });

  test('opens all that release 1.0 stored', async () => {
    const { sessions, settings, hasStorageFailed } = await launch(faultyStore(released));
    const stored = JSON.parse(released.sessions);
    expect(sessions).toEqual([{ ...stored[1], status: 'completed' }, stored[0]]);
    expect(settings).toEqual(JSON.parse(released.settings));
    expect(hasStorageFailed).toBe(false);
  });

  test('closes an active session with its last values, and discards one that is too short', async () => {
    const store = storing([
      active(first, { durationSec: 4, prizes: 0 }),
      active(second, { durationSec: 5, prizes: 0 }),
      active(third, { durationSec: 1, prizes: 1 }),
    ]);
    const kept = [
      { ...second, durationSec: 5, prizes: 0 },
      { ...third, durationSec: 1, prizes: 1 },
    ];
    expect((await launch(store)).sessions).toEqual([...kept].reverse());
    expect(JSON.parse(await store.peek('sessions'))).toEqual(kept);
  });
});

describe('a flight', () => {
  test('is listed once it ends, newest first, and the totals follow', async () => {
    const { logbook } = await launch(storing([third, first]));
    await logbook.saveSession(active(second));
    expect(logbook.getState().sessions).toEqual([third, first]);
    await logbook.saveSession({ ...second, prizes: 7, distancePc: 0 });
    const { sessions } = logbook.getState();
    expect(sessions.map(({ id }) => id)).toEqual([third.id, second.id, first.id]);
    expect(lifetimeStats(sessions)).toEqual({
      totalSessions: 3,
      totalPrizes: 13,
      bestPrizes: 7,
      totalDistancePc: 2469.12,
    });
  });

  test('does not rebuild the list when it autosaves', async () => {
    const { logbook, sessions } = await launch(storing([first]));
    await logbook.saveSession(active(second));
    expect(logbook.getState().sessions).toBe(sessions);
  });

  test('that ends too short leaves nothing behind', async () => {
    const store = storing([]);
    const { logbook } = await launch(store);
    await logbook.saveSession(active(first, { durationSec: 0, prizes: 0 }));
    await logbook.saveSession({ ...first, durationSec: 4, prizes: 0 });
    expect(await store.peek('sessions')).toBe('[]');
  });
});

describe('a failing store', () => {
  test('on reading gives an empty logbook that still works', async () => {
    const store = storing([first]);
    store.faults.read = fail;
    const { logbook, hasStorageFailed, isFirstLaunch } = await launch(store);
    await logbook.saveSession(second);
    expect([hasStorageFailed, isFirstLaunch, logbook.getState().sessions]).toEqual([
      true,
      false,
      [second],
    ]);
    expect(JSON.parse(await store.peek('sessions'))).toEqual([first]);
  });

  test('on writing keeps the history that the app has', async () => {
    const store = storing([first]);
    const { logbook } = await launch(store);
    store.faults.write = fail;
    await logbook.saveSession(second);
    expect(logbook.getState()).toMatchObject({ hasStorageFailed: true, sessions: [second, first] });
  });

  test('on reset still says so', async () => {
    const store = storing([first]);
    const { logbook } = await launch(store);
    store.faults.write = fail;
    await logbook.reset();
    expect(logbook.getState().hasStorageFailed).toBe(true);
  });
});

describe('damaged data', () => {
  test.each(['[{"id":', '', '{}', 'null', '7'])(
    'a history of %j is left untouched until a reset',
    async (text) => {
      const store = storing(text);
      const { logbook, hasStorageFailed } = await launch(store);
      await logbook.saveSession(first);
      await logbook.clearSessions();
      expect([hasStorageFailed, await store.peek('sessions')]).toEqual([true, text]);

      void logbook.reset();
      await logbook.saveSession(second);
      expect(logbook.getState().hasStorageFailed).toBe(false);
      expect((await launch(store)).sessions).toEqual([second]);
    },
  );

  test('unreadable settings are left untouched, and the history is still shown', async () => {
    const store = storing([first], '{"volume":');
    const { logbook, ...state } = await launch(store);
    await logbook.changeSettings({ soundOn: false });
    expect(state).toMatchObject({
      hasStorageFailed: true,
      sessions: [first],
      settings: DEFAULT_SETTINGS,
    });
    expect(await store.peek('settings')).toBe('{"volume":');
  });

  test.each(['null', '[]', '{"volume":9}'])(
    'settings of %s take their defaults, and are mended by the next save',
    async (text) => {
      const store = storing([], text);
      const { logbook } = await launch(store);
      await logbook.changeSettings({ soundOn: false });
      expect(JSON.parse(await store.peek('settings'))).toEqual({
        ...DEFAULT_SETTINGS,
        soundOn: false,
      });
    },
  );

  test('an invalid session is skipped, and outlives saves, deletions and Clear all', async () => {
    const invalid = [
      null,
      'text',
      { ...second, prizes: -1 },
      { ...third, startedAt: '2026-13-45T00:00:00Z' },
    ];
    const store = storing([...invalid, first]);
    const { logbook, sessions } = await launch(store);
    expect(sessions).toEqual([first]);
    await logbook.saveSession(second);
    await logbook.deleteSession(second.id);
    await logbook.clearSessions();
    expect(JSON.parse(await store.peek('sessions'))).toEqual(invalid);
  });

  test('fields that this release does not know are kept', async () => {
    const store = storing([{ ...first, medal: 'gold' }, active(third, { medal: 'tin' })]);
    await (await launch(store)).logbook.saveSession(second);
    expect(JSON.parse(await store.peek('sessions')).map(({ medal }) => medal)).toEqual([
      'gold',
      'tin',
      undefined,
    ]);
  });

  test('a session stored twice is listed once', async () => {
    expect((await launch(storing([first, first]))).sessions).toEqual([first]);
  });
});

test('a full history refuses the new flight, loses nothing, and has room after a deletion', async () => {
  const old = manySessions(Math.floor(1_799_999 / (Buffer.byteLength(JSON.stringify(first)) + 1)));
  const store = storing(old);
  const { logbook } = await launch(store);
  await logbook.saveSession(active(sessionNumber(9000), { namedStarsPassed: [] }));
  await logbook.saveSession(sessionNumber(9000));
  expect(logbook.getState()).toMatchObject({ isHistoryFull: true, hasStorageFailed: false });
  expect(await store.peek('sessions')).toBe(JSON.stringify(old));

  await logbook.deleteSession(first.id);
  await logbook.saveSession(sessionNumber(9001));
  expect(logbook.getState().isHistoryFull).toBe(false);
  expect(logbook.getState().sessions[0]).toEqual(sessionNumber(9001));
});
