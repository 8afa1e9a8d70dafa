import { array, assert, asyncProperty, constantFrom, nat, record } from 'fast-check';

import { DEFAULT_SETTINGS } from '@/constants/settings';
import { active, flightsIn, launch, storing, wait } from '@test/logbooks';
import { manySessions, sessionNumber } from '@test/sessions';
import { after, fail, faultyStore, hang } from '@test/stores';

jest.useFakeTimers();

const LATE_MS = 7000;
const FAULTS = {
  none: undefined,
  throws: fail,
  hangs: hang,
  slow: after(300),
  late: after(LATE_MS),
};
/** Long enough for a run to time out, and to be retried. */
const IDLE_MS = 7000;

/** The model is a sorted list of flight ids, and the settings. */
const modelOf = ({ sessions, settings }) => ({
  ids: sessions.map(({ id }) => id).sort(),
  settings,
});
const modelIn = (store) =>
  modelOf({
    sessions: flightsIn(store),
    settings: { ...DEFAULT_SETTINGS, ...JSON.parse(store.items.get('settings') ?? '{}') },
  });
const without = (sessions) => (model) => ({
  ...model,
  ids: model.ids.filter((id) => !sessions.some((session) => session.id === id)),
});

/** Each acts on a logbook, and returns the same change as a function of the model. */
const ACTIONS = {
  fly(logbook, _, stepNumber) {
    const session = sessionNumber(100 + stepNumber);
    void logbook.saveSession(active(session));
    void logbook.saveSession(session);
    return (model) => ({ ...model, ids: [...model.ids, session.id].sort() });
  },
  delete(logbook, pick) {
    const { sessions } = logbook.getState();
    const session = sessions[pick % sessions.length];
    if (session) void logbook.deleteSession(session.id);
    return without(session ? [session] : []);
  },
  clear(logbook) {
    const { sessions } = logbook.getState();
    void logbook.clearSessions();
    return without(sessions);
  },
  reset(logbook) {
    void logbook.reset();
    return () => ({ ids: [], settings: DEFAULT_SETTINGS });
  },
  set(logbook, pick) {
    const change = pick % 2 ? { volume: pick / 100 } : { sensitivity: 1 + pick / 100 };
    void logbook.changeSettings(change);
    return (model) => ({ ...model, settings: { ...model.settings, ...change } });
  },
  idle: () => (model) => model,
};

const action = constantFrom('fly', 'fly', 'delete', 'set', ...Object.keys(ACTIONS));
const stepsOf = (fields) =>
  array(record({ action, pick: nat(100), ...fields }), { maxLength: 20, size: 'max' });

function expectToShow(logbook, model) {
  const state = logbook.getState();
  expect([modelOf(state), state.notice]).toEqual([model, null]);
}

test('after any faults, a store that works again catches up while the player is idle', async () => {
  const fault = constantFrom('none', ...Object.keys(FAULTS));
  const steps = stepsOf({
    read: fault,
    write: fault,
    relaunches: constantFrom(false, false, false, false, false, true),
    thenMs: constantFrom(0, 200, 2500, LATE_MS, 20_000),
  });
  const catchesUp = async (script) => {
    jest.clearAllTimers();
    const store = storing(manySessions(3));
    let model = modelIn(store);
    let { logbook } = await launch(store);
    for (const [number, step] of script.entries()) {
      Object.assign(store.faults, { read: FAULTS[step.read], write: FAULTS[step.write] });
      if (step.relaunches) {
        // What the last process had under way dies with it.
        jest.clearAllTimers();
        model = modelIn(store);
        ({ logbook } = await launch(store));
      }
      model = ACTIONS[step.action](logbook, step.pick, number)(model);
      await wait(step.thenMs);
    }
    store.mend();
    await wait(LATE_MS + IDLE_MS);

    expectToShow(logbook, model);
    expect([modelIn(store), jest.getTimerCount()]).toEqual([model, 0]);
  };
  await assert(asyncProperty(steps, catchesUp), { numRuns: 300 });
});

test('with two tabs, the store holds every change in the order that it could be written', async () => {
  // A browser's store answers at once, so no write lands late.
  const steps = stepsOf({
    tab: nat(1),
    access: constantFrom('read', 'write'),
    fault: constantFrom('none', 'none', 'none', 'throws', 'hangs'),
  });
  const holdsEveryChange = async (script) => {
    jest.clearAllTimers();
    const shared = storing(manySessions(3));
    let model = modelIn(shared);
    const tabs = [];
    for (const store of [faultyStore(shared.items), faultyStore(shared.items)]) {
      tabs.push({ store, logbook: (await launch(store)).logbook, unwritten: [] });
    }
    const expectWritten = async (changes) => {
      await wait(IDLE_MS);
      model = changes.splice(0).reduce((changed, change) => change(changed), model);
      expect(modelIn(shared)).toEqual(model);
    };

    for (const [number, step] of script.entries()) {
      const { store, logbook, unwritten } = tabs[step.tab];
      const fault = FAULTS[step.fault];
      Object.assign(store.mend(), { write: fault, [step.access]: fault });
      unwritten.push(ACTIONS[step.action](logbook, step.pick, number));
      await expectWritten(fault ? [] : unwritten);
    }
    for (const { store, unwritten } of tabs) {
      store.mend();
      await expectWritten(unwritten);
    }
    for (const { logbook } of tabs) {
      await logbook.sync();
      expectToShow(logbook, model);
    }
  };
  await assert(asyncProperty(steps, holdsEveryChange), { numRuns: 200 });
});
