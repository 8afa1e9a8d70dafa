import AsyncStorage from '@react-native-async-storage/async-storage';
import { createContext, use, useEffect, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { Logbook, type LogbookState } from '@/modules/storage/logbook';

export const LogbookContext = createContext<Logbook | null>(null);

interface Launch {
  readonly logbook: Logbook;
  readonly isFirstLaunch: boolean;
}

/** Null until the device's store has been read. */
export function useOpenedLogbook(): Launch | null {
  const [launch, setLaunch] = useState<Launch | null>(null);
  useEffect(() => {
    const logbook = new Logbook(AsyncStorage);
    void logbook.open().then((opened) => setLaunch({ logbook, ...opened }));
    // Leaving is the last chance to save, and on returning another tab may have written.
    const subscription = AppState.addEventListener('change', () => void logbook.sync());
    return () => {
      subscription.remove();
      logbook.close();
    };
  }, []);
  return launch;
}

export function useLogbook(): Logbook {
  return use(LogbookContext)!;
}

export function useStored<Key extends keyof LogbookState>(key: Key): LogbookState[Key] {
  const { subscribe, getState } = useLogbook();
  return useSyncExternalStore(subscribe, () => getState()[key]);
}
