import { DEFAULT_SETTINGS } from '@/constants/settings';
import { lifetimeStats } from '@/models/session';
import release10 from '@test/fixtures/storage-1.0.json';
import release11 from '@test/fixtures/storage-1.1.json';
import { active, flightsIn, launch, storing } from '@test/logbooks';
import { manySessions } from '@test/sessions';
import { faultyStore } from '@test/stores';

jest.useFakeTimers();

const [first, second, third] = manySessions(3);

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

  test.each([
    ['1.0', release10],
    ['1.1', release11],
  ])('opens all that release %s stored', async (_, released) => {
    const store = faultyStore(released);
    const { sessions, settings, notice } = await launch(store);
    const stored = JSON.parse(released.sessions);
    expect(sessions).toEqual([{ ...stored[1], status: 'completed' }, stored[0]]);
    expect(settings).toEqual(JSON.parse(released.settings));
    expect(Object.fromEntries(store.items)).toEqual({
      ...released,
      sessions: released.sessions.replace('active', 'completed'),
    });
    expect(notice).toBeNull();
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

  test('writes nothing when there is nothing to mend', async () => {
    const store = storing([first]);
    store.faults.write = jest.fn();
    await launch(store);
    expect(store.faults.write).not.toHaveBeenCalled();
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
