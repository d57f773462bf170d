import type { AlarmReadiness, CheckResult, ReadinessInput } from './readiness';
import { getBackupDelayMs } from '../alarm/alarm';
import type { Formatter } from '../format/formatter';

export function checkAlarm({ alarm }: ReadinessInput, formatter: Formatter): CheckResult {
  if (!alarm) {
    return {
      status: 'neutral',
      title: 'No alarm tonight',
      detail: 'The night runs until you end it.',
      summary: 'no alarm',
      fix: 'alarm',
    };
  }
  switch (alarm.delivery) {
    case 'unknown':
    case 'off':
      return { status: 'neutral', title: 'Setting your alarm', detail: 'This takes a moment.' };
    case 'failed':
      return {
        status: 'problem',
        title: 'The alarm couldn’t be set',
        detail: 'Your iPhone can ring only while Sleep Home stays open.',
        fix: 'alarm',
      };
    case 'notification':
      return {
        status: 'problem',
        title: 'A muted iPhone silences your alarm',
        detail: 'It is only a notification until iOS allows Sleep Home to set alarms.',
        fix: 'alarm',
      };
    case 'system':
      return checkSystemAlarm(alarm, formatter);
  }
}

function checkSystemAlarm(alarm: AlarmReadiness, formatter: Formatter): CheckResult {
  const phoneTime = formatter.formatTime(alarm.wakeWindow.targetAt + getBackupDelayMs(alarm));
  if (!alarm.hapticOnly) {
    return {
      status: 'ready',
      title: `Your alarm is set for ${phoneTime}`,
      detail: 'It rings even if your iPhone is muted, locked or in a Focus.',
      summary: 'alarm set',
    };
  }
  if (!alarm.isWatchConfirmed) {
    return {
      status: 'problem',
      title: 'Your watch hasn’t confirmed the alarm',
      detail: `Open Sleep Home on your watch to set it. Otherwise your iPhone rings aloud at ${phoneTime}.`,
    };
  }
  return {
    status: 'ready',
    title: 'Silent alarm set on your watch',
    detail: `If you haven’t stopped it by ${phoneTime}, your iPhone rings as a backup.`,
    summary: 'alarm set',
  };
}
