import '@test/phone/nativeLibraries';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { listeners, player } from '@test/phone/player';
import { settle } from '@test/phone/settle';
import { isPaused, takeOff, withSmallSky } from '@test/phone/takeOff';
import { fail } from '@test/stores';

beforeEach(withSmallSky);

/** Steers on the spot, which flies no distance, and returns how long it took. */
async function aimAtThePrize() {
  let seconds = 0;
  for (; !player.radar().includes('on course'); seconds += 0.125) {
    const { right, up } = player.bearing();
    player.drag('steer-zone', 4 * right, -4 * up);
    await player.fly(0.125, 125);
  }
  player.lift('steer-zone');
  return seconds;
}

test('one flight of varied speed is stored, and summed up, with the exact figures', async () => {
  jest.useFakeTimers({
    now: new Date('2031-03-04T05:06:07Z'),
    doNotFake: [
      'nextTick',
      'queueMicrotask',
      'setImmediate',
      'setTimeout',
      'clearTimeout',
      'performance',
    ],
  });
  await takeOff();
  await player.fly(0.125, 125);
  const aimingSec = await aimAtThePrize();
  await player.fly(3 - aimingSec, 125);

  // Throttles of 0.5, 0.9 and 0.2 are 12.5, 40.5 and 2 pc/s. The prize is 40 pc ahead.
  for (const [upPt, seconds] of [
    [100, 2],
    [180, 1.5],
    [40, 3.25],
  ]) {
    player.drag('throttle-zone', 0, -upPt);
    await player.fly(seconds, 25);
  }
  player.lift('throttle-zone');
  jest.setSystemTime(new Date('2031-03-04T05:06:30Z'));
  await player.tap('Pause');
  await player.tap('End Session');
  jest.useRealTimers();

  expect(await player.stored()).toEqual([
    {
      id: expect.stringMatching(/^[\da-f-]{36}$/),
      startedAt: '2031-03-04T05:06:07.000Z',
      endedAt: '2031-03-04T05:06:30.000Z',
      status: 'completed',
      durationSec: 9,
      prizes: 1,
      distancePc: 25 + 60.75 + 6.5,
      topSpeedPc: 40.5,
      warpSec: 1.5,
      namedStarsPassed: ['Sirius'],
    },
  ]);
  for (const [name, value] of [
    ['Duration', '9 seconds'],
    ['Prizes', '1'],
    ['Distance flown', '92.3 pc'],
    ['Top speed', '40.5 pc/s'],
    ['Warp time', '1.5 s'],
    ['Named stars passed', '1'],
  ]) {
    expect(screen.getByText(name).parent).toHaveTextContent(name + value);
  }
});

test('each prize is saved as it is collected', async () => {
  await takeOff();
  for (const prizes of [1, 2, 3, 4]) {
    await player.collect(prizes);
    expect(await player.stored()).toMatchObject([{ prizes }]);
  }
});

test('leaving the app saves the flight before React renders again', async () => {
  await takeOff();
  await player.fly(9.5, 500);
  await settle(async () => {
    listeners.forEach(({ event, handle }) => event === 'change' && handle('background'));
    await new Promise(setImmediate);
    expect([isPaused(), await player.stored()]).toMatchObject([false, [{ durationSec: 9 }]]);
  });
});

test('leaving does not bring back a paused flight that another tab has deleted', async () => {
  await takeOff();
  await player.fly(6, 500);
  await player.tap('Pause');
  AsyncStorage.items.set('sessions', '[]');
  await player.emit('change', 'background');
  expect(await player.stored()).toEqual([]);
});

test.each(['background', 'active'])(
  'a failed save is retried when the app becomes %s',
  async (state) => {
    await player.launch({}, { faults: { write: fail } });
    await player.tap('Fly');
    await player.fly(6, 500);
    await player.tap('Pause');
    expect(screen.getByText(/will keep trying/)).toBeOnTheScreen();
    await player.tap('End Session');
    AsyncStorage.mend();
    await player.emit('change', state);
    expect(await player.stored()).toMatchObject([{ status: 'completed' }]);
    expect(screen.queryByText(/will keep trying/)).toBeNull();
  },
);
