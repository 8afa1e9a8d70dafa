import { screen } from '@testing-library/react-native';
import { useImperativeHandle } from 'react';
import { View } from 'react-native';

import { device } from './device';

jest.mock('react-native-safe-area-context', () => {
  const actual = jest.requireActual('react-native-safe-area-context');
  const initialMetrics = {
    frame: { x: 0, y: 0, width: 390, height: 844 },
    insets: { top: 47, right: 0, bottom: 34, left: 0 },
  };
  return {
    ...actual,
    // Its native view reports a change of size or insets by the event `insetsChange`.
    SafeAreaProvider: (props) => (
      <actual.SafeAreaProvider {...props} testID="window" initialMetrics={initialMetrics} />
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

/**
 * A bar stays hidden for as long as a mounted component asks for that. Hiding Android's navigation
 * bar raises a prompt that takes the focus, each time until the player has confirmed it.
 */
function mockBar(name) {
  const { useEffect } = jest.requireActual('react');
  const { device } = jest.requireActual('./device');
  return function Bar({ hidden }) {
    useEffect(() => {
      if (!hidden) return;
      device.hiddenBars[name]++;
      if (name === 'navigation') device.fullScreenPrompts++;
      return () => void device.hiddenBars[name]--;
    }, [hidden]);
    return null;
  };
}
jest.mock('expo-status-bar', () => ({ StatusBar: mockBar('status') }));
jest.mock('expo-navigation-bar', () => ({ NavigationBar: mockBar('navigation') }));

jest.mock('expo', () => {
  const { device } = jest.requireActual('./device');
  return { ...jest.requireActual('expo'), isRunningInExpoGo: () => device.isExpoGo };
});

/**
 * As on an iPhone. A build asks the top screen, and ignores the StatusBar component. Expo Go obeys
 * the component, and reports the screen's option as an error.
 */
export function isStatusBarHidden() {
  const top = screen.container.queryAll(({ type }) => type === 'RNSScreen').at(-1);
  const { statusBarHidden = false } = top.props;
  if (!device.isExpoGo) return statusBarHidden;
  if (statusBarHidden) throw new Error('UIViewControllerBasedStatusBarAppearance is off.');
  return device.hiddenBars.status > 0;
}

jest.mock('expo-localization', () => {
  const { device } = jest.requireActual('./device');
  return { useCalendars: () => [{ uses24hourClock: device.uses24hourClock }] };
});

// Skia's own stand-in for a canvas is a plain view, which cannot be asked to redraw.
jest.requireMock('@shopify/react-native-skia').Canvas = function Canvas({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ redraw: () => device.redraws++ }));
  return <View testID="canvas" {...props} />;
};
