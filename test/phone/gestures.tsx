jest.mock('react-native-gesture-handler', () => {
  const { cloneElement, createElement } = jest.requireActual('react');
  const { FlatList, View } = jest.requireActual('react-native');
  const { device } = jest.requireActual('./device');
  return {
    ...jest.requireActual('react-native-gesture-handler/src/PointerType'),
    FlatList: (props) => createElement('ScrollGesture', null, createElement(FlatList, props)),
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

jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () => {
  const { createElement, useImperativeHandle } = jest.requireActual('react');
  return function Swipeable({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ close: props.onSwipeableClose }));
    return createElement('Swipeable', props);
  };
});
