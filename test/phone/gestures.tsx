jest.mock('react-native-gesture-handler', () => {
  const { cloneElement, createElement } = jest.requireActual('react');
  const { FlatList } = jest.requireActual('react-native');
  const { device } = jest.requireActual('./device');
  return {
    ...jest.requireActual('react-native-gesture-handler/src/PointerType'),
    FlatList: (props) =>
      createElement(
        'ScrollGesture',
        { style: { display: 'contents' } },
        createElement(FlatList, props),
      ),
    GestureHandlerRootView: (props) =>
      createElement('GestureRoot', { style: { flex: 1 }, ...props }),
    useTapGesture: (config) => ({ tap: config }),
    usePanGesture: (config) => ({ pan: config }),
    GestureDetector({ gesture, children }) {
      const { testID } = children.props;
      if (gesture.pan && testID) device.pans[testID] = gesture.pan;
      return cloneElement(children, gesture);
    },
  };
});

// A swiped row slides back at once.
jest.requireMock('react-native-reanimated').withTiming = (value) => value;
