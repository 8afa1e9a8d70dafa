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
