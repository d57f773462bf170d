import { DarkTheme, ThemeProvider } from 'expo-router';
import type { ReactNode } from 'react';

import { RootStack } from './RootStack';
import { ToastHost } from './ToastHost';
import { useNativeControls } from '../../state/use-native-controls';
import { colors } from '../../ui/theme';

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.background },
};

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
