import { useLayoutEffect, useState } from 'react';

import { TapGuard, type Taps } from '@/modules/taps/tapGuard';

/** Every control on every screen shares it. */
export const tapGuard = new TapGuard(() => performance.now());

export function useTaps(isUrgent?: boolean): Taps {
  return useState(() => tapGuard.watch(isUrgent))[0];
}

/** For whatever covers a screen: its coming and its going are changes of view. */
export function useCovering(): void {
  useLayoutEffect(() => {
    tapGuard.noteViewChange();
    return tapGuard.noteViewChange;
  }, []);
}
