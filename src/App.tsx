import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import { LaunchFailureScreen } from './features/shell/LaunchFailureScreen';
import type { NativeControls } from './platform/native-controls';
import { routeContext } from './route-context';
import type { AppRuntime } from './services/app-runtime';
import { ServicesProvider } from './state/ServicesProvider';
import { NativeControlsContext } from './state/use-native-controls';
import { RuntimeContext } from './state/use-runtime';
import { FONT_SOURCES } from './ui/fonts';
import { colors } from './ui/theme';

void SplashScreen.preventAutoHideAsync();

interface AppProps {
  /** The entry point launches it, because iOS can start the app in the background without a view. */
  runtime: AppRuntime;
  nativeControls: NativeControls;
}

export function App({ runtime, nativeControls }: AppProps): ReactNode {
  const state = useStore(runtime.store);
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  // After a font error, the text renders in the system font.
  const canRender = (areFontsLoaded || fontError !== null) && state.status !== 'loading';

  useEffect(() => {
    if (canRender) SplashScreen.hide();
  }, [canRender]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="light" />
      <RuntimeContext value={runtime}>
        <NativeControlsContext value={nativeControls}>
          {canRender && state.status === 'failed' && (
            <nativeControls.ScreenContainer>
              <LaunchFailureScreen isDiskFull={state.isDiskFull} />
            </nativeControls.ScreenContainer>
          )}
          {canRender && state.status === 'ready' && (
            <ServicesProvider services={state.services}>
              <ExpoRoot context={routeContext} />
            </ServicesProvider>
          )}
        </NativeControlsContext>
      </RuntimeContext>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: colors.background } });
