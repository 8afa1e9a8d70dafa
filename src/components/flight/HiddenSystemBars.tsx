import { useNavigation } from '@react-navigation/native';
import { isRunningInExpoGo } from 'expo';
import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect } from 'react';
import { Platform } from 'react-native';

/**
 * Hides the system's bars for as long as it is mounted. It must stay mounted through a pause: on
 * Android, hiding them again would raise the "Viewing full screen" prompt, which pauses the flight.
 */
export function HiddenSystemBars(): ReactElement {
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
