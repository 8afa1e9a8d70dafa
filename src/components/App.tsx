import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { COLORS } from '@/constants/theme';
import { usePreparedSound } from '@/hooks/useFeedback';
import { LogbookContext, useOpenedLogbook } from '@/hooks/useLogbook';
import { useMenuFonts } from '@/hooks/useMenuFonts';
import { SkyContext, useLoadedSky } from '@/hooks/useSky';

import { Navigator } from './Navigator';

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: COLORS.background } });

export function App(): ReactElement {
  const areFontsSettled = useMenuFonts();
  const launch = useOpenedLogbook();
  const sky = useLoadedSky();
  usePreparedSound();

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="light" />
      <SafeAreaProvider>
        {launch && areFontsSettled && (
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
