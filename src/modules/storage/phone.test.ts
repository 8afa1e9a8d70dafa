import '@test/phone/nativeLibraries';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import { active, flightsIn, fly, relaunch, wait } from '@test/logbooks';
import { disk } from '@test/phone/fileSystem';
import { install } from '@test/phone/storage';
import { manySessions, sessionNumber } from '@test/sessions';
import { fail, hang, once, onlyFor } from '@test/stores';

import { spareSlot } from './spare';

const OLD = manySessions(4);
const [flight, next] = [sessionNumber(50), sessionNumber(51)];

function start(faults = {}, fileFaults = {}) {
  AsyncStorage.restart(faults);
  disk.faults = fileFaults;
  return relaunch(AsyncStorage, spareSlot);
}

/** The first launch on a history that has no spare yet. */
function upgrade(os) {
  jest.replaceProperty(Platform, 'OS', os);
  install({ sessions: JSON.stringify(OLD), settings: '{}' });
  return start();
}

test.each([
  ['android', 'deletes a database that fails to open', { open: fail }],
  ['ios', 'drops a key after one failed read', { read: onlyFor('sessions', once(fail)) }],
])('nothing is lost when %s %s', async (os, _, faults) => {
  await upgrade(os);
  const { logbook } = await start(faults, { read: hang });
  expect(await AsyncStorage.getItem('sessions')).toBeNull();
  await fly(logbook, flight);
  expect(flightsIn(AsyncStorage)).toEqual([flight]);
  expect((await start()).sessions).toEqual([flight, ...OLD.toReversed()]);
  expect(flightsIn(AsyncStorage)).toEqual([flight, ...OLD]);
});

test('a write that fails on iOS is made again, although its cache has the value', async () => {
  const { logbook } = await upgrade('ios');
  AsyncStorage.faults.write = once(fail);
  await logbook.saveSession(active(flight));
  expect(await AsyncStorage.getItem('sessions')).toContain(flight.id);
  await wait(5000);
  expect(flightsIn(AsyncStorage)).toEqual([...OLD, active(flight)]);
});

test.each([
  ['android', 'document'],
  ['ios', 'cache'],
])('on %s the spare is in the %s folder, which is not backed up', async (os, folder) => {
  await upgrade(os);
  expect([...disk.files.keys()]).toEqual([`file:///${folder}/sessions-spare.json`]);
});

describe.each([
  ['write', OLD],
  ['move', [...OLD, flight]],
])("when the app is killed during the spare's %s", (call, kept) => {
  beforeEach(async () => {
    const { logbook } = await upgrade('android');
    disk.faults[call] = hang;
    await fly(logbook, flight);
  });

  test('the spare is still whole', async () => {
    expect((await start({ open: fail })).sessions).toEqual(kept.toReversed());
  });

  test('a reset leaves no file behind', async () => {
    await (await start({}, { read: fail })).logbook.reset();
    expect([...disk.files]).toEqual([]);
  });
});

test.each(['android', 'ios'])(
  'on %s, no one or two failed calls change the outcome',
  async (os) => {
    /** Fails the calls with these numbers, and returns how many were made. */
    async function playFailing(...failing) {
      await upgrade(os);
      let calls = 0;
      const call = () => failing.includes(calls++) && fail();
      const faults = { open: call, read: call, write: call, move: call, delete: call };
      for (const [flown, deleted] of [
        [flight, OLD[0]],
        [next, flight],
      ]) {
        const { logbook } = await start(faults, faults);
        await fly(logbook, flown);
        await wait(10_000);
        await logbook.deleteSession(deleted.id);
        await logbook.changeSettings({ soundOn: false });
        await wait(10_000);
        expect([failing, logbook.getState().notice]).toEqual([failing, null]);
      }
      expect([failing, (await start()).sessions]).toEqual([
        failing,
        [next, OLD[3], OLD[2], OLD[1]],
      ]);
      return calls;
    }

    const callCount = await playFailing();
    expect(callCount).toBeGreaterThan(20);
    for (let one = 0; one < callCount; one++) {
      const withRetries = await playFailing(one);
      for (let two = one + 1; two < withRetries; two++) await playFailing(one, two);
    }
  },
);
