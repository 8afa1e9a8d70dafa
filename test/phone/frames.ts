jest.mock('react-native-worklets', () => jest.requireActual('./uiRuntime'));

jest.mock('react-native-reanimated', () => {
  const { useEffect, useState } = jest.requireActual('react');
  const { device } = jest.requireActual('./device');
  const { makeSharedValue, toUI } = jest.requireActual('./uiRuntime');
  return {
    __esModule: true,
    default: { View: jest.requireActual('react-native').View },
    useReducedMotion: () => device.reducesMotion ?? false,
    useSharedValue: (initial) => useState(() => makeSharedValue(initial))[0],
    useFrameCallback(callback) {
      const [frames] = useState(() => ({
        setActive(isActive) {
          if (!isActive) frames.hasRun = false;
          device.frameCallbacks[isActive ? 'add' : 'delete'](frames);
        },
      }));
      useEffect(() => {
        device.log.push('frame callback registered');
        Object.assign(frames, { run: toUI(callback), hasRun: false });
      }, [callback, frames]);
      useEffect(() => () => frames.setActive(false), [frames]);
      return frames;
    },
  };
});

// The app catches a frame's throw, which must still fail a test that did not expect it.
jest.mock('react-error-boundary', () => {
  const { createElement } = jest.requireActual('react');
  const { ErrorBoundary } = jest.requireActual('react-error-boundary');
  const { device } = jest.requireActual('./device');
  const onError = (error) => device.caughtErrors.push(error);
  return { ErrorBoundary: (props) => createElement(ErrorBoundary, { ...props, onError }) };
});
afterEach(() => expect(jest.requireActual('./device').device.caughtErrors.splice(0)).toEqual([]));
