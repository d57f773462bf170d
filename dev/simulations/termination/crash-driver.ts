import { actionLogTable } from '../../../src/database/schema/recipes';
import { MINUTE_MS } from '../../../src/domain/time/duration';
import type { Timestamp } from '../../../src/domain/time/timestamp';
import type { Services } from '../../../src/services/create-services';
import type { Random } from '../../generators/random';
import type { TestApp } from '../../testing/test-app';

const MAX_CALLS_BEFORE_CRASH = 80;

/** Uses the app like a sleeper whose app keeps crashing, also in the middle of an operation. */
export class CrashDriver {
  /** The log rows that were committed at some crash. */
  readonly committedLogIds = new Set<string>();
  crashCount = 0;

  constructor(
    private readonly app: TestApp,
    private readonly random: Random,
  ) {}

  /** Repeats `tap` after each crash until the reopened app shows its effect. */
  async tapUntil(
    isDone: (services: Services) => boolean,
    tap: (services: Services) => unknown,
  ): Promise<void> {
    while (!isDone(this.app.services)) {
      this.armCrash(0.4);
      // Not awaited: the promise never settles after a crash.
      void tap(this.app.services);
      await this.app.phone.clock.waitForIdle();
      await this.reopenApp();
    }
  }

  async sleepUntil(wakeAt: Timestamp): Promise<void> {
    const { phone } = this.app;
    while (phone.clock.now() < wakeAt) {
      this.armCrash(0.3);
      if (this.random.nextBoolean(0.1)) phone.terminateApp();
      const stepMs = this.random.nextInteger(MINUTE_MS, 60 * MINUTE_MS);
      await phone.clock.advanceTo(Math.min(wakeAt, phone.clock.now() + stepMs));
      await this.reopenApp();
    }
  }

  /** Leaves the app running with no crash pending. A launch can itself crash. */
  private async reopenApp(): Promise<void> {
    while (this.app.isTerminated()) {
      this.crashCount += 1;
      await this.recordCommittedRows();
      const launch = this.app.launchApp();
      this.armCrash(0.2);
      await launch;
    }
    this.app.phone.appProcess?.terminateAfterCalls(Infinity);
  }

  private armCrash(probability: number): void {
    if (!this.random.nextBoolean(probability)) return;
    const callCount = Math.floor(MAX_CALLS_BEFORE_CRASH * this.random.nextFloat() ** 2);
    this.app.phone.appProcess?.terminateAfterCalls(callCount);
  }

  private async recordCommittedRows(): Promise<void> {
    const rows = await this.app.readDatabase((transaction) =>
      transaction.select().from(actionLogTable),
    );
    // A hub action is stored ahead of its time, and is not in the log until then.
    for (const { id, at } of rows)
      if (at <= this.app.phone.clock.now()) this.committedLogIds.add(id);
  }
}
