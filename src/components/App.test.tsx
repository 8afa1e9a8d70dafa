import { screen } from '@testing-library/react-native';

import { BUNDLED_CATALOG } from '@/modules/catalog/bundledCatalog';
import { player } from '@test/phone/player';
import { takeOff, withSmallSky } from '@test/phone/takeOff';

beforeEach(withSmallSky);

test('a catalog with the wrong counts disables Fly, and Home says why', async () => {
  jest.replaceProperty(BUNDLED_CATALOG, 'counts', { stars: 10, named: 3 });
  await player.launch();
  expect(screen.getByText('Star data could not be loaded — reinstall the app')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Fly' })).toBeDisabled();
});

test('a flight is saved at its start, at five seconds, and every ten seconds', async () => {
  await takeOff();
  const durations = [];
  for (let look = 0; look < 5; look++) {
    durations.push((await player.stored())[0].durationSec);
    await player.fly(5.5, 500);
  }
  expect(durations).toEqual([0, 5, 10, 10, 20]);
});
