import '@test/phone/nativeLibraries';

import { screen } from '@testing-library/react-native';
import * as font from 'expo-font';

import { BUNDLED_CATALOG } from '@/modules/catalog/catalog';
import * as graphics from '@/modules/render/graphics';
import { player } from '@test/phone/player';
import { settle } from '@test/phone/settle';
import { takeOff, withSmallSky } from '@test/phone/takeOff';
import { manySessions } from '@test/sessions';
import { hang } from '@test/stores';

const NO_STARS = 'Star data could not be loaded — reinstall the app';
const NO_GRAPHICS = 'The graphics could not be loaded — restart the game';
const muteErrors = () => jest.spyOn(console, 'error').mockImplementation(() => undefined);
const fly = () => screen.getByRole('button', { name: 'Fly' });
const wait = (ms) => settle(() => jest.advanceTimersByTimeAsync(ms));

beforeEach(withSmallSky);

describe('launching', () => {
  beforeEach(() =>
    jest.useFakeTimers({ doNotFake: ['setImmediate', 'queueMicrotask', 'nextTick'] }),
  );
  afterEach(() => jest.useRealTimers());

  const breakCatalog = () =>
    jest.replaceProperty(BUNDLED_CATALOG, 'counts', { stars: 10, named: 3 });
  const breakImage = () =>
    jest.spyOn(graphics, 'loadGraphics').mockRejectedValue(new Error('Not a PNG.'));
  const hangImage = () => jest.spyOn(graphics, 'loadGraphics').mockImplementation(hang);
  const hangCatalog = () => BUNDLED_CATALOG.read.mockImplementation(hang);

  test.each([
    ['the wrong counts', [breakCatalog], NO_STARS, 'names 2 stars, not 3'],
    ['a catalog that does not answer', [hangCatalog], NO_STARS, 'timed out'],
    ['an image that fails', [breakImage], NO_GRAPHICS, 'Not a PNG.'],
    ['neither the catalog nor the images', [breakCatalog, hangImage], NO_STARS, 'timed out'],
  ])('with %s disables Fly, says why and logs the cause', async (_, faults, message, cause) => {
    faults.forEach((inject) => inject());
    const log = muteErrors();
    await player.launch();
    await wait(10_000);
    expect(screen.getByRole('alert')).toHaveTextContent(message);
    expect(log.mock.calls.join()).toContain(cause);
    expect(fly()).toBeDisabled();
    expect(fly()).toHaveStyle({ backgroundColor: '#05060f' });
  });

  test('with an image that does not answer says so, and flies if it comes after all', async () => {
    const loaded = await graphics.loadGraphics();
    let answer;
    muteErrors();
    jest
      .spyOn(graphics, 'loadGraphics')
      .mockReturnValue(new Promise((resolve) => (answer = resolve)));
    await player.launch();
    await wait(10_000);
    expect(screen.getByText(NO_GRAPHICS)).toBeOnTheScreen();
    await settle(() => answer(loaded));
    expect(screen.queryByRole('alert')).toBeNull();
    expect(fly()).toBeEnabled();
  });

  test('with a late catalog and a failed image, blames the image once the catalog comes', async () => {
    const stars = await BUNDLED_CATALOG.read();
    let answer;
    muteErrors();
    breakImage();
    BUNDLED_CATALOG.read.mockReturnValue(new Promise((resolve) => (answer = resolve)));
    await player.launch();
    await wait(10_000);
    await settle(() => answer(stars));
    expect(screen.getByRole('alert')).toHaveTextContent(NO_GRAPHICS);
  });

  test('with a store and fonts that do not answer carries on within 3 s, and tells the truth', async () => {
    jest.spyOn(font, 'loadAsync').mockImplementation(hang);
    await player.launch({}, { sessions: manySessions(2), faults: { read: hang } });
    await wait(3000);
    expect(fly()).toBeEnabled();
    expect(screen.getByRole('alert')).toHaveTextContent(/history won't be saved/);
    await player.tap('History');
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
