import { readdirSync } from 'node:fs';

import { screen } from '@testing-library/react-native';

import { device } from '@test/phone/device';
import { listeners, player } from '@test/phone/player';
import { settle } from '@test/phone/settle';
import { heard, isPaused, takeOff, withSmallSky } from '@test/phone/takeOff';

const SOUNDS = readdirSync('assets/sounds').map((file) => file.replace('.wav', ''));

const activity = () => ({
  frameCallbacks: device.frameCallbacks.size,
  awakeLocks: device.awakeLocks,
  audible: Object.values(device.players).filter(({ isPlaying, volume }) => isPlaying && volume > 0)
    .length,
});
const AT_REST = { frameCallbacks: 0, awakeLocks: 0, audible: 0 };

beforeEach(withSmallSky);

describe('sound and haptics', () => {
  test('each sound gets its player at launch, before any flight', async () => {
    await player.launch();
    expect(Object.keys(device.players).sort()).toEqual(SOUNDS);
  });

  test("with Sound off, the phone's audio is left alone until Sound is turned on", async () => {
    await takeOff({ soundOn: false });
    await player.collect(1);
    player.lift('throttle-zone');
    for (const button of ['Pause', 'End Session', 'Home', 'Settings']) await player.tap(button);
    expect([device.audioMode, device.players]).toEqual([null, {}]);

    const lift = await player.hold(screen.getByRole('switch', { name: 'Sound' }));
    await lift();
    expect(Object.keys(device.players).sort()).toEqual(SOUNDS);
  });

  test('a pause stops every sound, even if one player throws', async () => {
    await takeOff();
    Object.values(device.players).forEach(({ play }) => play());
    expect(activity().audible).toBe(SOUNDS.length);
    device.players.ambient.pause = () => {
      throw new Error('The player was released.');
    };
    await player.tap('Pause');
    expect(activity()).toEqual(AT_REST);
  });

  test("the player's own music is left playing, and nothing plays in the background", async () => {
    await takeOff();
    const mode = {
      interruptionMode: 'mixWithOthers',
      shouldPlayInBackground: false,
      playsInSilentMode: false,
    };
    expect(Object.values(device.players).map(({ modeWhenMade }) => modeWhenMade)).toEqual(
      SOUNDS.map(() => mode),
    );
  });

  test("the hum's pitch follows the speed, and its volume the throttle", async () => {
    await takeOff({ volume: 0.5 });
    expect(device.players.ambient).toMatchObject({ rate: 0.8, volume: 0.1, loopsWithPitch: true });
    // Half the throttle gives a quarter of the speed.
    player.drag('throttle-zone', 0, -100);
    await player.fly(0.2);
    expect(device.players.ambient).toMatchObject({ rate: 0.925, volume: 0.25 });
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

  test('entering warp makes its sound, and no vibration', async () => {
    await takeOff();
    device.log = [];
    player.drag('throttle-zone', 0, -200);
    await player.fly(0.3);
    expect(device.log).toEqual(['warp']);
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

describe('when the hum stops', () => {
  test('because headphones came out, the flight pauses, and Resume brings it back', async () => {
    await takeOff();
    for (let time = 0; time < 2; time++) {
      await settle(() => device.players.ambient.pause());
      expect([isPaused(), activity()]).toEqual([true, AT_REST]);
      await player.tap('Resume');
      expect([isPaused(), activity().audible]).toEqual([false, 1]);
    }
  });

  test.each([
    ['for a moment at its seam', (ambient) => ambient.report({ playing: false })],
    ['because its player failed', (ambient) => ambient.pause({ isLoaded: false })],
  ])('%s, the flight goes on', async (_, stop) => {
    await takeOff();
    await settle(() => stop(device.players.ambient));
    expect(isPaused()).toBe(false);
  });

  test('or never starts, the flight goes on', async () => {
    await takeOff();
    await player.tap('Pause');
    jest.spyOn(device.players.ambient, 'play').mockImplementation(() => undefined);
    await player.tap('Resume');
    await settle(() => device.players.ambient.report());
    expect(isPaused()).toBe(false);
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
    const createPlayer = jest.spyOn(jest.requireMock('expo-audio'), 'createAudioPlayer');
    for (let flight = 0; flight < 50; flight++) {
      await player.fly(0.1);
      await player.tap('Pause');
      await player.tap('End Session');
      await player.tap('Fly Again');
    }
    expect(listeners.size).toBe(listening);
    expect(activity()).toEqual({ frameCallbacks: 1, awakeLocks: 1, audible: 1 });
    expect(createPlayer).not.toHaveBeenCalled();
  });
});
