import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { BUNDLED_CATALOG } from '@/modules/catalog/bundledCatalog';
import { FIXTURE_SOURCE } from '@test/catalogs';
import { device } from '@test/phone/device';
import { listeners, player } from '@test/phone/player';

const heard = (sound) => device.log.filter((entry) => entry === sound).length;
const isPaused = () => screen.queryByRole('button', { name: 'Resume' }) !== null;
const activity = () => ({
  frameCallbacks: device.frameCallbacks.size,
  awakeLocks: device.awakeLocks,
  audible: Object.values(device.players).filter(({ isPlaying, volume }) => isPlaying && volume > 0)
    .length,
});
const AT_REST = { frameCallbacks: 0, awakeLocks: 0, audible: 0 };

async function takeOff(settings) {
  await player.launch(settings);
  await player.tap('Fly');
}

beforeEach(() => {
  jest.restoreAllMocks();
  jest.spyOn(Math, 'random').mockReturnValue(0.25);
  jest.spyOn(BUNDLED_CATALOG, 'read').mockImplementation(FIXTURE_SOURCE.read);
  jest.replaceProperty(BUNDLED_CATALOG, 'counts', FIXTURE_SOURCE.counts);
});

test('a catalog with the wrong counts disables Fly, and Home says why', async () => {
  jest.replaceProperty(BUNDLED_CATALOG, 'counts', { stars: 10, named: 3 });
  await player.launch();
  expect(screen.getByText('Star data could not be loaded — reinstall the app')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Fly' })).toBeDisabled();
});

describe('touch and navigation', () => {
  test('swiping back is off during a flight', async () => {
    await takeOff();
    const stack = screen.container.queryAll(({ type }) => type === 'RNSScreen');
    expect(stack.at(-1).props.gestureEnabled).toBe(false);
  });

  test('the zones have no slop, and average extra fingers', async () => {
    await takeOff();
    const steady = { minDistance: 0, averageTouches: true };
    expect(device.pans).toMatchObject({ 'steer-zone': steady, 'throttle-zone': steady });
    expect(device.pans['steer-zone']).not.toHaveProperty('maxPointers');
  });

  test("Android's Back pauses, and stays in the flight", async () => {
    await takeOff();
    await player.emit('hardwareBackPress');
    await player.emit('hardwareBackPress');
    expect(isPaused()).toBe(true);
  });

  test('Back from the summary goes Home, never into the ended flight', async () => {
    await takeOff();
    await player.tap('Pause');
    await player.tap('End Session');
    await player.emit('hardwareBackPress');
    expect(screen.getByRole('button', { name: 'Fly' })).toBeOnTheScreen();
    expect(screen.queryByTestId('radar', { includeHiddenElements: true })).toBeNull();
  });

  test('Pause and Resume work with both thumbs down', async () => {
    await takeOff();
    player.drag('throttle-zone', 0, -100);
    player.drag('steer-zone', 40, 0);
    await player.tap('Pause');
    expect(isPaused()).toBe(true);
    await player.tap('Resume');
    expect(isPaused()).toBe(false);
  });

  test.each([
    ['ios', 'change', 'inactive'],
    ['ios', 'change', 'background'],
    ['android', 'blur', undefined],
  ])('on %s, %s %s pauses and saves', async (os, event, state) => {
    await player.launch();
    jest.replaceProperty(Platform, 'OS', os);
    await player.tap('Fly');
    await player.fly(6.2, 200);
    await player.emit(event, state);
    expect(isPaused()).toBe(true);
    expect(await player.stored()).toMatchObject([{ status: 'active', durationSec: 6 }]);
  });
});

describe('sound and haptics', () => {
  test("the player's own music is left playing, and nothing plays in the background", async () => {
    await takeOff();
    const mode = {
      interruptionMode: 'mixWithOthers',
      shouldPlayInBackground: false,
      playsInSilentMode: false,
    };
    expect(Object.values(device.players).map(({ modeWhenMade }) => modeWhenMade)).toEqual([
      mode,
      mode,
      mode,
    ]);
  });

  test('the pitch and volume rise with the throttle', async () => {
    await takeOff({ volume: 0.5 });
    expect(device.players.ambient).toMatchObject({ rate: 0.8, volume: 0.1, loopsWithPitch: true });
    player.drag('throttle-zone', 0, -200);
    await player.fly(0.2);
    expect(device.players.ambient).toMatchObject({ rate: 1.3, volume: 0.4, movesPitch: true });
  });

  test('acceptance 7: each collection chimes, vibrates and puts a new prize on the radar', async () => {
    await takeOff();
    await player.collect(2);
    expect([heard('chime'), heard('medium impact')]).toEqual([2, 2]);
    expect(parseInt(player.radar().slice('Prize '.length), 10)).toBeGreaterThan(35);
  });

  test('with both off, a flight is silent and still', async () => {
    await takeOff({ soundOn: false, hapticsOn: false });
    await player.collect(1);
    player.drag('throttle-zone', 0, -200);
    await player.fly(0.2);
    expect(device.log).toEqual(['frame callback registered']);
  });

  test('a failure of either never blocks a collection', async () => {
    await takeOff();
    device.isBroken = true;
    await player.collect(2);
    expect([heard('chime'), heard('medium impact')]).toEqual([0, 0]);
  });
});

describe('the battery', () => {
  test('nothing runs on the menus, or while paused', async () => {
    await player.launch();
    expect(activity()).toEqual(AT_REST);
    await player.tap('Fly');
    expect(activity()).toEqual({ frameCallbacks: 1, awakeLocks: 1, audible: 1 });
    await player.emit('change', 'background');
    expect(activity()).toEqual(AT_REST);
    expect(device.players.ambient.volume).toBe(0);
    await player.emit('change', 'active');
    await player.tap('End Session');
    expect(activity()).toEqual(AT_REST);
  });

  test('at 120 Hz React renders ten times a second, and the frame callback is registered once', async () => {
    await takeOff();
    player.drag('throttle-zone', 0, -100);
    const before = player.renders;
    await player.fly(2, 1000 / 120);
    expect(player.renders - before).toBeGreaterThan(15);
    expect(player.renders - before).toBeLessThanOrEqual(20);
    expect(heard('frame callback registered')).toBe(1);
  });

  test('fifty flights leave no listener or player behind', async () => {
    await takeOff();
    const listening = listeners.size;
    for (let flight = 0; flight < 50; flight++) {
      await player.fly(0.1);
      await player.tap('Pause');
      await player.tap('End Session');
      await player.tap('Fly Again');
    }
    expect(listeners.size).toBe(listening);
    expect(activity()).toEqual({ frameCallbacks: 1, awakeLocks: 1, audible: 1 });
    expect(Object.keys(device.players)).toHaveLength(3);
  });
});

test('a flight is saved at its start, and then every ten seconds', async () => {
  await takeOff();
  const durations = [];
  for (let look = 0; look < 5; look++) {
    durations.push((await player.stored())[0].durationSec);
    await player.fly(5.5, 500);
  }
  expect(durations).toEqual([0, 0, 10, 10, 20]);
});
