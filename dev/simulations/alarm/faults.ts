import { MINUTE_MS } from '../../../src/domain/time/duration';
import type { Timestamp } from '../../../src/domain/time/timestamp';
import type { Random } from '../../generators/random';
import type { TestApp } from '../../testing/test-app';

const MAX_FAULT_COUNT = 6;

interface Fault {
  at: Timestamp;
  applyFault: () => unknown;
}

/** Returns faults in time order. Most fall near the target, where they can race with a ring. */
export function planFaults(app: TestApp, targetAt: Timestamp, random: Random): Fault[] {
  const { phone } = app;
  const actions = [
    () => phone.terminateApp(),
    () => phone.appProcess?.terminateAfterCalls(random.nextInteger(0, 40)),
    () => phone.lockPhone(),
    () => phone.appProcess?.setState('background'),
    () => app.openApp(),
    () => app.launchApp(),
    () => (phone.storage.isDiskFull = true),
    () => phone.watch.app.setState('dead'),
  ];
  return Array.from({ length: random.nextInteger(0, MAX_FAULT_COUNT) }, () => ({
    at: random.nextBoolean(0.7)
      ? targetAt + random.nextInteger(-35, 15) * MINUTE_MS + random.pickItem([-1, 0, 1000, 30_000])
      : random.nextInteger(phone.clock.now(), targetAt),
    applyFault: random.pickItem<() => unknown>(actions),
  })).sort((first, second) => first.at - second.at);
}
