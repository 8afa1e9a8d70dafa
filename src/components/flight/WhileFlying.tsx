import { useKeepAwake } from 'expo-keep-awake';
import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';

/**
 * Holds the screen on, and the system's bars out of a thumb's way, for as long as it is mounted.
 * A pause brings the bars back, since that is when a player wants the clock or the Home button.
 */
export function WhileFlying(): ReactElement {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return (
    <>
      <StatusBar hidden style="light" />
      <NavigationBar hidden />
    </>
  );
}
