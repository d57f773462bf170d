import { createDebtContent, createNightContent, type NightWithSegments } from './sleep-content';
import { LAST_NIGHT_PATH, WIDGET_NOTICES } from './widget-notices';
import type { DebtContent, NightContent, Timeline } from './widget-snapshot';
import type { Formatter } from '../format/formatter';
import { calculateSleepDebt } from '../scoring/sleep-debt';
import type { Night } from '../sleep/night';
import { getProcessingDeadline } from '../sleep/night-lifecycle';
import { getUsualWakeMinute } from '../sleep/usual-times';
import { addDays, resolveLocalTime } from '../time/local-time';
import type { Timestamp } from '../time/timestamp';

export interface SleepTimelineInput {
  lastNight: NightWithSegments | null;
  /** The nights that count toward the debt, newest first. */
  completeNights: readonly Night[];
  goalMin: number;
  formatter: Formatter;
}

export function createNightTimeline(input: SleepTimelineInput): Timeline<NightContent> {
  const { lastNight, formatter } = input;
  if (!lastNight) return [{ endAt: null, notice: WIDGET_NOTICES.noNights }];

  const { night } = lastNight;
  if (night.state === 'incomplete') return [{ endAt: null, notice: WIDGET_NOTICES.unscored }];
  if (night.state === 'processing') {
    return [
      { endAt: getProcessingDeadline(night), notice: WIDGET_NOTICES.processing },
      { endAt: null, notice: { ...WIDGET_NOTICES.outdated, path: LAST_NIGHT_PATH } },
    ];
  }
  const staleAt = getStaleAt(night, input);
  return [
    { endAt: staleAt, content: createNightContent(lastNight, { formatter, isStale: false }) },
    { endAt: null, content: createNightContent(lastNight, { formatter, isStale: true }) },
  ];
}

export function createDebtTimeline(input: SleepTimelineInput): Timeline<DebtContent> {
  const { completeNights, goalMin, formatter } = input;
  const [latestNight] = completeNights;
  if (!latestNight) return [{ endAt: null, notice: WIDGET_NOTICES.noNights }];

  const debt = calculateSleepDebt([...completeNights].reverse(), goalMin);
  const staleAt = getStaleAt(latestNight, input);
  return [
    { endAt: staleAt, content: createDebtContent(debt, { formatter, isStale: false }) },
    { endAt: null, content: createDebtContent(debt, { formatter, isStale: true }) },
  ];
}

/** A night stops being last night when the sleeper usually wakes from the next one. */
function getStaleAt(night: Night, { completeNights, formatter }: SleepTimelineInput): Timestamp {
  const wakeMinute = getUsualWakeMinute(completeNights);
  return resolveLocalTime(addDays(night.wakeDate, 1), wakeMinute, formatter.options.timeZone);
}
