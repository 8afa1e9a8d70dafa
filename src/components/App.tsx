import { IBMPlexMono_400Regular } from '@expo-google-fonts/ibm-plex-mono/400Regular';
import { IBMPlexMono_600SemiBold } from '@expo-google-fonts/ibm-plex-mono/600SemiBold';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { COLORS, FONTS } from '@/constants/theme';
import { LogbookContext, useOpenedLogbook } from '@/hooks/useLogbook';
import { SkyContext, useLoadedSky } from '@/hooks/useSky';

import { Navigator } from './Navigator';

const FONT_FILES = {
  [FONTS.regular]: IBMPlexMono_400Regular,
  [FONTS.semibold]: IBMPlexMono_600SemiBold,
};

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: COLORS.background } });

export function App(): ReactElement {
  const [hasFonts, fontError] = useFonts(FONT_FILES);
  const launch = useOpenedLogbook();
  const sky = useLoadedSky();

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="light" />
      <SafeAreaProvider>
        {launch && (hasFonts || fontError) && (
          <LogbookContext value={launch.logbook}>
            <SkyContext value={sky}>
              <Navigator isFirstLaunch={launch.isFirstLaunch} />
            </SkyContext>
          </LogbookContext>
        )}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
