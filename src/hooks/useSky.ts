import pTimeout from 'p-timeout';
import { createContext, use, useCallback, useEffect, useMemo, useState } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';

import { ASSET_TIMEOUT_MS } from '@/constants/launch';
import type { Catalog } from '@/models/catalog';
import { BUNDLED_CATALOG } from '@/modules/catalog/bundledCatalog';
import { loadCatalog } from '@/modules/catalog/catalog';
import { loadArt } from '@/modules/render/art';
import type { Art } from '@/modules/render/kit';
import { buildStage, type Stage } from '@/modules/render/stage';

import { useGuardedWorklet } from './useGuardedWorklet';

type LoadFailure = 'catalogFailed' | 'graphicsFailed';

interface SkyResources {
  readonly status: 'loading' | 'ready' | LoadFailure;
  /** For worklets only. It is null until the status is `ready`. */
  readonly stage: SharedValue<Stage | null>;
}

export const SkyContext = createContext<SkyResources | null>(null);

async function loadBundledCatalog(): Promise<Catalog> {
  const result = await loadCatalog(BUNDLED_CATALOG);
  if ('error' in result) throw result.error;
  return result.catalog;
}

/** A timeout counts as a failure, since on Android Skia's loader never settles after a failed read. */
function onFailure(loading: Promise<unknown>, report: () => void): void {
  pTimeout(loading, { milliseconds: ASSET_TIMEOUT_MS }).catch((cause) => {
    console.error(cause);
    report();
  });
}

const alreadyReported = (): void => undefined;

/** Loads the catalog, images and fonts, and builds the stage from them on the UI runtime, once. */
export function useLoadedSky(): SkyResources {
  const stage = useSharedValue<Stage | null>(null);
  const [status, setStatus] = useState<SkyResources['status']>('loading');

  const build = useCallback(
    (catalog: Catalog, art: Art) => {
      'worklet';
      stage.set(buildStage(catalog, art));
      scheduleOnRN(setStatus, 'ready');
    },
    [stage],
  );
  const guardedBuild = useGuardedWorklet(build);

  useEffect(() => {
    const catalog = loadBundledCatalog();
    const art = loadArt();
    onFailure(catalog, () => setStatus('catalogFailed'));
    // If both are missing, the catalog's message stays until the catalog arrives.
    onFailure(art, () => catalog.then(() => setStatus('graphicsFailed'), alreadyReported));
    // This has no timeout, so a file that is merely late still makes the sky ready.
    Promise.all([catalog, art]).then(
      (files) => scheduleOnUI(guardedBuild, ...files),
      alreadyReported,
    );
  }, [guardedBuild]);

  return useMemo(() => ({ status, stage }), [status, stage]);
}

export function useSky(): SkyResources {
  return use(SkyContext)!;
}
