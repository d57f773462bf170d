import Joi from 'joi';
import { err, ok, Result } from 'neverthrow';

import { type FileSample, getWrittenOffsetMin, timeOfDaySchema, unwrapDays } from './sample-times';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../src/domain/time/duration';
import {
  addDays,
  getMinuteOfDay,
  getZonedDate,
  resolveLocalTime,
  type TimeZone,
} from '../../../src/domain/time/local-time';
import type { Timestamp } from '../../../src/domain/time/timestamp';
import { createTimeZone } from '../../fakes/time-zone';
import { parseJson, validateFields } from '../../replay/parse-scenario';
import { sleepSampleSchema } from '../../replay/scenario-schema';

/** One for each 30 s epoch of a day. */
const MAX_SAMPLE_COUNT = 2880;
const MAX_SAMPLE_HOURS = 16;
/** A file that began this recently plays at once, instead of a day later. */
const LATE_START_TOLERANCE_MS = HOUR_MS;
const ISO_DATE_PATTERN = /^\s*\d{4}-/;

const isoSampleSchema = sleepSampleSchema
  .fork('stage', (schema) =>
    Joi.string()
      .trim()
      .insensitive()
      .concat(schema as Joi.StringSchema),
  )
  .fork(['source', 'createdAt'], (schema) => schema.empty(null));

const timeOfDaySampleSchema = isoSampleSchema.keys({
  start: timeOfDaySchema.required(),
  end: timeOfDaySchema.required(),
  createdAt: timeOfDaySchema.empty(null),
});

/** The samples of a file before validation. */
interface SampleList {
  items: ({ start?: unknown } | null)[];
  /** The list's field name in error messages. */
  path: string;
  timeZoneId: unknown;
}

/**
 * Reads a list of stage samples, or those of a replay scenario, and moves them to the coming night
 * at the same time of day. The error names the invalid field, such as `[2].stage`.
 */
export function parseSampleFile(
  text: string,
  now: Timestamp,
  timeZone: TimeZone,
): Result<FileSample[], string> {
  return parseJson(text)
    .andThen(findSampleList)
    .andThen((list) =>
      readWallClockSamples(list, timeZone).andThen((samples) =>
        validateDurations(samples, list.path),
      ),
    )
    .map((samples) => moveToTonight(samples, now, timeZone));
}

function findSampleList(json: unknown): Result<SampleList, string> {
  const scenario = json as { health?: { sleepSamples?: unknown }; timeZone?: unknown } | null;
  const items = Array.isArray(json) ? json : scenario?.health?.sleepSamples;
  if (!Array.isArray(items)) {
    return err('Expected a list of samples, or a replay scenario with health.sleepSamples');
  }
  if (items.length === 0 || items.length > MAX_SAMPLE_COUNT) {
    return err(`Expected 1 to ${MAX_SAMPLE_COUNT} samples, but found ${items.length}`);
  }
  const path = items === json ? '' : 'health.sleepSamples';
  return ok({ items: items as SampleList['items'], path, timeZoneId: scenario?.timeZone });
}

/** The times of the result show the sleeper's wall clock when they are read as UTC. */
function readWallClockSamples(list: SampleList, phoneZone: TimeZone): Result<FileSample[], string> {
  const firstStart = list.items[0]?.start;
  if (typeof firstStart !== 'string' || !ISO_DATE_PATTERN.test(firstStart)) {
    return validateSamples(list, timeOfDaySampleSchema).map(unwrapDays);
  }
  const getOffsetMin = Result.fromThrowable(
    (at: Timestamp) =>
      typeof list.timeZoneId === 'string'
        ? createTimeZone(list.timeZoneId).getUtcOffsetMin(at)
        : (getWrittenOffsetMin(firstStart) ?? phoneZone.getUtcOffsetMin(at)),
    () => 'timeZone: must be an IANA time zone, such as America/New_York',
  );
  return validateSamples(list, isoSampleSchema).andThen((samples) =>
    getOffsetMin(getFirstStart(samples)).map((offsetMin) =>
      shiftSamples(samples, offsetMin * MINUTE_MS),
    ),
  );
}

function validateSamples(list: SampleList, schema: Joi.ObjectSchema): Result<FileSample[], string> {
  const listSchema = Joi.array<FileSample[]>().items(schema.unknown());
  return validateFields(listSchema, list.items).mapErr((message) => list.path + message);
}

function validateDurations(samples: FileSample[], path: string): Result<FileSample[], string> {
  const firstStart = getFirstStart(samples);
  for (const [index, { start, end }] of samples.entries()) {
    const field = `${path}[${index}].end`;
    if (end <= start || end - start > MAX_SAMPLE_HOURS * HOUR_MS) {
      return err(`${field}: must be after start, by at most ${MAX_SAMPLE_HOURS} h`);
    }
    if (end - firstStart > DAY_MS) {
      return err(`${field}: must be within 24 h of the earliest start: a file holds one night`);
    }
  }
  return ok(samples);
}

function moveToTonight(samples: FileSample[], now: Timestamp, timeZone: TimeZone): FileSample[] {
  const firstMinuteAt = Math.floor(getFirstStart(samples) / MINUTE_MS) * MINUTE_MS;
  const earliestAt = now - LATE_START_TOLERANCE_MS;
  const date = getZonedDate(earliestAt, timeZone);
  const resolveStart = (dayCount: number): Timestamp =>
    resolveLocalTime(addDays(date, dayCount), getMinuteOfDay(firstMinuteAt, 0), timeZone);
  const startAt = resolveStart(resolveStart(0) < earliestAt ? 1 : 0);
  return shiftSamples(samples, startAt - firstMinuteAt);
}

function shiftSamples(samples: readonly FileSample[], shiftMs: number): FileSample[] {
  return samples.map(({ stage, source, start, end, createdAt = end }) => ({
    stage,
    source,
    start: start + shiftMs,
    end: end + shiftMs,
    createdAt: createdAt + shiftMs,
  }));
}

export function getFirstStart(samples: readonly FileSample[]): Timestamp {
  return Math.min(...samples.map(({ start }) => start));
}
