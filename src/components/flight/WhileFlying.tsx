import { useNavigation } from '@react-navigation/native';
import { isRunningInExpoGo } from 'expo';
import { useKeepAwake } from 'expo-keep-awake';
import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect } from 'react';
import { Platform } from 'react-native';

/**
 * Keeps the screen on and hides the system's bars, for as long as it is mounted. A pause brings the
 * bars back, since that is when a player wants the clock or the Home button.
 */
export function WhileFlying(): ReactElement {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  // An iOS build ignores <StatusBar> and obeys the screen's option, which is an error in Expo Go.
  const navigation = useNavigation();
  useEffect(() => {
    if (Platform.OS !== 'ios' || isRunningInExpoGo()) return;
    navigation.setOptions({ statusBarHidden: true });
    return () => navigation.setOptions({ statusBarHidden: false });
  }, [navigation]);

  return (
    <>
      <StatusBar hidden style="light" />
      <NavigationBar hidden />
    </>
  );
}
