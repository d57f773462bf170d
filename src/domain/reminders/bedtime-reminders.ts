import type { WakeWindow } from '../alarm/alarm';
import type { AlarmStatus } from '../alarm/alarm-status';
import { getAsleepByAt } from '../alarm/asleep-by';
import { listUpcomingWindows } from '../alarm/wake-window';
import { formatLongDuration } from '../format/duration-format';
import type { Formatter } from '../format/formatter';
import type { ActiveNight, Night } from '../sleep/night';
import { findUsualBedtimeMinute, getUsualWakeMinute } from '../sleep/usual-times';
import { MINUTE_MS } from '../time/duration';
import {
  addDays,
  getZonedDate,
  listDates,
  resolveLocalTime,
  type LocalDate,
} from '../time/local-time';
import type { Timestamp } from '../time/timestamp';

const LEAD_TIME_MS = 30 * MINUTE_MS;
/** iOS keeps 64 pending notifications, and the alarm may need some of them. */
const WAKE_DATE_COUNT = 15;

interface BedtimeReminder {
  at: Timestamp;
  message: string;
}

interface BedtimeInput extends Pick<AlarmStatus, 'alarm' | 'nextWindow'> {
  activeNight: ActiveNight | null;
  completeNights: readonly Night[];
  goalMin: number;
  formatter: Formatter;
  now: Timestamp;
}

/** Plans one reminder for each night of the next two weeks, and none in the active night. */
export function planBedtimeReminders(input: BedtimeInput): BedtimeReminder[] {
  const { activeNight, formatter, now } = input;
  const { timeZone } = formatter.options;

  const wakeWindows = listUpcomingWindows(input, timeZone, WAKE_DATE_COUNT);
  const windowsByDate = new Map(
    wakeWindows.map((wakeWindow) => [getZonedDate(wakeWindow.targetAt, timeZone), wakeWindow]),
  );

  return listDates(getZonedDate(now, timeZone), WAKE_DATE_COUNT)
    .map((wakeDate) => {
      const wakeWindow = windowsByDate.get(wakeDate);
      return wakeWindow ? planForAlarm(wakeWindow, input) : planForUsualBedtime(wakeDate, input);
    })
    .filter(({ at }) => at > Math.max(now, activeNight?.automaticEndAt ?? now));
}

function planForAlarm(wakeWindow: WakeWindow, input: BedtimeInput): BedtimeReminder {
  return planForGoal(getAsleepByAt(wakeWindow, input.goalMin), 'your alarm', input);
}

function planForUsualBedtime(wakeDate: LocalDate, input: BedtimeInput): BedtimeReminder {
  const { completeNights, formatter, goalMin } = input;
  const { timeZone } = formatter.options;
  const wakeMinute = getUsualWakeMinute(completeNights);
  const bedtimeMinute = findUsualBedtimeMinute(completeNights);
  if (bedtimeMinute === null) {
    const wakeAt = resolveLocalTime(wakeDate, wakeMinute, timeZone);
    return planForGoal(wakeAt - goalMin * MINUTE_MS, formatter.formatTime(wakeAt), input);
  }
  const bedtimeDate = bedtimeMinute < wakeMinute ? wakeDate : addDays(wakeDate, -1);
  return {
    at: resolveLocalTime(bedtimeDate, bedtimeMinute, timeZone) - LEAD_TIME_MS,
    message: `You usually go to bed around ${formatter.formatMinuteOfDay(bedtimeMinute)}.`,
  };
}

function planForGoal(
  asleepByAt: Timestamp,
  wakeText: string,
  { formatter, goalMin }: BedtimeInput,
): BedtimeReminder {
  const time = formatter.formatTime(asleepByAt);
  return {
    at: asleepByAt - LEAD_TIME_MS,
    message: `Be asleep by ${time} to get ${formatLongDuration(goalMin)} before ${wakeText}.`,
  };
}
