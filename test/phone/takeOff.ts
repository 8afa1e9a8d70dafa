import { screen } from '@testing-library/react-native';

import { BUNDLED_CATALOG } from '@/modules/catalog/catalog';

import { FIXTURE_SOURCE } from '../catalogs';

import { device } from './device';
import { player } from './player';

export const heard = (sound) => device.log.filter((entry) => entry === sound).length;
export const isPaused = () => screen.queryByRole('button', { name: 'Resume' }) !== null;

export async function takeOff(settings) {
  await player.launch(settings);
  await player.tap('Fly');
}

/** Ten stars, and the same prizes in every flight. */
export function withSmallSky() {
  jest.restoreAllMocks();
  jest.spyOn(Math, 'random').mockReturnValue(0.25);
  jest.spyOn(BUNDLED_CATALOG, 'read').mockImplementation(FIXTURE_SOURCE.read);
  jest.replaceProperty(BUNDLED_CATALOG, 'counts', FIXTURE_SOURCE.counts);
}
