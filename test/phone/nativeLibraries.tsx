// Import this before the app. It swaps each library that has native code for a stand-in, written
// from what that library's source does on a phone.

jest.mock('react-native-worklets', () => jest.requireActual('./uiRuntime'));

jest.mock('react-native-reanimated', () => {
  const { useEffect, useState } = jest.requireActual('react');
  const { device } = jest.requireActual('./device');
  const { makeSharedValue, toUI } = jest.requireActual('./uiRuntime');
  return {
    useReducedMotion: () => false,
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

jest.mock('react-native-gesture-handler', () => {
  const { cloneElement } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  const { device } = jest.requireActual('./device');
  return {
    GestureHandlerRootView: View,
    useTapGesture: (config) => ({ tap: config }),
    usePanGesture: (config) => config,
    GestureDetector({ gesture, children }) {
      if (gesture.tap) return cloneElement(children, gesture);
      device.pans[children.props.testID] = gesture;
      return children;
    },
  };
});

jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () => 'Swipeable');

jest.mock('react-native-safe-area-context', () => {
  const actual = jest.requireActual('react-native-safe-area-context');
  const initialMetrics = {
    frame: { x: 0, y: 0, width: 390, height: 844 },
    insets: { top: 47, right: 0, bottom: 34, left: 0 },
  };
  return {
    ...actual,
    SafeAreaProvider: (props) => (
      <actual.SafeAreaProvider {...props} initialMetrics={initialMetrics} />
    ),
  };
});

jest.mock('expo-audio', () => {
  const { device } = jest.requireActual('./device');
  const failIfBroken = () => {
    if (device.isBroken) throw new Error('No audio device.');
  };
  return {
    setAudioModeAsync: async (mode) => void (device.audioMode = mode),
    createAudioPlayer(name) {
      if (device.players[name]) throw new Error(`A second player for ${name}.`);
      const player = {
        modeWhenMade: device.audioMode,
        shouldCorrectPitch: true,
        volume: 1,
        setPlaybackRate: (rate) =>
          Object.assign(player, { rate, movesPitch: !player.shouldCorrectPitch }),
        // The looped copy of a sound keeps the pitch setting that it had when looping began.
        set loop(isLooping) {
          player.loopsWithPitch = isLooping && player.movesPitch;
        },
        seekTo: async () => void (player.hasEnded = false),
        pause: () => void (player.isPlaying = false),
        play() {
          failIfBroken();
          if (!player.hasEnded) device.log.push(name);
          Object.assign(player, { isPlaying: true, hasEnded: name !== 'ambient' });
        },
      };
      return (device.players[name] = player);
    },
  };
});
jest.mock('@assets/sounds/ambient.wav', () => 'ambient');
jest.mock('@assets/sounds/chime.wav', () => 'chime');
jest.mock('@assets/sounds/warp.wav', () => 'warp');

jest.mock('expo-haptics', () => {
  const { device } = jest.requireActual('./device');
  return {
    ImpactFeedbackStyle: { Medium: 'medium' },
    async impactAsync(style) {
      if (device.isBroken) throw new Error('No vibrator.');
      device.log.push(`${style} impact`);
    },
  };
});

jest.mock('expo-keep-awake', () => {
  const { useEffect } = jest.requireActual('react');
  const { device } = jest.requireActual('./device');
  return {
    useKeepAwake: () =>
      useEffect(() => {
        device.awakeLocks++;
        return () => void device.awakeLocks--;
      }, []),
  };
});

jest.mock('expo-crypto', () => ({ getRandomBytes: jest.requireActual('node:crypto').randomBytes }));
jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@/modules/storage/store').createMemoryStore(),
);
jest.mock('@/modules/render/art', () => ({
  loadArt: async () => jest.requireActual('../drawing').art,
}));
