import { createStore } from 'zustand/vanilla';

import type { DeviceController } from './device-controller';
import type { DeviceRegistry } from './device-registry';
import type { RampRequest } from './ramp-execution';
import {
  findNightLightSession,
  type NightLightSession,
  replaceNightLightSession,
} from '../../database/repositories/night-light-repository';
import type { Device } from '../../domain/devices/device';
import { findDevice } from '../../domain/devices/device-roles';
import {
  NIGHT_LIGHT_DURATION_MS,
  planNightLightOff,
  planNightLightOn,
  selectNightLight,
} from '../../domain/devices/night-light';
import type { RampOutcome } from '../../domain/devices/ramp';
import { MINUTE_MS } from '../../domain/time/duration';
import type { ServiceContext } from '../service-context';
import type { DeadlineTimer } from '../task-runner';

const OFF_RETRY_DELAY_MS = MINUTE_MS;

interface NightLightState {
  /** `unavailable` without a mapped lamp that dims, without Home access, and when away. */
  status: 'unavailable' | 'off' | 'on';
  /** The lamp that `toggleLight` turns on. */
  deviceId: string | null;
  /** Whether the lamp failed to follow the last request. */
  hasFailed: boolean;
}

interface NightLightDependencies extends Pick<
  ServiceContext,
  'clock' | 'database' | 'settings' | 'tasks'
> {
  deviceController: DeviceController;
  deviceRegistry: DeviceRegistry;
}

/** Holds one lamp at 5% for 10 min, or until a person or a wake window recipe changes it. */
export class NightLight {
  readonly store = createStore<NightLightState>(() => ({
    status: 'unavailable',
    deviceId: null,
    hasFailed: false,
  }));
  private readonly offTimer: DeadlineTimer;
  private session: NightLightSession | null = null;
  private runningRequest: RampRequest | null = null;
  private isTurningOff = false;
  private isAway = false;

  constructor(private readonly dependencies: NightLightDependencies) {
    this.offTimer = dependencies.tasks.createTimer('night_light_failed', () => this.turnOff());
  }

  async start(): Promise<void> {
    const { database, deviceController, deviceRegistry, settings } = this.dependencies;
    this.applySession(await database.read(findNightLightSession));
    settings.store.subscribe(() => this.publishStatus());
    deviceRegistry.store.subscribe(({ devices, access }, previous) => {
      if (devices !== previous.devices || access !== previous.access) this.publishStatus();
    });
    deviceRegistry.stateTracker.events.on('externalChange', (deviceId) => {
      // A request's own read can reveal an older change. A newer one cancels the request.
      if (!this.runningRequest) this.releaseLamp(deviceId);
    });
    deviceController.events.on('rampStart', (request) => {
      if (request !== this.runningRequest) this.releaseLamp(request.deviceId);
    });
  }

  /** Returns at once. A failure shows up in `hasFailed`. */
  toggleLight(): void {
    const lamp = this.findAvailableLamp();
    const isOn = this.store.getState().status === 'on';
    this.dependencies.tasks.runInBackground('night_light_failed', async () => {
      if (isOn) await this.turnOff();
      else if (lamp) await this.turnOn(lamp);
    });
  }

  isUsingLamp(deviceId: string): boolean {
    return this.session?.deviceId === deviceId;
  }

  setAway(isAway: boolean): void {
    this.isAway = isAway;
    this.publishStatus();
  }

  async turnOff(): Promise<void> {
    const { clock, deviceRegistry } = this.dependencies;
    const lamp = findDevice(deviceRegistry.store.getState(), this.session?.deviceId ?? null);
    if (!lamp) return;
    this.isTurningOff = true;
    this.publishStatus();

    const outcome = await this.runRequest(lamp, (state) => planNightLightOff(lamp, state));
    if (!outcome || !this.session) return;
    const retryAt = clock.now() + OFF_RETRY_DELAY_MS;
    this.saveSession(
      isFailure(outcome) && !lamp.isDeleted ? { ...this.session, offAt: retryAt } : null,
    );
  }

  /** Never retries: a lamp that came on 30 s late would find the sleeper back in bed. */
  private async turnOn(lamp: Device): Promise<void> {
    const offAt = this.dependencies.clock.now() + NIGHT_LIGHT_DURATION_MS;
    this.saveSession({ deviceId: lamp.id, offAt });
    const outcome = await this.runRequest(lamp, () => planNightLightOn(lamp));
    if (outcome && (outcome.result === 'cancelled' || outcome.lastWriteAt === null))
      this.releaseLamp(lamp.id);
  }

  /** Returns `null` when another toggle has replaced this request. */
  private async runRequest(
    lamp: Device,
    createPlan: RampRequest['createPlan'],
  ): Promise<RampOutcome | null> {
    const request = { deviceId: lamp.id, createPlan, canRetry: false };
    this.runningRequest = request;
    this.store.setState({ hasFailed: false });
    const outcome = await this.dependencies.deviceController.startRamp(request, 'night_light')
      .outcome;
    if (request !== this.runningRequest) return null;
    this.runningRequest = null;
    this.store.setState({ hasFailed: isFailure(outcome) });
    return outcome;
  }

  private findAvailableLamp(): Device | null {
    const { deviceRegistry, settings } = this.dependencies;
    const registry = deviceRegistry.store.getState();
    if (this.isAway || registry.access === 'denied') return null;
    return selectNightLight(registry, settings.getSettings().nightLightDeviceId);
  }

  private releaseLamp(deviceId: string): void {
    if (this.isUsingLamp(deviceId)) this.saveSession(null);
  }

  private saveSession(session: NightLightSession | null): void {
    const { database, tasks } = this.dependencies;
    this.applySession(session);
    tasks.runInBackground('night_light_save_failed', () =>
      database.write((transaction) => replaceNightLightSession(transaction, session)),
    );
  }

  private applySession(session: NightLightSession | null): void {
    this.session = session;
    this.isTurningOff = false;
    this.offTimer.setDeadline(session?.offAt ?? null);
    this.publishStatus();
  }

  private publishStatus(): void {
    const deviceId = this.findAvailableLamp()?.id ?? null;
    const idleStatus = deviceId === null ? 'unavailable' : 'off';
    this.store.setState({
      deviceId,
      status: this.session && !this.isTurningOff ? 'on' : idleStatus,
    });
  }
}

function isFailure({ result }: RampOutcome): boolean {
  return result === 'unreachable' || result === 'failed';
}
