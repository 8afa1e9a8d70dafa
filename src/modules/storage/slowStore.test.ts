import { active, flightsIn, opened, wait } from '@test/logbooks';
import { manySessions } from '@test/sessions';
import { after, fail, hang, onlyFor } from '@test/stores';

const [old, a] = manySessions(2);

describe('a slow store', () => {
  test('undoes nothing with a write that lands late', async () => {
    const { store, logbook, notice } = await opened({ write: after(60_000) });
    void logbook.saveSession(a);
    await wait(3000);
    store.mend();
    await logbook.deleteSession(old.id);
    await wait(60_000);
    expect([notice(), flightsIn(store)]).toEqual([null, [a]]);
  });

  test.each([3000, 5000, 12_000])(
    'that takes %d ms clears the notice when it catches up, and is then left alone',
    async (ms) => {
      const { store, logbook, notice } = await opened({ read: after(ms), write: after(ms) });
      void logbook.saveSession(a);
      await wait(60_000);
      expect([notice(), flightsIn(store)]).toEqual([null, [old, a]]);
      store.faults.read = store.faults.write = jest.fn();
      await wait(60_000);
      expect(store.faults.write).not.toHaveBeenCalled();
    },
  );

  test('shows the flights that it has read at last, before it has written', async () => {
    const { store, logbook } = await opened({ read: fail, write: hang });
    store.faults.read = onlyFor('sessions', after(100));
    void logbook.saveSession(a);
    await wait(100);
    expect(logbook.getState().sessions).toEqual([a, old]);
  });

  test('brings nothing back with a read that answers after a reset', async () => {
    const { store, logbook } = await opened({ read: after(60_000) });
    store.mend();
    void logbook.reset();
    await wait(60_000);
    expect([logbook.getState().sessions, flightsIn(store)]).toEqual([[], []]);
  });

  test('keeps a change that a late reset lands on top of, even if it was never read', async () => {
    const { store, logbook } = await opened({ read: hang, write: after(20_000) });
    void logbook.reset();
    await wait();
    store.faults.write = undefined;
    void logbook.changeSettings({ volume: 0.1 });
    await wait(30_000);
    store.mend();
    await wait(7000);
    expect(JSON.parse(store.items.get('settings')).volume).toBe(0.1);
  });

  test('is given only the first and last of 40 slider steps, and a flight does not wait for them', async () => {
    const write = jest.fn(after(100));
    const { store, logbook } = await opened({ write: onlyFor('settings', write) });
    for (let step = 1; step <= 40; step++) void logbook.changeSettings({ volume: step / 40 });
    void logbook.saveSession(a);
    await wait();
    expect(flightsIn(store)).toEqual([old, a]);
    await wait(5000);
    expect(write).toHaveBeenCalledTimes(2);
    expect(JSON.parse(store.items.get('settings')).volume).toBe(1);
  });

  test.each([
    ['saveSession', a, [old, a]],
    ['deleteSession', a.id, [old]],
    ['clearSessions', undefined, []],
    ['reset', undefined, []],
  ])('lets no autosave undo %s', async (rival, argument, expected) => {
    const { store, logbook } = await opened({ write: after(100) });
    void logbook.saveSession(active(a));
    void logbook.saveSession(a);
    void logbook[rival](argument);
    void logbook.saveSession(active(a));
    await wait(1000);
    expect(flightsIn(store)).toEqual(expected);
  });
});
