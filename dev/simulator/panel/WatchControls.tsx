import Lamp from 'lucide-react-native/icons/lamp';
import Moon from 'lucide-react-native/icons/moon';
import Square from 'lucide-react-native/icons/square';
import Watch from 'lucide-react-native/icons/watch';
import type { ReactNode } from 'react';

import { ActionChips } from './ActionChips';
import { ControlGroup } from './ControlGroup';
import { describeWatch } from './status-text';
import { SwitchList } from './SwitchList';
import { IconLabel } from '../../../src/ui/IconLabel';
import { colors } from '../../../src/ui/theme';
import { useSimulator, useSimulatorState } from '../use-simulator';
import { setWatchDead } from '../watch-actions';

export function WatchControls(): ReactNode {
  const { phone } = useSimulator();
  const watchApp = phone.watch.app;
  const status = useSimulatorState(describeWatch);
  const isDead = useSimulatorState(({ world }) => world.isWatchDead);
  const isNightActive = useSimulatorState(({ night }) => night !== null);
  const alarmPhase = useSimulatorState((state) => state.watchAlarmPhase);
  const isRinging = !isDead && alarmPhase === 'ringing';
  const isSnoozed = !isDead && alarmPhase === 'snoozed';
  return (
    <>
      <ControlGroup
        title="Watch app"
        description="Each button sends the message that the watch app would."
      >
        <IconLabel icon={Watch} variant="label" color={isDead ? colors.alert : colors.climate}>
          {status}
        </IconLabel>
        <ActionChips
          actions={[
            isNightActive
              ? {
                  label: 'End night',
                  icon: Square,
                  disabled: isDead,
                  onPress: () => watchApp.endNight({ skipAlarm: true }),
                }
              : {
                  label: 'Start night',
                  icon: Moon,
                  disabled: isDead,
                  onPress: () => watchApp.startNight(),
                },
            {
              label: 'Night light',
              icon: Lamp,
              disabled: isDead || !isNightActive,
              onPress: () => watchApp.toggleNightLight(),
            },
          ]}
        />
      </ControlGroup>
      <ControlGroup title="Watch alarm" description="Available while the watch rings.">
        <ActionChips
          actions={[
            { label: 'Snooze', disabled: !isRinging, onPress: () => watchApp.snoozeAlarm() },
            {
              label: 'Stop',
              disabled: !isRinging && !isSnoozed,
              onPress: () => watchApp.stopAlarm(),
            },
          ]}
        />
      </ControlGroup>
      <ControlGroup title="Faults">
        <SwitchList
          items={[
            {
              label: 'Dead battery',
              description: 'No signals, and no haptic alarm',
              value: isDead,
              onChange: (value) => setWatchDead(phone, value),
            },
          ]}
        />
      </ControlGroup>
    </>
  );
}
