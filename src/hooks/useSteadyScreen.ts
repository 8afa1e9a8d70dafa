import { useState } from 'react';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import type { LayoutInput } from '@/modules/instruments/layout';

type Screen = Pick<LayoutInput, 'size' | 'insets'>;

const SIDES = ['top', 'right', 'bottom', 'left'] as const;

/** Hiding a bar only shrinks an inset. Turning the phone changes the size, or moves the notch. */
const stillFits = (held: Screen, { size, insets }: Screen): boolean =>
  size.width === held.size.width &&
  size.height === held.size.height &&
  SIDES.every((side) => insets[side] <= held.insets[side]);

/** The size and insets that a flight is laid out in. They stay the same when a system bar hides. */
export function useSteadyScreen(): Screen {
  const current = { size: useSafeAreaFrame(), insets: useSafeAreaInsets() };
  const [held, setHeld] = useState<Screen>(current);
  if (!stillFits(held, current)) setHeld(current);
  return held;
}
