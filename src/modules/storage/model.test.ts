import { array, assert, asyncProperty, constantFrom, nat, record } from 'fast-check';

import { DEFAULT_SETTINGS } from '@/constants/settings';
import { browserWith } from '@test/browser';
import { active, flightsIn, relaunch, storing, wait } from '@test/logbooks';
import { manySessions, sessionNumber } from '@test/sessions';
import { after, fail, hang } from '@test/stores';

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
  set(logbook, pick, stepNumber) {
    const change = pick % 2 ? { volume: stepNumber / 100 } : { sensitivity: 2 - stepNumber / 100 };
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

test('after any faults, both copies catch up while the player is idle', async () => {
  const fault = constantFrom('none', ...Object.keys(FAULTS));
  const faults = record({ read: fault, write: fault });
  const steps = stepsOf({
    main: faults,
    spare: faults,
    relaunches: constantFrom(false, false, false, false, false, true),
    thenMs: constantFrom(0, 200, 2500, LATE_MS, 20_000),
  });
  const inject = (copy, { read, write }) =>
    Object.assign(copy.faults, { read: FAULTS[read], write: FAULTS[write] });
  const catchesUp = async (script) => {
    const store = storing(manySessions(3));
    let model = modelIn(store);
    let { logbook } = await relaunch(store);
    for (const [number, step] of script.entries()) {
      inject(store, step.main);
      inject(store.spare, step.spare);
      if (step.relaunches) {
        // What the last process had under way dies with it, and what either copy has is kept.
        const { ids, settings } = modelIn(store);
        model = { settings, ids: [...new Set([...ids, ...modelIn(store.spare).ids])].sort() };
        ({ logbook } = await relaunch(store));
      }
      model = ACTIONS[step.action](logbook, step.pick, number)(model);
      await wait(step.thenMs);
    }
    store.mend();
    store.spare.mend();
    await wait(LATE_MS + IDLE_MS);

    expectToShow(logbook, model);
    expect([modelIn(store), modelIn(store.spare).ids]).toEqual([model, model.ids]);
  };
  await assert(asyncProperty(steps, catchesUp), { numRuns: 300 });
});

// A browser's stores keep their calls in order, so no write lands late.
const MAIN = ['sessions', 'settings'];
const MAIN_FAULTS = [{ write: MAIN }, { read: MAIN, write: MAIN }];
const MIXED_FAULTS = [{ read: ['spare'] }, { write: ['spare'] }, { write: [...MAIN, 'spare'] }];

test.each([
  ['localStorage fails', MAIN_FAULTS],
  ['the spare and writes fail', [{ write: MAIN }, ...MIXED_FAULTS]],
])('with two tabs, changes are stored in the order that they can be, when %s', async (_, kinds) => {
  const steps = stepsOf({
    tab: nat(1),
    fault: constantFrom('throws', 'hangs'),
    failing: constantFrom({}, {}, {}, ...kinds),
  });
  const holdsEveryChange = async (script) => {
    jest.clearAllTimers();
    const browser = browserWith(manySessions(3));
    let model = modelIn(browser);
    const tabs = [];
    while (tabs.length < 2) tabs.push({ ...(await browser.openTab()), unwritten: [] });
    const expectWritten = async (changes) => {
      await wait(IDLE_MS);
      model = changes.splice(0).reduce((changed, change) => change(changed), model);
      expect(modelIn(browser)).toEqual(model);
    };

    for (const [number, step] of script.entries()) {
      const { mend, logbook, unwritten } = tabs[step.tab];
      const { read = [], write = [] } = step.failing;
      const failingFor = (keys) => (key) => keys.includes(key) && FAULTS[step.fault]();
      Object.assign(mend(), { read: failingFor(read), write: failingFor(write) });
      unwritten.push(ACTIONS[step.action](logbook, step.pick, number));
      await expectWritten(write.includes('sessions') ? [] : unwritten);
    }
    for (const { mend, unwritten } of tabs) {
      mend();
      await expectWritten(unwritten);
    }
    // A new tab would show any deleted flight that the spare still had.
    for (const { logbook } of [...tabs, await browser.openTab()]) expectToShow(logbook, model);
  };
  await assert(asyncProperty(steps, holdsEveryChange), { numRuns: 200 });
});
