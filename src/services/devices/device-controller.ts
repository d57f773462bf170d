import { createNanoEvents } from 'nanoevents';

import { type RampDependencies, RampExecution, type RampRequest } from './ramp-execution';
import type { RampOutcome } from '../../domain/devices/ramp';
import type { ActionReason } from '../../domain/recipes/action-log';

export interface RunningRamp {
  outcome: Promise<RampOutcome>;
  /** No further write starts. `outcome` resolves after the one in flight. */
  cancel(reason: ActionReason): void;
}

interface DeviceControllerEvents {
  rampStart: (request: RampRequest) => void;
}

/** Keeps each device to one ramp and one write in flight. */
export class DeviceController {
  readonly events = createNanoEvents<DeviceControllerEvents>();
  private readonly ramps = new Map<
    string,
    { execution: RampExecution; outcome: Promise<RampOutcome> }
  >();

  constructor(private readonly dependencies: RampDependencies) {}

  start(): void {
    this.dependencies.stateTracker.events.on('externalChange', (deviceId, source) => {
      const reason = source === 'manual' ? 'manual_change' : 'superseded';
      this.ramps.get(deviceId)?.execution.handleExternalChange(reason);
    });
  }

  isRamping(deviceId: string): boolean {
    return this.ramps.has(deviceId);
  }

  /** Cancels the device's running ramp with `cancelReason`, and continues from where it stopped. */
  startRamp(request: RampRequest, cancelReason: ActionReason = 'superseded'): RunningRamp {
    const { deviceId } = request;
    const previous = this.ramps.get(deviceId);
    previous?.execution.cancel(cancelReason);

    const execution = new RampExecution(this.dependencies, request);
    const outcome = Promise.allSettled(previous ? [previous.outcome] : [])
      .then(() => execution.run())
      .finally(() => {
        if (this.ramps.get(deviceId)?.execution === execution) this.ramps.delete(deviceId);
      });
    this.ramps.set(deviceId, { execution, outcome });
    this.events.emit('rampStart', request);
    return { outcome, cancel: (reason) => execution.cancel(reason) };
  }
}
