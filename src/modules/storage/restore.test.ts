import { active, flightsIn, fly, launch, relaunch, storing, wait } from '@test/logbooks';
import { manySessions } from '@test/sessions';
import { after, fail, hang } from '@test/stores';

const [first, second, third] = manySessions(3);
const DELETIONS = [
  ['deleteSession', [second]],
  ['clearSessions', []],
  ['reset', []],
];

/** Both copies hold two flights. */
async function played() {
  const store = storing([first, second]);
  await launch(store);
  return store;
}

const copiesIn = (store) => [flightsIn(store), flightsIn(store.spare)];
const both = (flights) => [flights, flights];

describe.each([
  ['the main copy', (store) => store],
  ['the spare', (store) => store.spare],
])('%s', (name, copyIn) => {
  test.each([
    ['has vanished', () => undefined],
    ['lacks a flight', () => JSON.stringify([first])],
    ['has lost its last byte', (text) => text.slice(0, -1)],
    ['has an earlier save', () => JSON.stringify([first, active(second, { durationSec: 20 })])],
    [
      'has an earlier save, completed',
      () => JSON.stringify([first, { ...second, durationSec: 20 }]),
    ],
    [
      'has a save from before the clock was set back',
      () => JSON.stringify([first, { ...second, durationSec: 20, endedAt: third.endedAt }]),
    ],
  ])('is restored from the other when it %s', async (_, spoil) => {
    const store = await played();
    const { items } = copyIn(store);
    items.set('sessions', spoil(items.get('sessions')));
    expect((await relaunch(store)).sessions).toEqual([second, first]);
    expect(copiesIn(store)).toEqual(both([first, second]));
  });

  test('is kept aside when it is damaged', async () => {
    const store = await played();
    copyIn(store).items.set('sessions', '[{');
    const { notice } = await relaunch(store);
    expect(store.items.get('sessions-damaged-1')).toBe('[{');
    expect(notice).toBe(name === 'the spare' ? null : 'historyDamaged');
  });

  test('may miss the end of a flight as the app is killed', async () => {
    const store = await played();
    const { logbook } = await relaunch(store);
    await logbook.saveSession(active(third, { durationSec: 20, prizes: 1 }));
    copyIn(store).faults.write = hang;
    void logbook.saveSession(third);
    await wait(2000);
    copyIn(store).mend();
    expect((await relaunch(store)).sessions).toEqual([third, second, first]);
  });

  test.each(DELETIONS)('must have %s before it counts as done', async (deletion, left) => {
    const store = await played();
    const { logbook } = await relaunch(store);
    copyIn(store).faults.write = fail;
    await logbook[deletion](first.id);
    expect(logbook.getState()).toMatchObject({ sessions: left, notice: 'deletionUnsaved' });
    copyIn(store).mend();
    await wait(5000);
    expect([logbook.getState().notice, (await relaunch(store)).sessions]).toEqual([null, left]);
  });
});

describe.each([
  ['throws', fail],
  ['hangs', hang],
])('a spare that %s', (_, fault) => {
  test.each(['read', 'write'])('on a %s holds nothing up, and catches up later', async (access) => {
    const store = await played();
    store.spare.faults[access] = fault;
    const { logbook } = await relaunch(store);
    await fly(logbook, third);
    expect(flightsIn(store)).toEqual([first, second, third]);
    await wait(20_000);
    expect([logbook.getState().notice, flightsIn(store.spare)]).toEqual([null, [first, second]]);
    store.spare.mend();
    await wait(7000);
    expect(flightsIn(store.spare)).toEqual([first, second, third]);
  });

  test('on a read is not overwritten, and restores a lost main copy once it is read', async () => {
    const store = await played();
    store.items.delete('sessions');
    store.spare.faults.read = fault;
    const { logbook } = await relaunch(store);
    await fly(logbook, third);
    store.spare.mend();
    await wait(7000);
    expect(logbook.getState().sessions).toEqual([third, second, first]);
    expect(flightsIn(store)).toHaveLength(3);
  });

  test.each(DELETIONS)('on a read restores nothing that %s removed', async (deletion, left) => {
    const store = await played();
    store.spare.faults.read = fault;
    const { logbook } = await relaunch(store);
    void logbook[deletion](first.id);
    await wait(9000);
    expect(logbook.getState().notice).toBe(deletion === 'reset' ? null : 'deletionUnsaved');
    store.spare.mend();
    await wait(7000);
    expect(logbook.getState()).toMatchObject({ sessions: left, notice: null });
    expect(copiesIn(store)).toEqual(both(left));
  });
});

test('a deletion also removes a later save that only an unread spare has', async () => {
  const store = await played();
  store.items.set('sessions', JSON.stringify([first, active(second, { durationSec: 20 })]));
  store.spare.faults.read = fail;
  await (await relaunch(store)).logbook.deleteSession(second.id);
  store.spare.mend();
  await wait(5000);
  expect(copiesIn(store)).toEqual(both([first]));
});

test('a launch waits for the spare, so that a lost history never shows as empty', async () => {
  const store = await played();
  store.items.delete('sessions');
  store.spare.faults.read = after(500);
  expect((await relaunch(store)).atOpening.sessions).toEqual([second, first]);
});

test('the spare keeps a flight that was flown while the main copy could not be read', async () => {
  const store = await played();
  store.faults.read = fail;
  await fly((await relaunch(store)).logbook, third);
  expect(copiesIn(store)).toEqual([
    [first, second],
    [first, second, third],
  ]);
});

test('the spare is not written in flight, even when it is behind', async () => {
  const store = storing([first]);
  store.spare.faults.write = fail;
  const { logbook } = await launch(store);
  const write = (store.spare.faults.write = jest.fn());
  await logbook.saveSession(active(second));
  await logbook.changeSettings({ tutorialSeen: true });
  await wait(60_000);
  expect(write).not.toHaveBeenCalled();
  await logbook.saveSession(second);
  expect([write.mock.calls.length, flightsIn(store.spare)]).toEqual([1, [first, second]]);
});
