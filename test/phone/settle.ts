import { act } from '@testing-library/react-native';

/** Does something, and lets both threads and React catch up. */
export const settle = (action) =>
  act(async () => {
    await action();
    await new Promise(setImmediate);
  });
