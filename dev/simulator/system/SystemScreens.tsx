import type { ReactNode } from 'react';

import { ExternalScreen } from './ExternalScreen';
import { HomeScreen } from './HomeScreen';
import { LockScreen } from './LockScreen';
import { SystemAlarm } from './SystemAlarm';
import { useSimulatorState } from '../use-simulator';

/** What iOS would show over the app, or instead of it. */
export function SystemScreens(): ReactNode {
  const screen = useSimulatorState((state) => state.screen);
  const isAlerting = useSimulatorState((state) => state.systemAlarmState === 'alerting');
  if (screen === 'lock') return <LockScreen />;
  return (
    <>
      {screen === 'home' && <HomeScreen />}
      {screen === 'external' && <ExternalScreen />}
      {isAlerting && <SystemAlarm isBanner />}
    </>
  );
}
