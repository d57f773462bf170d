import type { AutomationStateStore } from './automation-state-store';
import type { DeviceState } from '../../domain/devices/device';
import { findDevice } from '../../domain/devices/device-roles';
import type { RampStep } from '../../domain/devices/ramp';
import {
  addExpectedWrites,
  findRestorePoint,
  isRestoreExpired,
  planRestore,
  type RestorePoint,
  type RestoreTarget,
} from '../../domain/devices/restore-point';
import { createCoalescedTask } from '../coalesced-task';
import type { DeviceController } from '../devices/device-controller';
import type { DeviceRegistry } from '../devices/device-registry';
import { RetryTimer } from '../retry-timer';
import type { ServiceContext } from '../service-context';

interface RestorerDependencies extends Pick<ServiceContext, 'clock' | 'tasks'> {
  automationState: AutomationStateStore;
  deviceController: DeviceController;
  deviceRegistry: DeviceRegistry;
}

/** Undoes what an ended night or preview did to its devices, and retries until that succeeds. */
export class DeviceRestorer {
  /** The preview that is running. Its devices, like the active night's, are not restored yet. */
  previewId: string | null = null;
  readonly restoreDevices = createCoalescedTask(() => this.restoreDuePoints());
  private readonly retryTimer: RetryTimer;

  constructor(private readonly dependencies: RestorerDependencies) {
    this.retryTimer = new RetryTimer(dependencies, 'device_restore_failed', this.restoreDevices);
  }

  start(): void {
    // The homes are loaded again in the foreground and when a device becomes reachable.
    this.dependencies.deviceRegistry.store.subscribe(({ homes }, previous) => {
      if (homes !== previous.homes) this.requestRestore();
    });
  }

  requestRestore(): void {
    this.dependencies.tasks.runInBackground('device_restore_failed', this.restoreDevices);
  }

  findPoint(target: RestoreTarget): RestorePoint | null {
    return findRestorePoint(this.dependencies.automationState.getState().restorePoints, target);
  }

  /** Call it before the first of `steps` is written, with the state that they start from. */
  recordWrites(
    { ownerId, deviceId }: RestoreTarget,
    originalState: DeviceState,
    steps: readonly RampStep[],
  ): Promise<void> {
    const { automationState, clock } = this.dependencies;
    const point = { ownerId, deviceId, createdAt: clock.now(), originalState };
    return automationState.updateState((state) => ({
      ...state,
      restorePoints: addExpectedWrites(state.restorePoints, point, steps),
    }));
  }

  removePoint(target: RestoreTarget): Promise<void> {
    return this.dependencies.automationState.updateState((state) => {
      const removedPoint = findRestorePoint(state.restorePoints, target);
      return {
        ...state,
        restorePoints: state.restorePoints.filter((point) => point !== removedPoint),
      };
    });
  }

  private async restoreDuePoints(): Promise<void> {
    const { automationState } = this.dependencies;
    const deviceIds = new Set(
      automationState.getState().restorePoints.map((point) => point.deviceId),
    );
    const results = await Promise.all(
      [...deviceIds].map((deviceId) => this.restoreDevice(deviceId)),
    );
    const hasFailed = results.includes('failed');
    this.retryTimer.recordAttempt({ hasFailed });
  }

  /** Undoes a device's points newest first, because each began from the result of the one before. */
  private async restoreDevice(deviceId: string): Promise<'done' | 'failed'> {
    const { automationState, clock, deviceController, deviceRegistry } = this.dependencies;
    const { progress, restorePoints } = automationState.getState();
    const point = restorePoints.findLast((candidate) => candidate.deviceId === deviceId);
    if (!point || point.ownerId === progress?.nightId || point.ownerId === this.previewId)
      return 'done';
    // The ramp's owner requests another restore when it ends.
    if (deviceController.isRamping(deviceId)) return 'done';

    const device = findDevice(deviceRegistry.store.getState(), deviceId);
    if (device && !device.isDeleted && !isRestoreExpired(device, point, clock.now())) {
      const { result } = await deviceController.startRamp({
        deviceId,
        createPlan: (state) => planRestore(device, state, this.findPoint(point)),
        prepareWrites: (state, steps) => this.recordWrites(point, state, steps),
        canRetry: false,
      }).outcome;
      if (result !== 'ok' && result !== 'skipped') return 'failed';
    }
    await this.removePoint(point);
    return this.restoreDevice(deviceId);
  }
}
