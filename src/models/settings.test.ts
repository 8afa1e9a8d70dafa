import { DEFAULT_SETTINGS } from '@/constants/settings';

import { parseSettings } from './settings';

test('an invalid setting takes its default and the others are kept', () => {
  expect(parseSettings('{"volume":7,"invertPitch":true}')).toEqual({
    ...DEFAULT_SETTINGS,
    invertPitch: true,
  });
});
