import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { APP_NAME } from '@/constants/texts';
import { COLORS } from '@/constants/theme';
import { tapGuard } from '@/modules/taps/tapGuard';

import type { Routes } from './routes';
import { FlightScreen } from './screens/FlightScreen';
import { HistoryScreen } from './screens/HistoryScreen';
import { HomeScreen } from './screens/HomeScreen';
import { HowToPlayScreen } from './screens/HowToPlayScreen';
import { SessionDetailScreen } from './screens/SessionDetailScreen';
import { SettingsScreen } from './screens/SettingsScreen';
import { SummaryScreen } from './screens/SummaryScreen';

const Stack = createNativeStackNavigator<Routes>();

const THEME: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: COLORS.background },
};
const FIRST_LAUNCH = { routes: [{ name: 'Home' }, { name: 'HowToPlay' }] };
const FLIGHT_OPTIONS: NativeStackNavigationOptions = {
  // On iOS, steering right would be the swipe that goes back.
  gestureEnabled: false,
  autoHideHomeIndicator: true,
  animation: 'fade',
};

export function Navigator({ isFirstLaunch }: { readonly isFirstLaunch: boolean }): ReactElement {
  return (
    <NavigationContainer
      theme={THEME}
      initialState={isFirstLaunch ? FIRST_LAUNCH : undefined}
      onStateChange={tapGuard.noteViewChange}
      documentTitle={{ formatter: () => APP_NAME }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen name="HowToPlay" component={HowToPlayScreen} />
        <Stack.Screen name="Flight" component={FlightScreen} options={FLIGHT_OPTIONS} />
        <Stack.Screen name="Summary" component={SummaryScreen} />
        <Stack.Screen name="History" component={HistoryScreen} />
        <Stack.Screen name="SessionDetail" component={SessionDetailScreen} />
        {/* The swipe starts at the edge only, or dragging a slider right could be taken for it. */}
        <Stack.Screen
          name="Settings"
          component={SettingsScreen}
          options={{ fullScreenGestureEnabled: false }}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
