import AsyncStorage from '@react-native-async-storage/async-storage';
import { createContext, use, useEffect, useState, useSyncExternalStore } from 'react';
import { AppState, Platform } from 'react-native';

import { STORE_RETRY_MS } from '@/constants/storage';
import { Logbook, type LogbookState } from '@/modules/storage/logbook';
import { spareSlot } from '@/modules/storage/spare';

export const LogbookContext = createContext<Logbook | null>(null);

interface Launch {
  readonly logbook: Logbook;
  readonly isFirstLaunch: boolean;
}

/** Tries again on a timer, and on leaving the app, which may be the last chance to save. */
function useRetries(logbook: Logbook): void {
  useEffect(() => {
    const retry = (): void => void logbook.sync();
    const timer = setInterval(retry, STORE_RETRY_MS);
    const subscription = AppState.addEventListener('change', retry);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [logbook]);
}

/** Only a browser has other writers. A page in its back-forward cache misses their events. */
function useOtherTabs(logbook: Logbook): void {
  useEffect(() => {
    if (Platform.OS !== 'web') return;
    const onStorage = ({ key }: StorageEvent): void => logbook.reload(key);
    window.addEventListener('storage', onStorage);
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') logbook.reload();
    });
    return () => {
      window.removeEventListener('storage', onStorage);
      subscription.remove();
    };
  }, [logbook]);
}

/** Null until the device's store has been read. */
export function useOpenedLogbook(): Launch | null {
  const [logbook] = useState(() => new Logbook(AsyncStorage, spareSlot));
  const [launch, setLaunch] = useState<Launch | null>(null);
  useEffect(() => {
    void logbook.open().then((opened) => setLaunch({ logbook, ...opened }));
  }, [logbook]);
  // In this order, so that a tab that returns reads before it writes.
  useOtherTabs(logbook);
  useRetries(logbook);
  return launch;
}

export function useLogbook(): Logbook {
  return use(LogbookContext)!;
}

export function useStored<Key extends keyof LogbookState>(key: Key): LogbookState[Key] {
  const { subscribe, getState } = useLogbook();
  return useSyncExternalStore(subscribe, () => getState()[key]);
}
