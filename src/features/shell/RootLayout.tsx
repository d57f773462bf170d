import { DarkTheme, Stack, ThemeProvider } from 'expo-router';
import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { ToastHost } from './ToastHost';
import { useNativeControls } from '../../state/use-native-controls';
import { useSettings } from '../../state/use-settings';
import { colors, motion } from '../../ui/theme';

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.background },
};

const PUSHED_ROUTES = ['recipe/[id]', 'night/[id]', 'reports', 'report/[id]', 'settings'];
const SHEET_ROUTES = ['sound', 'alarm', 'readiness', 'privacy'];

export function RootLayout(): ReactNode {
  const { ScreenContainer } = useNativeControls();
  return (
    <ThemeProvider value={NAVIGATION_THEME}>
      <ScreenContainer>
        <RootStack />
        <ToastHost />
      </ScreenContainer>
    </ThemeProvider>
  );
}

function RootStack(): ReactNode {
  const { SheetContainer } = useNativeControls();
  const { isOnboarded } = useSettings();
  const isMotionReduced = useReducedMotion();

  return (
    <Stack
      screenOptions={{
        headerShown: false,
        animation: isMotionReduced ? 'fade' : 'default',
        animationDuration: motion.crossFadeMs,
      }}
      screenLayout={({ route, children }) =>
        SHEET_ROUTES.includes(route.name) ? <SheetContainer>{children}</SheetContainer> : children
      }
    >
      <Stack.Protected guard={isOnboarded}>
        <Stack.Screen name="(tabs)" options={{ animation: 'fade' }} />
        {PUSHED_ROUTES.map((name) => (
          <Stack.Screen key={name} name={name} />
        ))}
        {SHEET_ROUTES.map((name) => (
          <Stack.Screen key={name} name={name} options={{ presentation: 'modal' }} />
        ))}
        <Stack.Screen name="paywall" options={{ presentation: 'fullScreenModal' }} />
        <Stack.Screen name="bedside" options={{ animation: 'fade', gestureEnabled: false }} />
        <Stack.Screen
          name="ringing"
          options={{ presentation: 'fullScreenModal', animation: 'fade' }}
        />
      </Stack.Protected>
      <Stack.Protected guard={!isOnboarded}>
        <Stack.Screen name="onboarding" options={{ animation: 'fade' }} />
      </Stack.Protected>
    </Stack>
  );
}
