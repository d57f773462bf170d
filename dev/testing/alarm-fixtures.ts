import { parseTime, TEST_TIME_ZONE } from './test-phone';
import { type Alarm, DEFAULT_ALARM } from '../../src/domain/alarm/alarm';
import type { AlarmContext, Occurrence } from '../../src/domain/alarm/alarm-state';

/** Enabled, every day at 07:00, with a window of 30 min. */
export function createAlarm(overrides: Partial<Alarm> = {}): Alarm {
  return { ...DEFAULT_ALARM, enabled: true, ...overrides };
}

/** The test night's morning for `createAlarm()`, saved at 22:00. */
export function createOccurrence(overrides: Partial<Occurrence> = {}): Occurrence {
  return {
    wakeWindow: { startAt: parseTime('06:30'), targetAt: parseTime('07:00') },
    timeZoneId: TEST_TIME_ZONE.id,
    armedAt: parseTime('22:00'),
    ring: null,
    snooze: null,
    ...overrides,
  };
}

export function createAlarmContext(time: string, overrides: Partial<Alarm> = {}): AlarmContext {
  return { alarm: createAlarm(overrides), timeZone: TEST_TIME_ZONE, now: parseTime(time) };
}
