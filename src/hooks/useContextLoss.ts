import { useEffect } from 'react';
import { Platform } from 'react-native';

/** Calls the listener whenever a browser takes a canvas's WebGL context away. */
export function useContextLoss(listener: () => void): void {
  useEffect(() => {
    if (Platform.OS !== 'web') return;
    // The event does not bubble, so it is captured.
    document.addEventListener('webglcontextlost', listener, true);
    return () => document.removeEventListener('webglcontextlost', listener, true);
  }, [listener]);
}
