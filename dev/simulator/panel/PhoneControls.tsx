import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Mic from 'lucide-react-native/icons/mic';
import Power from 'lucide-react-native/icons/power';
import type { ReactNode } from 'react';

import { AccessSwitches } from './AccessSwitches';
import { ActionChips } from './ActionChips';
import { ControlGroup } from './ControlGroup';
import { SegmentedControl } from '../../../src/ui/SegmentedControl';
import { getDeviceTimeZone } from '../../entry/device-time-zone';
import { findTravelZone, TRAVEL_ZONES } from '../travel-zones';
import { useSimulator, useSimulatorState } from '../use-simulator';

const ZONE_OPTIONS = [
  { value: null, label: 'Local' },
  ...TRAVEL_ZONES.map(({ id, city }) => ({ value: id, label: city })),
];

export function PhoneControls(): ReactNode {
  const simulator = useSimulator();
  const { phone, session } = simulator;
  const isLocked = useSimulatorState(({ screen }) => screen === 'lock');
  const isAppTerminated = useSimulatorState((state) => state.isAppTerminated);
  const travelZoneId = useSimulatorState(({ world }) => world.travelZoneId);
  const startNightWithSiri = (): Promise<void> => {
    phone.shortcuts.runStartNight();
    return session.openApp();
  };

  return (
    <>
      <ControlGroup
        title="iPhone"
        description="iOS suspends the app on a locked phone and refuses its device changes. The system alarm still rings."
      >
        <ActionChips
          actions={[
            isLocked
              ? { label: 'Unlock phone', icon: LockOpen, onPress: () => phone.unlockPhone() }
              : { label: 'Lock phone', icon: Lock, onPress: () => phone.lockPhone() },
            isAppTerminated
              ? { label: 'Launch app', icon: Power, onPress: () => session.openApp() }
              : { label: 'Terminate app', icon: Power, onPress: () => phone.terminateApp() },
            { label: 'Ask Siri to start the night', icon: Mic, onPress: startNightWithSiri },
          ]}
        />
      </ControlGroup>
      <ControlGroup
        title="Access"
        description="Turn a switch off to deny, before or after the app asks."
      >
        <AccessSwitches />
      </ControlGroup>
      <ControlGroup title="Travel" description="Moves the phone to another time zone.">
        <SegmentedControl<string | null>
          label="Time zone"
          options={ZONE_OPTIONS}
          value={travelZoneId}
          onChange={(zoneId) =>
            simulator.changeSystemSetting(() =>
              phone.setTimeZone(findTravelZone(zoneId) ?? getDeviceTimeZone()),
            )
          }
        />
      </ControlGroup>
    </>
  );
}
