import { useState } from 'react';

import { TapGuard, type Taps } from '@/modules/taps/tapGuard';

/** Every control on every screen shares it. */
export const tapGuard = new TapGuard(() => performance.now());

export function useTaps(): Taps {
  return useState(() => tapGuard.watch())[0];
}
