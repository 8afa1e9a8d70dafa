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
