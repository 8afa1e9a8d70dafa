import { durationText, prizesText } from './format';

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
