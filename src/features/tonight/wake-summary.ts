import type { WakeWindow } from '../../domain/alarm/alarm';
import { getAsleepByAt } from '../../domain/alarm/asleep-by';
import {
  formatDuration,
  formatLongDuration,
  formatShortDuration,
} from '../../domain/format/duration-format';
import type { Formatter } from '../../domain/format/formatter';
import { HOUR_MS, MINUTE_MS } from '../../domain/time/duration';
import type { Timestamp } from '../../domain/time/timestamp';

/** Just after Stop, the next window's times would read as this morning's. */
const TOMORROW_THRESHOLD_MS = 18 * HOUR_MS;

interface WakeSummaryInput {
  now: Timestamp;
  goalMin: number;
  nextWindow: WakeWindow | null;
  /** Whether `nextWindow` belongs to the coming or active night. */
  isTonight: boolean;
  /** `null` without an active night. */
  nightStartAt: Timestamp | null;
}

interface WakeSummary {
  label: string;
  value: string;
  sentence: string;
}

export function summarizeWakeWindow(input: WakeSummaryInput, formatter: Formatter): WakeSummary {
  const { nightStartAt } = input;
  const summary = summarizeNextWindow(input, formatter);
  if (nightStartAt === null) return summary;
  return { ...summary, sentence: `Your night started at ${formatter.formatTime(nightStartAt)}.` };
}

function summarizeNextWindow(input: WakeSummaryInput, formatter: Formatter): WakeSummary {
  const { now, nextWindow, isTonight } = input;
  if (!nextWindow) {
    return {
      label: 'Set a wake-up time',
      value: 'No alarm',
      sentence: 'A smart alarm wakes you in light sleep.',
    };
  }
  const { startAt, targetAt } = nextWindow;
  if (!isTonight) {
    return {
      label: 'No alarm until',
      value: formatter.formatDateAt(targetAt, 'weekday'),
      sentence: `It’s set for ${formatter.formatTime(targetAt)} on ${formatter.formatDateAt(targetAt, 'monthDay')}.`,
    };
  }
  const verb = startAt - now > TOMORROW_THRESHOLD_MS ? 'Tomorrow, wake' : 'Wake';
  return {
    label: `${verb} ${startAt < targetAt ? 'between' : 'at'}`,
    value: formatter.formatShortTimeRange({ startAt, endAt: targetAt }),
    sentence: describeAvailableSleep(nextWindow, input, formatter),
  };
}

function describeAvailableSleep(
  wakeWindow: WakeWindow,
  { now, goalMin }: WakeSummaryInput,
  formatter: Formatter,
): string {
  if (now >= wakeWindow.startAt) return 'Your wake window is open.';
  const asleepByAt = getAsleepByAt(wakeWindow, goalMin);
  if (now > asleepByAt) {
    const remainingMin = (wakeWindow.startAt - now) / MINUTE_MS;
    return `Falling asleep now gives you ${formatShortDuration(remainingMin)}.`;
  }
  const goal = goalMin % 60 === 0 ? formatLongDuration(goalMin) : formatDuration(goalMin);
  return `Asleep by ${formatter.formatShortTime(asleepByAt)} gives you a full ${goal}.`;
}
