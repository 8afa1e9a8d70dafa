import { useCallback, useEffect, useState } from 'react';
import { scheduleOnRN } from 'react-native-worklets';

/**
 * Wraps a worklet so that what it throws reaches React's error boundary. Uncaught, it would close
 * the app on a phone, and freeze the picture in a browser.
 */
export function useGuardedWorklet<Args extends unknown[]>(
  worklet: (...args: Args) => void,
): (...args: Args) => void {
  const [failure, setFailure] = useState<string | null>(null);

  // Thrown from an effect, so that React first commits the readout that came before the failure.
  useEffect(() => {
    if (failure !== null) throw new Error(failure);
  }, [failure]);

  return useCallback(
    (...args) => {
      'worklet';
      try {
        worklet(...args);
      } catch (error) {
        scheduleOnRN(setFailure, `A worklet threw ${error}\n${(error as Error).stack}`);
      }
    },
    [worklet],
  );
}
