import { createContext, use, useEffect, useMemo, useState } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';

import { ASSET_PATIENCE_MS } from '@/constants/launch';
import { BUNDLED_CATALOG } from '@/modules/catalog/bundledCatalog';
import { loadCatalog } from '@/modules/catalog/catalog';
import { loadArt } from '@/modules/render/art';
import { buildStage, type Stage } from '@/modules/render/stage';
import { withTimeLimit } from '@/modules/time/withTimeLimit';

interface Sky {
  readonly status: 'loading' | 'ready' | 'failed';
  /** For worklets only. It is built once the status is ready. */
  readonly stage: SharedValue<Stage | null>;
}

export const SkyContext = createContext<Sky | null>(null);

/** Sends the catalog to the UI runtime, once. A file that is merely late still makes it ready. */
export function useLoadedSky(): Sky {
  const stage = useSharedValue<Stage | null>(null);
  const [status, setStatus] = useState<Sky['status']>('loading');

  useEffect(() => {
    const load = async (): Promise<void> => {
      const [loaded, art] = await Promise.all([loadCatalog(BUNDLED_CATALOG), loadArt()]);
      if ('error' in loaded) throw loaded.error;
      const { catalog } = loaded;
      scheduleOnUI(() => {
        try {
          stage.set(buildStage(catalog, art));
          scheduleOnRN(setStatus, 'ready');
        } catch {
          scheduleOnRN(setStatus, 'failed');
        }
      });
    };
    // On Android, Skia's loader never settles after a failed read.
    withTimeLimit(ASSET_PATIENCE_MS, load()).catch(() => setStatus('failed'));
  }, [stage]);

  return useMemo(() => ({ status, stage }), [status, stage]);
}

export function useSky(): Sky {
  return use(SkyContext)!;
}
