import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ScreenFacts } from '@/modules/instruments/layout';

/** The size and insets that a flight is laid out in. */
export function useSteadyScreen(): Pick<ScreenFacts, 'size' | 'insets'> {
  return { size: useSafeAreaFrame(), insets: useSafeAreaInsets() };
}
