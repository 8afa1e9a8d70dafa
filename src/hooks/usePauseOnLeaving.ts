import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { AppState, Platform } from 'react-native';

/** Pauses when the player leaves the app or goes Back. Only being replaced removes the screen. */
export function usePauseOnLeaving(pause: () => void): void {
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
}
