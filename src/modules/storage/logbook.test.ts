import { DEFAULT_SETTINGS } from '@/constants/settings';
import { lifetimeStats } from '@/models/session';
import release10 from '@test/fixtures/storage-1.0.json';
import release11 from '@test/fixtures/storage-1.1.json';
import release12 from '@test/fixtures/storage-1.2.json';
import { active, flightsIn, fly, launch, relaunch, storing, wait, withSpare } from '@test/logbooks';
import { manySessions } from '@test/sessions';

const [first, second, third] = manySessions(3);

describe('launching', () => {
  test('is the first launch once', async () => {
    const store = withSpare();
    expect(await launch(store)).toMatchObject({
      isFirstLaunch: true,
      sessions: [],
      settings: DEFAULT_SETTINGS,
    });
    expect((await launch(store)).isFirstLaunch).toBe(false);
  });

  test.each([
    ['1.0', release10],
    ['1.1', release11],
    ['1.2', release12],
  ])('opens all that release %s stored, and makes a spare of it', async (_, released) => {
    const store = withSpare(released);
    const { sessions, settings, notice } = await launch(store);
    const stored = JSON.parse(released.sessions);
    expect(sessions).toEqual([{ ...stored[1], status: 'completed' }, stored[0]]);
    expect(settings).toEqual(JSON.parse(released.settings));
    expect(Object.fromEntries(store.items)).toEqual({
      ...released,
      sessions: released.sessions.replace('active', 'completed'),
    });
    expect([notice, flightsIn(store.spare)]).toEqual([null, flightsIn(store)]);
  });

  test('makes the figures of an old flight agree, and stores that with the next change', async () => {
    const store = storing([
      { ...first, durationSec: 5, warpSec: 5.8, endedAt: '2020-01-01T00:00:00Z' },
    ]);
    const { logbook, sessions } = await launch(store);
    const agreeing = { ...first, durationSec: 5, warpSec: 5, endedAt: first.startedAt };
    expect(sessions).toEqual([agreeing]);
    await logbook.saveSession(second);
    expect(flightsIn(store)).toEqual([agreeing, second]);
  });

  test('writes nothing, and parses one copy, when the two agree', async () => {
    const store = storing([first]);
    await fly((await launch(store)).logbook, second);
    store.faults.write = store.spare.faults.write = jest.fn();
    const parse = jest.spyOn(JSON, 'parse');
    await relaunch(store);
    expect(parse.mock.calls.filter(([text]) => text.includes(first.id))).toHaveLength(1);
    expect(store.faults.write).not.toHaveBeenCalled();
    parse.mockRestore();
  });

  test('is the only time that anything is read', async () => {
    const store = storing([first]);
    const { logbook } = await launch(store);
    store.faults.read = store.spare.faults.read = jest.fn();
    for (let step = 1; step <= 20; step++) await logbook.changeSettings({ volume: step / 20 });
    await fly(logbook, second);
    await logbook.deleteSession(first.id);
    await wait(60_000);
    expect(store.faults.read).not.toHaveBeenCalled();
  });

  test('closes an active session with its last values, and discards one that is too short', async () => {
    const store = storing([
      active(first, { durationSec: 4, prizes: 0 }),
      active(second, { durationSec: 5, warpSec: 2, prizes: 0 }),
      active(third, { durationSec: 1, warpSec: 0, prizes: 1 }),
    ]);
    const kept = [
      { ...second, durationSec: 5, warpSec: 2, prizes: 0 },
      { ...third, durationSec: 1, warpSec: 0, prizes: 1 },
    ];
    expect((await launch(store)).sessions).toEqual([...kept].reverse());
    expect(flightsIn(store)).toEqual(kept);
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
    expect(store.items.get('sessions')).toBe('[]');
  });
});
