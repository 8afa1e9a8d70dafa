import pTimeout from 'p-timeout';
import { createContext, use, useCallback, useEffect, useMemo, useState } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';

import { ASSET_TIMEOUT_MS } from '@/constants/launch';
import type { Catalog } from '@/models/catalog';
import { BUNDLED_CATALOG, loadCatalog } from '@/modules/catalog/catalog';
import type { Graphics } from '@/modules/render/drawHelpers';
import { loadGraphics } from '@/modules/render/graphics';
import { buildRenderer, type Renderer } from '@/modules/render/renderer';

import { useGuardedWorklet } from './useGuardedWorklet';

type LoadFailure = 'catalogFailed' | 'graphicsFailed';

interface RendererState {
  readonly status: 'loading' | 'ready' | LoadFailure;
  /** Empty until the status is `ready`. */
  readonly namedStars: Catalog['namedStars'];
  /** For worklets only. It is null until the status is `ready`. */
  readonly renderer: SharedValue<Renderer | null>;
}

export const RendererContext = createContext<RendererState | null>(null);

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

/** Loads the catalog, images and fonts, and builds the renderer from them on the UI runtime, once. */
export function useLoadedRenderer(): RendererState {
  const renderer = useSharedValue<Renderer | null>(null);
  const [status, setStatus] = useState<RendererState['status']>('loading');
  const [namedStars, setNamedStars] = useState<Catalog['namedStars']>([]);

  const build = useCallback(
    (catalog: Catalog, graphics: Graphics) => {
      'worklet';
      renderer.set(buildRenderer(catalog, graphics));
      scheduleOnRN(setStatus, 'ready');
    },
    [renderer],
  );
  const guardedBuild = useGuardedWorklet(build);

  useEffect(() => {
    const catalog = loadBundledCatalog();
    const graphics = loadGraphics();
    onFailure(catalog, () => setStatus('catalogFailed'));
    // If both are missing, the catalog's message stays until the catalog arrives.
    onFailure(graphics, () => catalog.then(() => setStatus('graphicsFailed'), alreadyReported));
    // This has no timeout, so a file that is merely late still makes the sky ready.
    Promise.all([catalog, graphics]).then((files) => {
      setNamedStars(files[0].namedStars);
      scheduleOnUI(guardedBuild, ...files);
    }, alreadyReported);
  }, [guardedBuild]);

  return useMemo(() => ({ status, namedStars, renderer }), [status, namedStars, renderer]);
}

export function useRenderer(): RendererState {
  return use(RendererContext)!;
}
