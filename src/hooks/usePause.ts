import { useIsFocused, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { AppState, Platform } from 'react-native';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

export interface Pause {
  readonly isPaused: boolean;
  /** The same, for worklets. */
  readonly isPausedOnUI: SharedValue<boolean>;
  readonly pause: () => void;
  readonly resume: () => void;
}

/** The flight's one pause. It also comes on going Back, and whenever anything covers the flight. */
export function usePause(): Pause {
  const [isPaused, setPaused] = useState(false);
  const pause = useCallback(() => setPaused(true), []);
  const resume = useCallback(() => setPaused(false), []);

  const isPausedOnUI = useSharedValue(isPaused);
  useEffect(() => isPausedOnUI.set(isPaused), [isPausedOnUI, isPaused]);

  const isInFront = useIsFocused();
  if (!isInFront && !isPaused) pause();

  // Only being replaced removes the screen.
  const navigation = useNavigation();
  usePreventRemove(true, ({ data: { action } }) => {
    if (action.type === 'REPLACE') navigation.dispatch(action);
    else pause();
  });

  useEffect(() => {
    const subscriptions = [
      AppState.addEventListener('change', (state) => state !== 'active' && pause()),
      // Android's notification shade covers the app without changing its state.
      Platform.OS === 'android' ? AppState.addEventListener('blur', pause) : null,
    ];
    return () => subscriptions.forEach((subscription) => subscription?.remove());
  }, [pause]);

  return { isPaused, isPausedOnUI, pause, resume };
}
