import type { PropsWithChildren, ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';

import { SimulatorSheet } from '../simulator/SimulatorSheet';
import { AppWindow } from '../simulator/system/AppWindow';
import { SystemScreens } from '../simulator/system/SystemScreens';

/** A window overlay keeps the simulator above the app's native sheets and its ringing screen. */
export function IosLayout({ children }: PropsWithChildren): ReactNode {
  return (
    <SafeAreaProvider>
      <AppWindow>{children}</AppWindow>
      <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
        <SystemScreens />
        <SimulatorSheet />
      </FullWindowOverlay>
    </SafeAreaProvider>
  );
}
