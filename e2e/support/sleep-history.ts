import type { AppDriver } from './app-driver';
import type { NewHealthSample, NewSleepSample } from '../../dev/fakes/fake-health-store';
import { createSleepSample } from '../../dev/testing/sleep-fixtures';

/** Consecutive nights of core sleep from 23:00, newest first. The newest ends on Sunday, January 10. */
export function createPastNights(wakeTimes: readonly string[]): NewSleepSample[] {
  return wakeTimes.map((wakeTime, index) =>
    createSleepSample('core', '23:00', wakeTime, { dayOffset: -1 - index }),
  );
}

export async function addHealthSamples(
  app: AppDriver,
  samples: readonly NewHealthSample[],
): Promise<void> {
  await app.evaluate(({ phone }, value) => phone.health.addSamples(value), samples);
}

export async function importHealthSamples(
  app: AppDriver,
  samples: readonly NewHealthSample[],
): Promise<void> {
  await addHealthSamples(app, samples);
  await app.evaluate(({ services }) => services.historyImporter.importHistory());
}
