import { assert, asyncProperty, constantFrom, scheduler } from 'fast-check';

import { manySessions } from '@test/sessions';
import { fail, faultyStore } from '@test/stores';

import { Logbook } from './logbook';

const [old, a, b, c] = manySessions(4);
const autosave = (session) => (logbook) => logbook.saveSession({ ...session, status: 'active' });
const end = (session) => (logbook) => logbook.saveSession(session);

/** Each step is one write, and leaves these flights to be found by the next launch. */
const LIFE = [
  [autosave(a), [a, old]],
  [end(a), [a, old]],
  [autosave(b), [b, a, old]],
  [autosave(b), [b, a, old]],
  [end(b), [b, a, old]],
  [(logbook) => logbook.deleteSession(a.id), [b, old]],
  [(logbook) => logbook.changeSettings({ volume: 0 }), [b, old]],
  [(logbook) => logbook.clearSessions(), []],
  [end(c), [c]],
  [(logbook) => logbook.reset(), []],
];

async function opened(store) {
  const logbook = new Logbook(store);
  await logbook.open();
  return logbook;
}

const newStore = () => faultyStore({ sessions: JSON.stringify([old]), settings: '{}' });
const afterRelaunch = async (store) => {
  const disk = { sessions: await store.peek('sessions') };
  return (await opened(faultyStore(disk))).getState().sessions;
};
const beforeStep = (step) => LIFE[step - 1]?.[1] ?? [old];

describe.each(LIFE.map((_, step) => step))('at write %d', (step) => {
  test('the app dies, and the next launch finds all that was written before', async () => {
    const store = newStore();
    store.faults.write = (write) => write >= step && new Promise(() => undefined);
    const logbook = await opened(store);
    LIFE.forEach(([act]) => void act(logbook));
    await new Promise(setImmediate);
    expect(await afterRelaunch(store)).toEqual(beforeStep(step));
  });

  test('the store fails, and the app carries on in memory and says so', async () => {
    const store = newStore();
    store.faults.write = (write) => write === step && fail();
    const logbook = await opened(store);
    for (const [act] of LIFE.slice(0, step + 1)) await act(logbook);
    expect(logbook.getState().hasStorageFailed).toBe(true);
    expect(await afterRelaunch(store)).toEqual(beforeStep(step));

    for (const [act] of LIFE.slice(step + 1, -1)) await act(logbook);
    expect(logbook.getState().sessions).toEqual(step === LIFE.length - 1 ? [] : [c]);
  });
});

test('however slow each write is, an autosave never undoes End Session, Delete or Reset', async () => {
  const rivals = constantFrom(
    [end({ ...a, prizes: 9 }), [{ ...a, prizes: 9 }, old]],
    [(logbook) => logbook.deleteSession(a.id), [old]],
    [(logbook) => logbook.clearSessions(), []],
    [(logbook) => logbook.reset(), []],
  );
  await assert(
    asyncProperty(scheduler(), rivals, async (delays, [rival, expected]) => {
      const store = newStore();
      const logbook = await opened(store);
      store.faults.write = () => delays.schedule(Promise.resolve());
      const acts = [autosave(a), autosave(a), rival, autosave(a)];
      await delays.waitFor(Promise.all(acts.map((act) => act(logbook))));
      expect(logbook.getState().sessions).toEqual(expected);
      expect(await afterRelaunch(store)).toEqual(expected);
    }),
  );
});
