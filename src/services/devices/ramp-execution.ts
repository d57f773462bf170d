import { err, ok } from 'neverthrow';

import type { DeviceStateTracker } from './device-state-tracker';
import type { DeviceState } from '../../domain/devices/device';
import {
  applySteps,
  type RampOutcome,
  type RampPlan,
  type RampStep,
} from '../../domain/devices/ramp';
import type { ActionReason } from '../../domain/recipes/action-log';
import { MINUTE_MS, SECOND_MS } from '../../domain/time/duration';
import type { Timestamp } from '../../domain/time/timestamp';
import type { PlatformError, PlatformErrorCode } from '../../platform/platform-result';
import type { ServiceContext } from '../service-context';

const RETRY_DELAY_MS = 30 * SECOND_MS;
/** A timer that fires this late shows that the app was suspended. */
const SUSPENSION_THRESHOLD_MS = 2 * SECOND_MS;
/** After a longer suspension a ramp is out of date, and is not continued. */
const MAX_SUSPENSION_MS = 10 * MINUTE_MS;

type Ending = Pick<RampOutcome, 'result' | 'reason'>;

const FAILED_IN_BACKGROUND: Ending = { result: 'failed', reason: 'background' };
const ENDINGS_BY_ERROR: Partial<Record<PlatformErrorCode, Ending>> = {
  unreachable: { result: 'unreachable', reason: 'no_response' },
  timeout: { result: 'unreachable', reason: 'no_response' },
  background: FAILED_IN_BACKGROUND,
  denied: { result: 'failed', reason: 'access_denied' },
};

export interface RampRequest {
  deviceId: string;
  /** Called once per attempt. `completedMs` is how much of the ramp the first attempt covered. */
  createPlan: (state: DeviceState, completedMs: number) => RampPlan;
  /** Awaited before an attempt's first write. */
  prepareWrites?: (state: DeviceState, steps: readonly RampStep[]) => Promise<void>;
  /** Whether an unreachable device gets one more attempt. */
  canRetry: boolean;
}

export interface RampDependencies extends Pick<ServiceContext, 'clock' | 'tasks'> {
  stateTracker: DeviceStateTracker;
}

/** Runs one ramp on one device, a write at a time. */
export class RampExecution {
  private readonly abortController = new AbortController();
  private cancellation: Ending | null = null;
  private startState: DeviceState | null = null;
  private endState: DeviceState | null = null;
  private completedMs = 0;
  private lastWriteAt: Timestamp | null = null;

  constructor(
    private readonly dependencies: RampDependencies,
    private readonly request: RampRequest,
  ) {}

  cancel(reason: ActionReason): void {
    this.cancellation ??= { result: 'cancelled', reason };
    this.abortController.abort();
  }

  /** A change that precedes the first read is part of the ramp's start state, and cancels nothing. */
  handleExternalChange(reason: ActionReason): void {
    if (this.startState) this.cancel(reason);
  }

  async run(): Promise<RampOutcome> {
    let ending = await this.attemptRamp(false);
    if (ending.result === 'unreachable' && this.request.canRetry) {
      const retryAt = this.dependencies.clock.now() + RETRY_DELAY_MS;
      ending = (await this.waitUntil(retryAt)) ?? (await this.attemptRamp(true));
    }
    const { startState, endState, lastWriteAt } = this;
    return { ...ending, startState, endState, lastWriteAt };
  }

  private async attemptRamp(isRetry: boolean): Promise<Ending> {
    const { stateTracker } = this.dependencies;
    const { deviceId, createPlan } = this.request;
    const reading = await stateTracker.readState(deviceId);
    if (this.cancellation) return this.cancellation;

    // HomeKit's reachability lags, so the write is attempted anyway, from the last known state.
    const usableReading = reading.orElse((error) => {
      const knownState = stateTracker.getKnownState(deviceId);
      return knownState && error.code === 'unreachable' ? ok(knownState) : err(error);
    });
    if (usableReading.isErr()) return convertToEnding(usableReading.error);

    const state = usableReading.value;
    const readFailure = reading.isErr() ? convertToEnding(reading.error) : null;
    const plan = createPlan(state, this.completedMs);
    this.startState ??= state;
    this.endState = state;
    if (plan.type === 'skipped') return readFailure ?? { result: 'skipped', reason: plan.reason };
    const [firstStep] = plan.steps;
    if (!firstStep)
      return (
        readFailure ?? { result: 'ok', reason: this.lastWriteAt === null ? 'already_set' : null }
      );
    return this.writeSteps(state, plan.steps, isRetry || readFailure ? firstStep.offsetMs : 0);
  }

  /** Times each step from the one before, so a slow device or a late timer never causes a burst. */
  private async writeSteps(
    state: DeviceState,
    steps: readonly RampStep[],
    startOffsetMs: number,
  ): Promise<Ending> {
    const { clock } = this.dependencies;
    let previous = { offsetMs: startOffsetMs, at: clock.now() };
    for (const [index, step] of steps.entries()) {
      if (step.offsetMs > previous.offsetMs) {
        const ending = await this.waitUntil(previous.at + step.offsetMs - previous.offsetMs);
        if (ending) return ending;
        previous = { offsetMs: step.offsetMs, at: clock.now() };
      }
      if (index === 0) await this.request.prepareWrites?.(state, steps);
      const ending = this.cancellation ?? (await this.writeStep(step));
      if (ending) return ending;
    }
    return { result: 'ok', reason: null };
  }

  private async writeStep(step: RampStep): Promise<Ending | null> {
    const { clock, stateTracker } = this.dependencies;
    const { characteristic, value } = step;
    const { deviceId } = this.request;
    const result = await stateTracker.writeCharacteristic({ deviceId, characteristic, value });
    if (result.isOk() || result.error.code === 'timeout') this.lastWriteAt = clock.now();
    if (result.isErr()) return convertToEnding(result.error);
    this.endState = applySteps(this.endState ?? {}, [step]);
    this.completedMs = step.offsetMs;
    return null;
  }

  /** Returns how the ramp ends, or `null` if it continues at `at`. */
  private async waitUntil(at: Timestamp): Promise<Ending | null> {
    const { clock, stateTracker, tasks } = this.dependencies;
    const dueAt = Math.max(at, clock.now());
    await tasks.waitUntil(dueAt, this.abortController.signal);
    const delayMs = clock.now() - dueAt;
    if (delayMs > MAX_SUSPENSION_MS) return FAILED_IN_BACKGROUND;
    // The read reveals a change made during the suspension, which cancels this ramp.
    if (delayMs > SUSPENSION_THRESHOLD_MS) await stateTracker.readState(this.request.deviceId);
    return this.cancellation;
  }
}

function convertToEnding({ code }: PlatformError): Ending {
  return ENDINGS_BY_ERROR[code] ?? { result: 'failed', reason: 'device_error' };
}
