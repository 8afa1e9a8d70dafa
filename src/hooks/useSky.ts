import { createContext, use, useEffect, useMemo, useState } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

import { BUNDLED_CATALOG } from '@/modules/catalog/bundledCatalog';
import { loadCatalog } from '@/modules/catalog/catalog';
import { loadArt } from '@/modules/render/art';
import { buildStage, type Stage } from '@/modules/render/stage';

interface Sky {
  readonly status: 'loading' | 'ready' | 'failed';
  /** For worklets only. Any that is scheduled once the status is ready finds the stage built. */
  readonly stage: SharedValue<Stage | null>;
}

export const SkyContext = createContext<Sky | null>(null);

/** Sends the catalog to the UI runtime, once, and does not wait for it to be indexed there. */
export function useLoadedSky(): Sky {
  const stage = useSharedValue<Stage | null>(null);
  const [status, setStatus] = useState<Sky['status']>('loading');

  useEffect(() => {
    const load = async (): Promise<Sky['status']> => {
      const [loaded, art] = await Promise.all([loadCatalog(BUNDLED_CATALOG), loadArt()]);
      if ('error' in loaded) return 'failed';
      const { catalog } = loaded;
      scheduleOnUI(() => {
        stage.set(buildStage(catalog, art));
      });
      return 'ready';
    };
    load().then(setStatus, () => setStatus('failed'));
  }, [stage]);

  return useMemo(() => ({ status, stage }), [status, stage]);
}

export function useSky(): Sky {
  return use(SkyContext)!;
}
