import { useIsFocused, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { AppState, Platform } from 'react-native';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

import { useContextLoss } from './useContextLoss';

export interface Pause {
  readonly isPaused: boolean;
  /** The same, for worklets. */
  readonly isPausedOnUI: SharedValue<boolean>;
  readonly pause: () => void;
  readonly resume: () => void;
}

/** The flight's pause state. Going Back pauses too, as does anything that hides the picture. */
export function usePause(): Pause {
  const [isPaused, setPaused] = useState(false);
  const pause = useCallback(() => setPaused(true), []);
  const resume = useCallback(() => setPaused(false), []);

  const isPausedOnUI = useSharedValue(isPaused);
  useEffect(() => isPausedOnUI.set(isPaused), [isPausedOnUI, isPaused]);

  const isInFront = useIsFocused();
  if (!isInFront && !isPaused) pause();

  // End Session replaces the screen. Any other attempt to leave it pauses.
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

  useContextLoss(pause);

  return { isPaused, isPausedOnUI, pause, resume };
}
