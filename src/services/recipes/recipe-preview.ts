import { createStore } from 'zustand/vanilla';

import type { DeviceRestorer } from './device-restorer';
import { planRamp } from '../../domain/devices/plan-ramp';
import { type RampOutcome, shortenRamp } from '../../domain/devices/ramp';
import { listFiredActions } from '../../domain/recipes/fired-action';
import { buildRecipe, type RecipeInput } from '../../domain/recipes/recipe';
import { type DeviceTask, selectRecipeActions } from '../../domain/recipes/select-recipe-actions';
import { SECOND_MS } from '../../domain/time/duration';
import type { DeviceController } from '../devices/device-controller';
import type { DeviceRegistry } from '../devices/device-registry';
import type { NightLight } from '../devices/night-light';
import type { ServiceContext } from '../service-context';

export const PREVIEW_RAMP_MS = 8 * SECOND_MS;
export const PREVIEW_HOLD_MS = 4 * SECOND_MS;

export interface PreviewOutcome extends Pick<RampOutcome, 'result' | 'reason'> {
  deviceId: string;
  deviceName: string;
}

interface RecipePreviewState {
  status: 'idle' | 'running' | 'restoring';
  /** One per device of the latest preview, once its ramps have ended. */
  outcomes: PreviewOutcome[];
}

interface PreviewDependencies extends Pick<ServiceContext, 'clock' | 'createId' | 'tasks'> {
  deviceController: DeviceController;
  deviceRegistry: DeviceRegistry;
  deviceRestorer: DeviceRestorer;
  nightLight: NightLight;
}

/** "Try it now": runs a recipe in a few seconds, holds the result, and restores the devices. */
export class RecipePreview {
  readonly store = createStore<RecipePreviewState>(() => ({ status: 'idle', outcomes: [] }));
  private abortController = new AbortController();

  constructor(private readonly dependencies: PreviewDependencies) {}

  /** Returns at once. `busy` means that a preview, a recipe or the night light is using a device. */
  startPreview(input: RecipeInput): 'started' | 'busy' {
    const { clock, createId, deviceController, deviceRegistry, nightLight, tasks } =
      this.dependencies;
    const catalog = deviceRegistry.store.getState();
    const actions = listFiredActions([buildRecipe(input, clock.now(), createId)], catalog);
    const deviceTasks = selectRecipeActions(actions, catalog).tasks;
    const isDeviceBusy = deviceTasks.some(
      ({ device }) => deviceController.isRamping(device.id) || nightLight.isUsingLamp(device.id),
    );
    if (isDeviceBusy || this.store.getState().status !== 'idle') return 'busy';

    this.abortController = new AbortController();
    tasks.runInBackground('recipe_preview_failed', () => this.runPreview(deviceTasks));
    return 'started';
  }

  /** Restores the devices now. Does nothing without a running preview. */
  cancelPreview(): void {
    this.abortController.abort();
  }

  private async runPreview(deviceTasks: readonly DeviceTask[]): Promise<void> {
    const { clock, createId, deviceRestorer, tasks } = this.dependencies;
    const previewId = createId();
    deviceRestorer.previewId = previewId;
    this.store.setState({ status: 'running', outcomes: [] });

    const outcomes = await Promise.all(deviceTasks.map((task) => this.runTask(task, previewId)));
    this.store.setState({ outcomes });
    if (outcomes.some(({ result, reason }) => result === 'ok' && reason === null)) {
      await tasks.waitUntil(clock.now() + PREVIEW_HOLD_MS, this.abortController.signal);
    }

    deviceRestorer.previewId = null;
    this.store.setState({ status: 'restoring' });
    await deviceRestorer.restoreDevices();
    this.store.setState({ status: 'idle' });
  }

  private async runTask({ device, command }: DeviceTask, ownerId: string): Promise<PreviewOutcome> {
    const { deviceController, deviceRestorer } = this.dependencies;
    const deviceId = device.id;
    const ramp = deviceController.startRamp({
      deviceId,
      createPlan: (state) => shortenRamp(planRamp(device, state, command), PREVIEW_RAMP_MS),
      prepareWrites: (state, steps) =>
        deviceRestorer.recordWrites({ ownerId, deviceId }, state, steps),
      canRetry: false,
    });
    this.abortController.signal.addEventListener('abort', () => ramp.cancel('superseded'));
    const { result, reason } = await ramp.outcome;
    return { deviceId, deviceName: device.name, result, reason };
  }
}
