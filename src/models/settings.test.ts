import { DEFAULT_SETTINGS } from '@/constants/settings';

import { settingsSchema } from './settings';

test('an invalid setting takes its default and the others are kept', () => {
  expect(settingsSchema.parse({ volume: 7, invertPitch: true })).toEqual({
    ...DEFAULT_SETTINGS,
    invertPitch: true,
  });
});
