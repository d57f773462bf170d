import { WIDGET_NOTICES } from './widget-notices';
import type { Timeline, WakeWindowContent } from './widget-snapshot';
import type { WakeWindow } from '../alarm/alarm';
import type { AlarmStatus } from '../alarm/alarm-status';
import { listUpcomingWindows } from '../alarm/wake-window';
import type { Formatter } from '../format/formatter';
import { DAY_MS } from '../time/duration';

const WINDOW_COUNT = 14;
const ALARM_PATH = '/alarm';

export interface WakeWindowTimelineInput extends Pick<AlarmStatus, 'alarm' | 'nextWindow'> {
  formatter: Formatter;
}

/** Shows each window until its target, with its weekday while that is more than a day away. */
export function createWakeWindowTimeline(
  input: WakeWindowTimelineInput,
): Timeline<WakeWindowContent> {
  const { formatter } = input;
  const wakeWindows = listUpcomingWindows(input, formatter.options.timeZone, WINDOW_COUNT);
  if (wakeWindows.length === 0) return [{ endAt: null, notice: WIDGET_NOTICES.alarmOff }];

  const entries = wakeWindows.flatMap((wakeWindow) => createWindowEntries(wakeWindow, formatter));
  return [...entries, { endAt: null, notice: { ...WIDGET_NOTICES.outdated, path: ALARM_PATH } }];
}

function createWindowEntries(
  { startAt, targetAt }: WakeWindow,
  formatter: Formatter,
): Timeline<WakeWindowContent> {
  const spokenTimes = `between ${formatter.formatTime(startAt)} and ${formatter.formatTime(targetAt)}`;
  const content: WakeWindowContent = {
    title: 'Wake between',
    windowText: formatter.formatShortTimeRange({ startAt, endAt: targetAt }),
    targetText: formatter.formatShortTime(targetAt),
    weekdayText: null,
    accessibilityLabel: `Wake ${spokenTimes}`,
    path: ALARM_PATH,
  };
  const weekdayTitle = `Wake on ${formatter.formatDateAt(targetAt, 'weekday')}`;
  const weekdayContent: WakeWindowContent = {
    ...content,
    title: weekdayTitle,
    weekdayText: formatter.formatDateAt(targetAt, 'shortWeekday'),
    accessibilityLabel: `${weekdayTitle} ${spokenTimes}`,
  };
  return [
    { endAt: targetAt - DAY_MS, content: weekdayContent },
    { endAt: targetAt, content },
  ];
}
