import '@test/phone/nativeLibraries';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { MESSAGES, STORAGE_NOTICES } from '@/constants/texts';
import { player } from '@test/phone/player';
import { settle } from '@test/phone/settle';
import { withSmallSky } from '@test/phone/takeOff';
import { fullHistory, manySessions } from '@test/sessions';
import { fail, once, onlyFor } from '@test/stores';

const totals = () =>
  screen.getAllByTestId(/^(total|best|named)-/).map(({ children }) => children.join(''));

beforeEach(withSmallSky);
afterEach(() => jest.useRealTimers());

test('every flight is restored after Android deletes its database', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await player.launch({}, { sessions: manySessions(50) });
  await player.tap('Fly');
  await player.fly(6, 500);
  await player.tap('Pause');
  await player.tap('End Session');
  const before = await player.stored();
  await screen.unmount();

  await player.open({ open: fail });
  await player.tap('Got it');
  expect([totals()[1], await player.stored()]).toEqual(['51', before]);
});

test('after a failed read on iOS, Home shows dashes until the retry restores every flight', async () => {
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'queueMicrotask', 'nextTick'] });
  await player.launch({}, { sessions: manySessions(50) });
  await screen.unmount();

  await player.open({ read: onlyFor('sessions', once(fail)) });
  expect(totals()).toEqual(['—', '—', '—', '— of 392']);
  expect(screen.getByRole('alert')).toHaveTextContent(STORAGE_NOTICES.historyUnread);
  expect(screen.queryByText(/your|earlier/i)).toBeNull();
  await settle(() => jest.advanceTimersByTimeAsync(5000));
  expect([totals(), screen.queryByRole('alert')]).toEqual([['150', '50', '3', '16 of 392'], null]);
});

test('a phone reads nothing on returning to the app', async () => {
  await player.launch();
  AsyncStorage.faults.read = jest.fn();
  await player.emit('change', 'active');
  expect(AsyncStorage.faults.read).not.toHaveBeenCalled();
});

test.each([
  [0.9, MESSAGES.historyNearlyFull],
  [1, STORAGE_NOTICES.historyFull],
])('with %d of the room used, Home says: %s', async (share, warning) => {
  await player.launch({}, { sessions: fullHistory(share) });
  expect(screen.getByRole('alert')).toHaveTextContent(warning);
});
