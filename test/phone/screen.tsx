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
