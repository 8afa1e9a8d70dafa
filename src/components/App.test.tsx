import '@test/phone/nativeLibraries';

import { screen } from '@testing-library/react-native';
import * as font from 'expo-font';

import { BUNDLED_CATALOG } from '@/modules/catalog/bundledCatalog';
import * as art from '@/modules/render/art';
import { player } from '@test/phone/player';
import { settle } from '@test/phone/settle';
import { takeOff, withSmallSky } from '@test/phone/takeOff';
import { manySessions } from '@test/sessions';
import { fail, hang } from '@test/stores';

const NO_STARS = 'Star data could not be loaded — reinstall the app';
const fly = () => screen.getByRole('button', { name: 'Fly' });
const wait = (ms) => settle(() => jest.advanceTimersByTimeAsync(ms));

beforeEach(withSmallSky);

describe('launching', () => {
  beforeEach(() =>
    jest.useFakeTimers({ doNotFake: ['setImmediate', 'queueMicrotask', 'nextTick'] }),
  );
  afterEach(() => jest.useRealTimers());

  test.each([
    [
      'the wrong counts',
      () => jest.replaceProperty(BUNDLED_CATALOG, 'counts', { stars: 10, named: 3 }),
    ],
    [
      'an image that fails',
      () => jest.spyOn(art, 'loadArt').mockImplementation(async () => fail()),
    ],
    ['a throw while the stage is built', () => jest.spyOn(art, 'loadArt').mockResolvedValue(null)],
  ])('with %s disables Fly, and Home says why', async (_, spoil) => {
    spoil();
    await player.launch();
    expect(screen.getByText(NO_STARS)).toBeOnTheScreen();
    expect(fly()).toBeDisabled();
    expect(fly()).toHaveStyle({ backgroundColor: '#05060f' });
  });

  test('with an image that does not answer says so, and flies if it comes after all', async () => {
    const loaded = await art.loadArt();
    let answer;
    jest.spyOn(art, 'loadArt').mockReturnValue(new Promise((resolve) => (answer = resolve)));
    await player.launch();
    await wait(10_000);
    expect(screen.getByText(NO_STARS)).toBeOnTheScreen();
    await settle(() => answer(loaded));
    expect(screen.queryByText(NO_STARS)).toBeNull();
    expect(fly()).toBeEnabled();
  });

  test('with a store and fonts that do not answer carries on within 3 s, and tells the truth', async () => {
    jest.spyOn(font, 'loadAsync').mockImplementation(hang);
    await player.launch({}, { sessions: manySessions(2), faults: { read: hang } });
    await wait(3000);
    expect(fly()).toBeEnabled();
    await player.tap('History');
    expect(
      screen.getByText(/couldn't be loaded, but they are still on this device/),
    ).toBeOnTheScreen();
    expect(screen.queryByText(/No flights yet/)).toBeNull();
  });
});

describe('a flight is saved', () => {
  test('at its start, at five seconds, and every ten seconds', async () => {
    await takeOff();
    const durations = [];
    for (let look = 0; look < 5; look++) {
      durations.push((await player.stored())[0].durationSec);
      await player.fly(5.5, 500);
    }
    expect(durations).toEqual([0, 5, 10, 10, 20]);
  });

  test('at its first prize, if that comes sooner', async () => {
    await takeOff();
    await player.collect(1);
    expect(player.hud('time')).toBeLessThan(5);
    expect(await player.stored()).toMatchObject([{ prizes: 1 }]);
  });
});
