import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { DRAGGABLE_ROUTES, PUSHED_ROUTES, SHEET_ROUTES } from './routes';
import { ScreenErrorBoundary } from './ScreenErrorBoundary';
import { useAutomaticNavigation } from './use-automatic-navigation';
import { useNativeControls } from '../../state/use-native-controls';
import { motion } from '../../ui/theme';

export function RootStack(): ReactNode {
  const { SheetContainer } = useNativeControls();
  const { isOnboarded, isNightActive, isAlarmActive } = useAutomaticNavigation();
  const isMotionReduced = useReducedMotion();

  return (
    <Stack
      screenOptions={{
        headerShown: false,
        animation: isMotionReduced ? 'fade' : 'default',
        animationDuration: motion.crossFadeMs,
      }}
      screenLayout={({ route, children }) => {
        const screen = <ScreenErrorBoundary>{children}</ScreenErrorBoundary>;
        return SHEET_ROUTES.includes(route.name) ? (
          <SheetContainer>{screen}</SheetContainer>
        ) : (
          screen
        );
      }}
    >
      <Stack.Protected guard={isOnboarded}>
        <Stack.Screen name="(tabs)" options={{ animation: 'fade' }} />
        {PUSHED_ROUTES.map((name) => (
          <Stack.Screen key={name} name={name} />
        ))}
        {/* iOS 26 swipes back from anywhere, which would take the drag. The edge swipe remains. */}
        {DRAGGABLE_ROUTES.map((name) => (
          <Stack.Screen key={name} name={name} options={{ fullScreenGestureEnabled: false }} />
        ))}
        {SHEET_ROUTES.map((name) => (
          <Stack.Screen key={name} name={name} options={{ presentation: 'modal' }} />
        ))}
        <Stack.Screen name="paywall" options={{ presentation: 'fullScreenModal' }} />
        <Stack.Protected guard={isNightActive}>
          <Stack.Screen
            name="bedside"
            options={{ animation: 'fade', gestureEnabled: false, autoHideHomeIndicator: true }}
          />
        </Stack.Protected>
        <Stack.Protected guard={isAlarmActive}>
          <Stack.Screen
            name="ringing"
            options={{ presentation: 'fullScreenModal', animation: 'fade' }}
          />
        </Stack.Protected>
      </Stack.Protected>
      <Stack.Protected guard={!isOnboarded}>
        <Stack.Screen name="onboarding" options={{ animation: 'fade' }} />
      </Stack.Protected>
    </Stack>
  );
}
