import {
  type Alarm,
  ALL_WEEKDAYS,
  formatTargetTime,
  WINDOW_LENGTHS_MIN,
} from '../../../src/domain/alarm/alarm';
import { HOUR_MS, MINUTE_MS } from '../../../src/domain/time/duration';
import {
  addDays,
  getWeekday,
  type LocalDate,
  resolveLocalTime,
} from '../../../src/domain/time/local-time';
import type { Timestamp } from '../../../src/domain/time/timestamp';
import { generateNight } from '../../generators/generate-night';
import type { Random } from '../../generators/random';
import { createTestApp, type TestApp } from '../../testing/test-app';
import { TEST_TIME_ZONE } from '../../testing/test-phone';

const DAYLIGHT_SAVING_DATES = ['2027-03-14', '2027-11-07'];
const LATER_DAY_COUNT = 15;

export interface ArrangedNight {
  app: TestApp;
  alarm: Alarm;
  targetAt: Timestamp;
  /** The targets of the following days. */
  laterTargetsAt: Timestamp[];
}

/** Installs the app at bedtime with a random alarm, permission, watch and sleep. */
export async function arrangeNight(random: Random): Promise<ArrangedNight> {
  const wakeDate = random.nextBoolean(0.1)
    ? random.pickItem(DAYLIGHT_SAVING_DATES)
    : addDays('2027-01-01', random.nextInteger(0, 364));
  const minuteOfDay = random.nextInteger(60, 10 * 60);
  const alarm: Alarm = {
    targetTime: formatTargetTime(minuteOfDay),
    windowMin: random.pickItem(WINDOW_LENGTHS_MIN),
    weekdays: ALL_WEEKDAYS.filter((day) => day === getWeekday(wakeDate) || random.nextBoolean(0.7)),
    hapticOnly: random.nextBoolean(0.4),
    enabled: true,
  };
  const resolveTarget = (date: LocalDate): Timestamp =>
    resolveLocalTime(date, minuteOfDay, TEST_TIME_ZONE);
  const targetAt = resolveTarget(wakeDate);

  const app = await createTestApp({
    startAt: targetAt - random.nextInteger(4 * HOUR_MS, 9 * HOUR_MS),
  });
  if (random.nextBoolean(0.1)) app.phone.alarms.setPermission('denied');
  await app.services.alarmController.saveAlarm(alarm);
  if (random.nextBoolean(0.9)) await app.services.nightController.startNight();
  await app.phone.clock.waitForIdle();
  arrangeSleep(app, targetAt, random);

  const laterTargetsAt = Array.from({ length: LATER_DAY_COUNT }, (_, index) =>
    addDays(wakeDate, index + 1),
  )
    .filter((date) => alarm.weekdays.includes(getWeekday(date)))
    .map(resolveTarget);
  return { app, alarm, targetAt, laterTargetsAt };
}

function arrangeSleep({ phone }: TestApp, wakeAt: Timestamp, random: Random): void {
  const night = generateNight({
    seed: random.nextInteger(1, 1e9),
    bedtimeAt: phone.clock.now(),
    wakeAt,
  });
  if (random.nextBoolean()) {
    for (const sample of night.sleepSamples) phone.health.addSamples([sample], sample.endAt);
  }
  if (random.nextBoolean(0.2)) return;

  phone.watch.app.setSignals(night, random.pickItem([30, 300, 900, 900]));
  phone.watch.app.openApp();
  phone.watch.app.setState('background');
  phone.watch.transport.injectFaults({
    random,
    lossProbability: random.pickItem([0, 0.1, 0.5]),
    duplicateProbability: random.pickItem([0, 0.5]),
    delayProbability: random.pickItem([0, 0.5]),
    maxDelayMs: random.pickItem([MINUTE_MS, 20 * MINUTE_MS, 30 * HOUR_MS]),
  });
}
