import type { ServiceContext } from './service-context';
import type { DeadlineTimer } from './task-runner';
import { MINUTE_MS, SECOND_MS } from '../domain/time/duration';
import type { ErrorCode } from '../platform/error-reporter';

const FIRST_DELAY_MS = 30 * SECOND_MS;
const MAX_DELAY_MS = 30 * MINUTE_MS;

/** Runs a task again after each failure, with exponential backoff. */
export class RetryTimer {
  private readonly timer: DeadlineTimer;
  private delayMs = FIRST_DELAY_MS;

  constructor(
    private readonly dependencies: Pick<ServiceContext, 'clock' | 'tasks'>,
    errorCode: ErrorCode,
    task: () => unknown,
  ) {
    this.timer = dependencies.tasks.createTimer(errorCode, task);
  }

  recordAttempt({ hasFailed }: { hasFailed: boolean }): void {
    this.timer.setDeadline(hasFailed ? this.dependencies.clock.now() + this.delayMs : null);
    this.delayMs = hasFailed ? Math.min(MAX_DELAY_MS, this.delayMs * 2) : FIRST_DELAY_MS;
  }
}
