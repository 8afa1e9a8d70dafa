import { IBMPlexMono_400Regular } from '@expo-google-fonts/ibm-plex-mono/400Regular';
import { IBMPlexMono_600SemiBold } from '@expo-google-fonts/ibm-plex-mono/600SemiBold';
import { loadAsync } from 'expo-font';
import pTimeout from 'p-timeout';
import { useEffect, useState } from 'react';

import { FONT_TIMEOUT_MS } from '@/constants/launch';
import { FONTS } from '@/constants/theme';

const FONT_FILES = {
  [FONTS.regular]: IBMPlexMono_400Regular,
  [FONTS.semibold]: IBMPlexMono_600SemiBold,
};

/** True once the fonts have loaded, failed or timed out. */
export function useMenuFonts(): boolean {
  const [isSettled, setSettled] = useState(false);
  useEffect(() => {
    const settle = (): void => setSettled(true);
    pTimeout(loadAsync(FONT_FILES), { milliseconds: FONT_TIMEOUT_MS }).then(settle, settle);
  }, []);
  return isSettled;
}
