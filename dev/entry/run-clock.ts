import { SECOND_MS } from '../../src/domain/time/duration';
import type { VirtualClock } from '../fakes/virtual-clock';

const TICK_INTERVAL_MS = 100;
/** On a machine that cannot keep up, the clock runs slower instead of building a backlog. */
const MAX_TICK_MS = SECOND_MS;
/** The speed is read again after this much virtual time, so a slowdown is not overshot. */
export const MAX_CLOCK_STEP_MS = 10 * SECOND_MS;

/** Advances `clock` with real time, multiplied by the current speed. */
export async function runClock(clock: VirtualClock, getSpeed: () => number): Promise<never> {
  let previousTickAt = Date.now();
  for (;;) {
    await new Promise((resolve) => setTimeout(resolve, TICK_INTERVAL_MS));
    let remainingMs = Math.min(Date.now() - previousTickAt, MAX_TICK_MS);
    previousTickAt = Date.now();
    while (remainingMs > 0) {
      const speed = getSpeed();
      const realStepMs = Math.min(remainingMs, MAX_CLOCK_STEP_MS / speed);
      await clock.advanceBy(Math.round(realStepMs * speed));
      remainingMs -= realStepMs;
    }
  }
}
