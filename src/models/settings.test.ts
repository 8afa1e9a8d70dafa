import { DEFAULT_SETTINGS, settingsSchema } from './settings';

test('an invalid setting takes its default and the others are kept', () => {
  expect(settingsSchema.parse({ volume: 7, invertPitch: true })).toEqual({
    ...DEFAULT_SETTINGS,
    invertPitch: true,
  });
});
