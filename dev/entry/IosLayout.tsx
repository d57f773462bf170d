import type { PropsWithChildren, ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';

import { SimulatorSheet } from '../simulator/SimulatorSheet';
import { SystemScreens } from '../simulator/system/SystemScreens';
import { useSimulatorState } from '../simulator/use-simulator';

/** A window overlay keeps the simulator above the app's native sheets and its ringing screen. */
export function IosLayout({ children }: PropsWithChildren): ReactNode {
  const isAppTerminated = useSimulatorState((state) => state.isAppTerminated);
  return (
    <SafeAreaProvider>
      {!isAppTerminated && children}
      <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
        <SystemScreens />
        <SimulatorSheet />
      </FullWindowOverlay>
    </SafeAreaProvider>
  );
}
