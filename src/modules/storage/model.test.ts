import { array, assert, asyncProperty, constantFrom, nat, record } from 'fast-check';

import { DEFAULT_SETTINGS } from '@/constants/settings';
import { active, flightsIn, launch, storing, wait } from '@test/logbooks';
import { manySessions, sessionNumber } from '@test/sessions';
import { fail, hang } from '@test/stores';

jest.useFakeTimers();

const LATE_MS = 7000;
const FAULTS = {
  none: undefined,
  throws: fail,
  hangs: hang,
  slow: () => new Promise((resolve) => setTimeout(resolve, 300)),
  late: () => new Promise((resolve) => setTimeout(resolve, LATE_MS)),
};
const idsOf = (sessions) => sessions.map(({ id }) => id).sort();

/** A new process: what the last one had under way dies with it, and the device is all there is. */
async function relaunch(world) {
  jest.clearAllTimers();
  const { store } = world;
  world.model = {
    ids: new Set(idsOf(flightsIn(store))),
    settings: { ...DEFAULT_SETTINGS, ...JSON.parse(store.items.get('settings') ?? '{}') },
  };
  world.logbook = (await launch(store)).logbook;
}

/** Each does something to the logbook, and the same to a plain model of it. */
const ACTS = {
  fly(world) {
    const session = sessionNumber(world.flights++);
    void world.logbook.saveSession(active(session));
    void world.logbook.saveSession(session);
    world.model.ids.add(session.id);
  },
  delete({ logbook, model }, pick) {
    const { sessions } = logbook.getState();
    if (sessions.length === 0) return;
    const { id } = sessions[pick % sessions.length];
    void logbook.deleteSession(id);
    model.ids.delete(id);
  },
  clear({ logbook, model }) {
    logbook.getState().sessions.forEach(({ id }) => model.ids.delete(id));
    void logbook.clearSessions();
  },
  reset(world) {
    void world.logbook.reset();
    world.model = { ids: new Set(), settings: DEFAULT_SETTINGS };
  },
  set({ logbook, model }, pick) {
    const change = pick % 2 ? { volume: pick / 100 } : { sensitivity: 1 + pick / 100 };
    void logbook.changeSettings(change);
    model.settings = { ...model.settings, ...change };
  },
  relaunch,
};

const fault = constantFrom('none', ...Object.keys(FAULTS));
const step = record({
  act: constantFrom('fly', 'fly', 'delete', ...Object.keys(ACTS)),
  pick: nat(100),
  read: fault,
  write: fault,
  thenMs: constantFrom(0, 200, 2500, LATE_MS),
});

test('once the store works and one more change is made, it holds what the player is shown', async () => {
  const holdsWhatIsShown = async (steps, lastAct) => {
    const world = { store: storing(manySessions(3)), flights: 3 };
    await relaunch(world);
    for (const { act, pick, read, write, thenMs } of steps) {
      Object.assign(world.store.faults, { read: FAULTS[read], write: FAULTS[write] });
      await ACTS[act](world, pick);
      await wait(thenMs);
    }
    world.store.mend();
    ACTS[lastAct](world, 1);
    await wait(3 * LATE_MS);

    const shown = world.logbook.getState();
    const { ids, settings } = world.model;
    expect({ ...shown, sessions: idsOf(shown.sessions) }).toEqual({
      sessions: [...ids].sort(),
      settings,
      notice: null,
    });
    expect(await launch(world.store)).toMatchObject(shown);
  };
  await assert(
    asyncProperty(
      array(step, { maxLength: 20, size: 'max' }),
      constantFrom('fly', 'set'),
      holdsWhatIsShown,
    ),
    { numRuns: 300 },
  );
});
