import { MESSAGES } from '@/constants/texts';

jest.mock('expo', () => ({}));
jest.mock('@shopify/react-native-skia/lib/module/web', () => ({
  LoadSkiaWeb: () => new Promise(() => undefined),
}));

test.each([
  ['from the development server is waited for', true, []],
  ['of a release is reported', false, [MESSAGES.launchFailed]],
])('a slow launch %s', async (_, isDevelopment, expected) => {
  const shown = [];
  global.document = { getElementById: () => ({ append: (text) => shown.push(text) }) };
  jest.replaceProperty(global, '__DEV__', isDevelopment);
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  jest.useFakeTimers();
  jest.isolateModules(() => jest.requireActual('../index.web'));
  await jest.advanceTimersByTimeAsync(600_000);
  expect(shown).toEqual(expected);
});
