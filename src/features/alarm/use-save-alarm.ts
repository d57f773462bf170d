import { describeTarget } from './alarm-text';
import type { Alarm } from '../../domain/alarm/alarm';
import { useFormatter } from '../../state/use-formatter';
import { useRunAction } from '../../state/use-run-action';
import { useServices } from '../../state/use-services';
import { playHaptic } from '../../ui/haptics';
import { showErrorToast, showInfoToast, showSuccessToast } from '../../ui/toasts';

/** Returns a function that saves an alarm, shows the outcome, and tells whether iOS confirmed it. */
export function useSaveAlarm(): (alarm: Alarm) => Promise<boolean> {
  const { alarmController, clock } = useServices();
  const formatter = useFormatter();
  const runAction = useRunAction();

  return async (alarm) => {
    const isStored = await runAction('alarm_save_failed', () => alarmController.saveAlarm(alarm));
    if (!isStored) return false;

    const { delivery, nextWindow } = alarmController.store.getState();
    const isConfirmed = delivery === 'system' || delivery === 'off';
    playHaptic(isConfirmed ? 'success' : 'error');
    if (delivery === 'notification') {
      showInfoToast('Saved as a notification', 'A muted iPhone silences it.');
    } else if (!isConfirmed) {
      showErrorToast('Your iPhone didn’t accept the change');
    } else if (nextWindow) {
      showSuccessToast(
        `Alarm set for ${describeTarget(nextWindow.targetAt, clock.now(), formatter)}`,
      );
    } else {
      showInfoToast('Alarm switched off');
    }
    return isConfirmed;
  };
}
