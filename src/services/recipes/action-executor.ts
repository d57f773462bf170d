import type { AutomationStateStore } from './automation-state-store';
import type { DeviceRestorer } from './device-restorer';
import { insertActionLog } from '../../database/repositories/action-log-repository';
import {
  recordFiring,
  recordManualChange,
  recordOutcome,
} from '../../domain/automation/automation-transitions';
import type { DeviceState } from '../../domain/devices/device';
import { getDeviceValue } from '../../domain/devices/device-state';
import { planRamp } from '../../domain/devices/plan-ramp';
import type { RampOutcome, RampPlan } from '../../domain/devices/ramp';
import { hasManualChange } from '../../domain/devices/restore-point';
import type { ActionLogEntry } from '../../domain/recipes/action-log';
import { createLogEntry, isWakeAction } from '../../domain/recipes/fired-action';
import type { ActionSelection, DeviceTask } from '../../domain/recipes/select-recipe-actions';
import { SECOND_MS } from '../../domain/time/duration';
import type { DeviceController, RunningRamp } from '../devices/device-controller';
import type { DeviceRegistry } from '../devices/device-registry';
import type { ServiceContext } from '../service-context';

interface ExecutorDependencies extends Pick<ServiceContext, 'clock' | 'createId' | 'tasks'> {
  automationState: AutomationStateStore;
  deviceController: DeviceController;
  deviceRegistry: DeviceRegistry;
  deviceRestorer: DeviceRestorer;
}

interface LoggedTask extends DeviceTask {
  nightId: string;
  /** One per action, as they are logged if the process dies. */
  entries: ActionLogEntry[];
}

interface RunningTask extends LoggedTask {
  ramp: RunningRamp;
}

/** Runs a night's selected actions, and logs each exactly once, even across a crash. */
export class ActionExecutor {
  private readonly runningTasks = new Map<string, RunningTask>();

  constructor(private readonly dependencies: ExecutorDependencies) {}

  /** Logs the actions that the previous process left running. */
  async start(): Promise<void> {
    const { automationState, deviceRegistry } = this.dependencies;
    deviceRegistry.stateTracker.events.on('externalChange', (deviceId, source) => {
      if (source === 'manual') this.handleManualChange(deviceId);
    });

    const { runningActions } = automationState.getState();
    if (runningActions.length === 0) return;
    await automationState.updateState(
      (state) => ({ ...state, runningActions: [] }),
      (transaction) => insertActionLog(transaction, runningActions),
    );
  }

  /** The latest task of each device that has one. */
  listRunningTasks(): RunningTask[] {
    return [...this.runningTasks.values()];
  }

  executeActions(nightId: string, selection: ActionSelection): void {
    const { automationState, clock, createId } = this.dependencies;
    const firing = { nightId, at: clock.now() };
    const skippedEntries = selection.skippedActions.map((fired) =>
      createLogEntry(fired, { ...firing, id: createId(), result: 'skipped', detail: fired.reason }),
    );
    const newTasks = selection.tasks.map((task) => ({
      ...task,
      nightId,
      entries: task.actions.map((fired) =>
        createLogEntry(fired, {
          ...firing,
          id: createId(),
          result: 'cancelled',
          detail: 'interrupted',
        }),
      ),
    }));
    const saving = automationState.updateState(
      (state) => ({
        ...recordFiring(state, selection, firing),
        runningActions: [...state.runningActions, ...newTasks.flatMap((task) => task.entries)],
      }),
      (transaction) => insertActionLog(transaction, skippedEntries),
    );
    for (const task of newTasks) this.startTask(task, saving);
  }

  /** No write precedes `saving`, so a crash cannot leave a change that the log does not show. */
  private startTask(task: LoggedTask, saving: Promise<void>): void {
    const { deviceController, deviceRestorer, tasks } = this.dependencies;
    const target = { ownerId: task.nightId, deviceId: task.device.id };
    let hasCreatedRestorePoint = false;
    const ramp = deviceController.startRamp({
      deviceId: target.deviceId,
      createPlan: (state, completedMs) => this.planTask(task, state, completedMs),
      prepareWrites: async (state, steps) => {
        await saving;
        if (task.device.role === 'light') return;
        hasCreatedRestorePoint ||= deviceRestorer.findPoint(target) === null;
        await deviceRestorer.recordWrites(target, state, steps);
      },
      canRetry: true,
    });
    const runningTask = { ...task, ramp };
    this.runningTasks.set(target.deviceId, runningTask);

    tasks.runInBackground('recipe_action_failed', async () => {
      const outcome = await ramp.outcome;
      if (this.runningTasks.get(target.deviceId) === runningTask)
        this.runningTasks.delete(target.deviceId);
      if (hasCreatedRestorePoint && outcome.lastWriteAt === null)
        void deviceRestorer.removePoint(target);
      await this.logOutcome(task, outcome);
      deviceRestorer.requestRestore();
    });
  }

  private planTask(task: LoggedTask, state: DeviceState, completedMs: number): RampPlan {
    const { device, command, actions, nightId } = task;
    const point = this.dependencies.deviceRestorer.findPoint({
      ownerId: nightId,
      deviceId: device.id,
    });
    if (point && hasManualChange(device, state, point)) this.handleManualChange(device.id);

    const { progress } = this.dependencies.automationState.getState();
    if (progress?.manualDeviceIds.includes(device.id) && !actions.some(isWakeAction)) {
      return { type: 'skipped', reason: 'manual_change' };
    }
    // The rest of a transition never becomes 0, which would mean one large step.
    const remainingSec = Math.max(
      Math.min(1, command.transitionSec),
      command.transitionSec - completedMs / SECOND_MS,
    );
    return planRamp(device, state, { ...command, transitionSec: remainingSec });
  }

  private logOutcome(task: LoggedTask, outcome: RampOutcome): Promise<void> {
    const { automationState, clock } = this.dependencies;
    const { result, reason, startState, endState } = outcome;
    const entries = task.entries.map((entry) => ({
      ...entry,
      endAt: outcome.lastWriteAt ?? entry.at,
      result,
      detail: reason,
      startValue: startState && getDeviceValue(task.device, startState),
      endValue: endState && getDeviceValue(task.device, endState),
    }));
    return automationState.updateState(
      (state) => ({
        ...recordOutcome(state, task, outcome, { nightId: task.nightId, at: clock.now() }),
        runningActions: state.runningActions.filter((entry) => !task.entries.includes(entry)),
      }),
      (transaction) => insertActionLog(transaction, entries),
    );
  }

  private handleManualChange(deviceId: string): void {
    void this.dependencies.automationState.updateState((state) =>
      recordManualChange(state, deviceId),
    );
  }
}
