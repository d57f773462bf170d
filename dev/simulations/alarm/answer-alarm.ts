import type { Random } from '../../generators/random';
import type { TestApp } from '../../testing/test-app';

type Answer = 'stop' | 'snooze';

/** Returns the Stop and Snooze buttons of each output that is ringing. */
export function listRingingControls(app: TestApp): Record<Answer, () => unknown>[] {
  const { alarms, audio, watch } = app.phone;
  return [
    {
      isRinging: alarms.isRinging(),
      stop: () => alarms.stopRinging(),
      snooze: () => alarms.snoozeRinging(),
    },
    {
      isRinging: watch.app.state !== 'dead' && watch.app.alarm.phase === 'ringing',
      stop: () => watch.app.stopAlarm(),
      snooze: () => watch.app.snoozeAlarm(),
    },
    {
      isRinging: audio.isAlarmTonePlaying,
      stop: () => app.services.alarmController.stopAlarm(),
      snooze: () => app.services.alarmController.snoozeAlarm(),
    },
  ].filter(({ isRinging }) => isRinging);
}

/** Taps a button on a ringing output, or returns `null` if none rings. */
export function answerAlarm(app: TestApp, random: Random): Answer | null {
  const controls = listRingingControls(app);
  if (controls.length === 0) return null;
  const answer = random.pickItem<Answer>(['stop', 'snooze']);
  // Not awaited: the promise never settles if the app crashes while it handles the tap.
  void random.pickItem(controls)[answer]();
  if (app.phone.watch.app.state === 'active') app.phone.watch.app.setState('background');
  return answer;
}
