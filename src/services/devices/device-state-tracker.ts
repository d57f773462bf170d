import { dequal } from 'dequal';
import { createNanoEvents } from 'nanoevents';
import type { StoreApi } from 'zustand/vanilla';

import {
  type ChangeSource,
  classifyReport,
  type ExpectedWrite,
  includePowerOn,
} from '../../domain/devices/classify-report';
import type {
  CharacteristicWrite,
  DeviceCatalog,
  DeviceState,
  DeviceStates,
} from '../../domain/devices/device';
import { findDevice } from '../../domain/devices/device-roles';
import type { HubScene } from '../../domain/hub/hub-scene';
import type { PlatformResult } from '../../platform/platform-result';
import type { ServiceContext } from '../service-context';

interface StateTrackerDependencies extends Pick<ServiceContext, 'clock' | 'homeClient'> {
  store: Pick<StoreApi<DeviceCatalog & { states: DeviceStates }>, 'getState'> & {
    setState(changes: { states: DeviceStates }): void;
  };
}

interface StateTrackerEvents {
  /** Something other than the app's own writes changed the device. */
  externalChange: (deviceId: string, source: ChangeSource) => void;
}

/** Every read, write and report of a device passes through it, so it can tell who changed what. */
export class DeviceStateTracker {
  readonly events = createNanoEvents<StateTrackerEvents>();
  private expectedWrites: ExpectedWrite[] = [];

  constructor(private readonly dependencies: StateTrackerDependencies) {}

  getKnownState(deviceId: string): DeviceState | null {
    return this.dependencies.store.getState().states[deviceId] ?? null;
  }

  /** A suspended app gets no reports, so a read can also reveal an external change. */
  async readState(deviceId: string): PlatformResult<DeviceState> {
    const stateBeforeRead = this.getKnownState(deviceId);
    const result = await this.dependencies.homeClient.readDevice(deviceId);
    const isOutdated = this.getKnownState(deviceId) !== stateBeforeRead;
    if (result.isErr() || isOutdated) return result;
    if (stateBeforeRead) this.handleReport(deviceId, result.value);
    else this.setKnownState(deviceId, result.value);
    return result;
  }

  async writeCharacteristic(write: CharacteristicWrite): PlatformResult {
    const { clock, homeClient } = this.dependencies;
    const stateBeforeWrite = this.getKnownState(write.deviceId);
    const valueBeforeWrite = stateBeforeWrite?.[write.characteristic];
    const ownWrite: ExpectedWrite = { ...write, at: clock.now(), origin: 'app' };
    const ownWrites = stateBeforeWrite?.power === 0 ? includePowerOn(ownWrite) : [ownWrite];
    this.expectedWrites.push(...ownWrites);
    // Assumed at once, so that a person who undoes the write before its response is noticed.
    this.replaceKnownValue(write, valueBeforeWrite, write.value);

    const result = await homeClient.writeCharacteristic(write);
    if (result.isOk()) return result;

    this.replaceKnownValue(write, write.value, valueBeforeWrite);
    // A write that timed out may still take effect.
    if (result.error.code !== 'timeout') {
      this.expectedWrites = this.expectedWrites.filter((other) => !ownWrites.includes(other));
    }
    return result;
  }

  handleReport(deviceId: string, values: DeviceState): void {
    const { clock, store } = this.dependencies;
    const device = findDevice(store.getState(), deviceId);
    const knownState = this.getKnownState(deviceId);
    if (!device || !knownState) return;
    const { state, source, expectedWrites } = classifyReport({
      device,
      knownState,
      values,
      expectedWrites: this.expectedWrites,
      now: clock.now(),
    });
    this.expectedWrites = expectedWrites;
    this.setKnownState(deviceId, state);
    if (source) this.events.emit('externalChange', deviceId, source);
  }

  /** Replaces the hub's future writes, which must not count as manual changes. */
  expectHubScenes(scenes: readonly HubScene[]): void {
    const now = this.dependencies.clock.now();
    const hubWrites = scenes.flatMap(({ fireAt, writes }) =>
      writes.flatMap((write) => includePowerOn({ ...write, at: fireAt, origin: 'hub' })),
    );
    this.expectedWrites = [...this.expectedWrites.filter(({ at }) => at <= now), ...hubWrites];
  }

  private replaceKnownValue(
    { deviceId, characteristic }: CharacteristicWrite,
    expectedValue: number | undefined,
    newValue: number | undefined,
  ): void {
    const state = this.getKnownState(deviceId);
    if (!state || state[characteristic] !== expectedValue) return;
    this.setKnownState(deviceId, { ...state, [characteristic]: newValue });
  }

  private setKnownState(deviceId: string, state: DeviceState): void {
    const { store } = this.dependencies;
    if (dequal(state, this.getKnownState(deviceId))) return;
    store.setState({ states: { ...store.getState().states, [deviceId]: state } });
  }
}
