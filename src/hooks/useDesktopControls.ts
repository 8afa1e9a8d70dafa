import type { SharedValue } from 'react-native-reanimated';

import type { Size } from '@/models/viewport';
import type { TouchState } from '@/modules/flight/touchState';

import type { Pause } from './usePause';

// Keys and the wheel work only in a browser. See the `.web.ts` file.

export const hasMouse = (): boolean => false;

export function useEscapeKey(_onEscape: () => void): void {}

export function useDesktopControls(
  _touchState: SharedValue<TouchState>,
  _pauseControl: Pause,
  _screen: Size,
): void {}
