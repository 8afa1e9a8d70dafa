import { StatusBar } from 'expo-status-bar';
import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { COLORS } from '@/constants/theme';
import { usePreparedSound } from '@/hooks/useFeedback';
import { LogbookContext, useOpenedLogbook, useStored } from '@/hooks/useLogbook';
import { useMenuFonts } from '@/hooks/useMenuFonts';
import { RendererContext, useLoadedRenderer } from '@/hooks/useRenderer';

import { DrawingFailure } from './DrawingFailure';
import { Navigator } from './Navigator';

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: COLORS.background } });

/** Sits inside the error boundary, so that Try Again builds a new renderer. */
function RendererProvider({ children }: PropsWithChildren): ReactElement {
  return <RendererContext value={useLoadedRenderer()}>{children}</RendererContext>;
}

/** A component of its own, so that a change of settings renders nothing else. */
function SoundPreloader(): null {
  usePreparedSound(useStored('settings').soundOn);
  return null;
}

export function App(): ReactElement {
  const areFontsSettled = useMenuFonts();
  const launch = useOpenedLogbook();
  const [hasRetried, setRetried] = useState(false);

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="light" />
      <SafeAreaProvider>
        <ErrorBoundary FallbackComponent={DrawingFailure} onReset={() => setRetried(true)}>
          <RendererProvider>
            {launch && areFontsSettled && (
              <LogbookContext value={launch.logbook}>
                <SoundPreloader />
                <Navigator isFirstLaunch={launch.isFirstLaunch && !hasRetried} />
              </LogbookContext>
            )}
          </RendererProvider>
        </ErrorBoundary>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
