import type { PropsWithChildren, ReactNode } from 'react';

import { BrowserScreenContainer } from './BrowserContainers';
import { PhoneFrame } from './PhoneFrame';
import { usePhoneDisplay } from './use-phone-display';
import { SimulatorPanel } from '../simulator/panel/SimulatorPanel';
import { SimulatorSheet } from '../simulator/SimulatorSheet';
import { AppWindow } from '../simulator/system/AppWindow';
import { SimulatedStatusBar } from '../simulator/system/SimulatedStatusBar';
import { SystemScreens } from '../simulator/system/SystemScreens';
import { useSimulatorState } from '../simulator/use-simulator';

/** Puts the simulator beside the app in a wide window, and in a sheet in a narrow one. */
export function BrowserLayout({ children }: PropsWithChildren): ReactNode {
  const { isFramed, hasWidePanel } = usePhoneDisplay();
  const isAppHidden = useSimulatorState(({ screen }) => screen !== 'app');
  return (
    <PhoneFrame
      sidePanel={<SimulatorPanel hasTwoColumns={hasWidePanel} />}
      areModalsHidden={isAppHidden}
    >
      <AppWindow>{children}</AppWindow>
      <BrowserScreenContainer>
        <SystemScreens />
        {isFramed ? <SimulatedStatusBar /> : <SimulatorSheet />}
      </BrowserScreenContainer>
    </PhoneFrame>
  );
}
