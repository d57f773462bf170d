import type { AppDriver } from './app-driver';
import { addHealthSamples } from './sleep-history';
import { generateHealthHistory } from '../../dev/generators/generate-history';
import { createAlarm } from '../../dev/testing/alarm-fixtures';
import { createBiometricSample, createSleepSample } from '../../dev/testing/sleep-fixtures';
import { parseTime, TEST_TIME_ZONE } from '../../dev/testing/test-phone';
import type { Alarm } from '../../src/domain/alarm/alarm';
import type { SleepStage } from '../../src/domain/sleep/stages';
import { MINUTE_MS } from '../../src/domain/time/duration';

/** Longer than the hold that End night needs, with a margin for a busy machine. */
const HOLD_MS = 2000;

/** Ends the health access state `no_data` without creating a night. */
export async function addHeartRateSample(app: AppDriver): Promise<void> {
  const sample = createBiometricSample('heartRate', '21:00', 62);
  await addHealthSamples(app, [sample]);
  await app.advanceBy(0);
}

/** Fills Health with the nights before the test evening. */
export async function addHealthHistory(app: AppDriver, nightCount: number): Promise<void> {
  const samples = generateHealthHistory({
    nightCount,
    lastWakeDate: '2027-01-10',
    timeZone: TEST_TIME_ZONE,
  });
  await addHealthSamples(app, samples);
}

/** Saves an enabled alarm, by default from 06:30 to 07:00 on every day. */
export async function saveAlarm(app: AppDriver, overrides: Partial<Alarm> = {}): Promise<void> {
  const alarm = createAlarm(overrides);
  await app.evaluate(({ services }, value) => services.alarmController.saveAlarm(value), alarm);
}

export async function startNight(app: AppDriver): Promise<void> {
  await app.evaluate(({ services }) => services.nightController.startNight());
}

export async function pressStartNight({ page }: AppDriver): Promise<void> {
  await page.getByRole('button', { name: 'Start night' }).click();
  await page.waitForURL('/bedside');
}

export async function holdEndNight({ page }: AppDriver): Promise<void> {
  await page.getByRole('button', { name: 'End night' }).click({ delay: HOLD_MS });
}

/** Advances to `time`, and delivers a 5 min sample that ends then. */
export async function observeStage(app: AppDriver, stage: SleepStage, time: string): Promise<void> {
  const endAt = parseTime(time);
  const sample = { ...createSleepSample(stage, time, time), startAt: endAt - 5 * MINUTE_MS };
  await app.advanceTo(endAt);
  await addHealthSamples(app, [sample]);
  await app.advanceBy(0);
}

/** Advances to `time`, ends the night and waits for its summary. */
export async function endNight(app: AppDriver, time: string): Promise<void> {
  await app.advanceTo(parseTime(time));
  await app.evaluate(({ services }) => services.nightController.endNight({ skipAlarm: false }));
  await app.page.waitForURL('/night/*');
}

export function listOpenedUrls(app: AppDriver): Promise<string[]> {
  return app.evaluate(({ phone }) => phone.system.openedUrls);
}
