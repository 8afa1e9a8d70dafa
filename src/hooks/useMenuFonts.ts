import { IBMPlexMono_400Regular } from '@expo-google-fonts/ibm-plex-mono/400Regular';
import { IBMPlexMono_600SemiBold } from '@expo-google-fonts/ibm-plex-mono/600SemiBold';
import { loadAsync } from 'expo-font';
import { useEffect, useState } from 'react';

import { FONT_PATIENCE_MS } from '@/constants/launch';
import { FONTS } from '@/constants/theme';
import { withTimeLimit } from '@/modules/time/withTimeLimit';

const FONT_FILES = {
  [FONTS.regular]: IBMPlexMono_400Regular,
  [FONTS.semibold]: IBMPlexMono_600SemiBold,
};

/** True once the fonts have loaded, or have been given up on. */
export function useMenuFonts(): boolean {
  const [isSettled, setSettled] = useState(false);
  useEffect(() => {
    const settle = (): void => setSettled(true);
    withTimeLimit(FONT_PATIENCE_MS, loadAsync(FONT_FILES)).then(settle, settle);
  }, []);
  return isSettled;
}
