import { useState } from 'react';

import { isNightAlarmPending } from '../../domain/alarm/alarm-status';
import { useFormatter } from '../../state/use-formatter';
import { useNativeControls } from '../../state/use-native-controls';
import { useRunAction } from '../../state/use-run-action';
import { useServices } from '../../state/use-services';

/** `endNight` first asks whether to skip an alarm that has yet to ring. */
export function useEndNight(): { endNight: () => Promise<void>; hasFailed: boolean } {
  const { alarmController, nightController } = useServices();
  const { showDialog } = useNativeControls();
  const formatter = useFormatter();
  const runAction = useRunAction();
  const [hasFailed, setHasFailed] = useState(false);

  /** Resolves to `null` when the sleeper cancels. */
  const askToSkipAlarm = async (): Promise<boolean | null> => {
    const status = alarmController.store.getState();
    if (!status.nightWindow || !isNightAlarmPending(status)) return false;
    return showDialog({
      title: `Skip your ${formatter.formatTime(status.nightWindow.targetAt)} alarm?`,
      message: 'It hasn’t rung yet. Skipping it doesn’t change other days.',
      actions: [
        { value: true, label: 'End and skip alarm' },
        { value: false, label: 'End and keep alarm' },
      ],
      cancelLabel: 'Keep sleeping',
    });
  };

  const endNight = async (): Promise<void> => {
    const skipAlarm = await askToSkipAlarm();
    if (skipAlarm === null) return;
    const hasEnded = await runAction('night_end_failed', () =>
      nightController.endNight({ skipAlarm }),
    );
    setHasFailed(!hasEnded);
  };

  return { endNight, hasFailed };
}
