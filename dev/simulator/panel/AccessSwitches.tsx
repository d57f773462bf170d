import type { ReactNode } from 'react';

import { SwitchList } from './SwitchList';
import { useSimulator, useSimulatorState } from '../use-simulator';

/** A switch that is on also answers the app's first prompt with Allow. */
export function AccessSwitches(): ReactNode {
  const simulator = useSimulator();
  const { alarms, health, home, notifier } = simulator.phone;
  const world = useSimulatorState((state) => state.world);
  const permissions = [
    {
      label: 'Health',
      value: !world.isHealthDenied,
      setAllowed: (isAllowed: boolean) => health.setAccessDenied(!isAllowed),
    },
    {
      label: 'Home data',
      value: !world.isHomeDenied,
      setAllowed: (isAllowed: boolean) => home.setAccessDenied(!isAllowed),
    },
    {
      label: 'Alarms',
      value: world.alarmPermission !== 'denied',
      setAllowed: (isAllowed: boolean) => alarms.setPermission(isAllowed ? 'granted' : 'denied'),
    },
    {
      label: 'Notifications',
      value: world.notificationPermission !== 'denied',
      setAllowed: (isAllowed: boolean) => notifier.setPermission(isAllowed ? 'granted' : 'denied'),
    },
  ];
  return (
    <SwitchList
      items={permissions.map(({ setAllowed, ...item }) => ({
        ...item,
        onChange: (isAllowed) => simulator.changeSystemSetting(() => setAllowed(isAllowed)),
      }))}
    />
  );
}
