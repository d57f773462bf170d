import { setImmediate } from 'node:timers/promises';

import { MINUTE_MS, SECOND_MS } from '../../src/domain/time/duration';
import { addDays, resolveLocalTime } from '../../src/domain/time/local-time';
import type { Timestamp } from '../../src/domain/time/timestamp';
import type { SqlConnection } from '../../src/platform/sql-connection';
import { SimulatedPhone } from '../fakes/simulated-phone';
import { openSqlJsConnection } from '../fakes/sql-js-connection';
import { createTimeZone } from '../fakes/time-zone';

export const TEST_TIME_ZONE = createTimeZone('America/New_York');

/** A Sunday. The test night's wake date is Monday 2027-01-11. */
const TEST_EVENING_DATE = '2027-01-10';
const EVENING_START_HOUR = 18;

/**
 * Returns the instant of `HH:mm` or `HH:mm:ss` in the test night, moved by `dayOffset` days.
 * Times from 18:00 are on its evening; earlier times are on the next day.
 */
export function parseTime(time: string, dayOffset = 0): Timestamp {
  const [hour = 0, minute = 0, second = 0] = time.split(':').map(Number);
  const date = addDays(TEST_EVENING_DATE, dayOffset + (hour < EVENING_START_HOUR ? 1 : 0));
  return resolveLocalTime(date, hour * 60 + minute, TEST_TIME_ZONE) + second * SECOND_MS;
}

/** The inverse of `parseTime`, without the day. */
export function formatTime(at: Timestamp): string {
  const wallClock = new Date(at + TEST_TIME_ZONE.getUtcOffsetMin(at) * MINUTE_MS);
  return wallClock.toISOString().slice(11, 19).replace(/:00$/, '');
}

export interface TestPhoneOptions {
  startAt?: Timestamp;
  timeZoneId?: string;
  sqlConnection?: SqlConnection;
}

/** Creates a simulated phone in Node, with an empty database, at 22:00 of the test night. */
export async function createTestPhone({
  startAt = parseTime('22:00'),
  timeZoneId,
  sqlConnection,
}: TestPhoneOptions = {}): Promise<SimulatedPhone> {
  return new SimulatedPhone({
    startAt,
    timeZone: timeZoneId ? createTimeZone(timeZoneId) : TEST_TIME_ZONE,
    waitForMacrotask: () => setImmediate(),
    sqlConnection: sqlConnection ?? (await openSqlJsConnection()),
    createId: createIdSequence(),
  });
}

/** Counts instead of drawing, so that a scenario always gives the same result. */
function createIdSequence(): () => string {
  let idCount = 0;
  return () => `00000000-0000-4000-8000-${String(++idCount).padStart(12, '0')}`;
}
