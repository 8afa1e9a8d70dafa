import { dateText, durationText, prizesText } from './format';

test.each([
  ['2026-03-07T00:05', '7 Mar 2026, 00:05', '7 Mar 2026, 12:05 AM'],
  ['2026-03-07T21:40', '7 Mar 2026, 21:40', '7 Mar 2026, 9:40 PM'],
])('%s reads "%s" or "%s"', (local, in24Hours, in12Hours) => {
  expect([dateText(local, true), dateText(local, false)]).toEqual([in24Hours, in12Hours]);
});

test.each([
  [0, '0 seconds'],
  [61, '1 minute 1 second'],
  [3600, '1 hour'],
  [90_005, '25 hours 5 seconds'],
])('%d seconds reads "%s"', (seconds, text) => {
  expect(durationText(seconds)).toBe(text);
});

test('prizes read as a player expects', () => {
  expect([0, 1, 2].map(prizesText)).toEqual(['0 prizes', '1 prize', '2 prizes']);
});
