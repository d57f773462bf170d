import Joi from 'joi';

import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../src/domain/time/duration';
import type { ScenarioHealth } from '../../replay/scenario';

export type FileSample = ScenarioHealth['sleepSamples'][number];

const TIME_OF_DAY_PATTERN = /^(\d\d?):([0-5]\d)(?::([0-5]\d))?\s*(am|pm)?$/;
const OFFSET_PATTERN = /([+-])(\d\d):?(\d\d)\s*$/;

/** Converts `02:10`, `2:10:30` or `2:10 AM` to milliseconds since midnight. */
export const timeOfDaySchema = Joi.string()
  .trim()
  .lowercase()
  .custom(
    (text: string, helpers) =>
      parseTimeOfDay(text) ??
      helpers.message({
        custom: 'must be a time of day such as 02:10, unless every time is in ISO 8601',
      }),
  );

function parseTimeOfDay(text: string): number | null {
  const [, hours, minutes, seconds = 0, period] = TIME_OF_DAY_PATTERN.exec(text) ?? [];
  if (hours === undefined || Number(hours) > (period ? 12 : 24)) return null;
  const hour = period ? (Number(hours) % 12) + (period === 'pm' ? 12 : 0) : Number(hours) % 24;
  return hour * HOUR_MS + Number(minutes) * MINUTE_MS + Number(seconds) * SECOND_MS;
}

/** The offset at the end of an ISO 8601 time, or `null` for `Z`. */
export function getWrittenOffsetMin(isoTime: string): number | null {
  const [, sign, hours, minutes] = OFFSET_PATTERN.exec(isoTime) ?? [];
  return sign ? Number(`${sign}1`) * (Number(hours) * 60 + Number(minutes)) : null;
}

/** Orders times of day across midnight. The night begins after the longest gap between starts. */
export function unwrapDays(samples: readonly FileSample[]): FileSample[] {
  const starts = samples.map(({ start }) => start).sort((first, second) => first - second);
  const gapsMs = starts.map((start, index) => getElapsedMs(starts.at(index - 1) ?? start, start));
  const nightStart = starts[gapsMs.indexOf(Math.max(...gapsMs))] ?? 0;
  return samples.map((sample) => {
    const start = nightStart + getElapsedMs(nightStart, sample.start);
    return {
      ...sample,
      start,
      end: start + getElapsedMs(sample.start, sample.end),
      createdAt: start + getElapsedMs(sample.start, sample.createdAt ?? sample.end),
    };
  });
}

function getElapsedMs(fromTimeOfDayMs: number, toTimeOfDayMs: number): number {
  return (toTimeOfDayMs - fromTimeOfDayMs + DAY_MS) % DAY_MS;
}
