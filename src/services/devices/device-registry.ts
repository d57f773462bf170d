import { Mutex } from 'async-mutex';
import { dequal } from 'dequal';
import { createStore } from 'zustand/vanilla';

import { DeviceStateTracker } from './device-state-tracker';
import { listDevices, replaceDevices } from '../../database/repositories/device-repository';
import type {
  Device,
  DeviceCatalog,
  DeviceRole,
  DeviceStates,
  Home,
  HomeSummary,
} from '../../domain/devices/device';
import {
  findDevice,
  listHomeDevices,
  listMappedDevices,
  listRoleChoices,
  mergeDevices,
  selectHomeId,
} from '../../domain/devices/device-roles';
import type { Permission } from '../../platform/permission';
import { createCoalescedTask } from '../coalesced-task';
import type { ServiceContext } from '../service-context';

export interface DeviceRegistryState extends DeviceCatalog {
  access: Permission;
  /** The outcome of the last home load. After a failure, the stored devices stay listed. */
  status: 'loading' | 'ready' | 'failed';
  homes: HomeSummary[];
  /** The selected home's devices, without the deleted ones. */
  devices: Device[];
  /** Kept live for mapped devices only. */
  states: DeviceStates;
  /** Whether each mapped device has been asked for its state since launch. */
  hasReadStates: boolean;
}

/** The user's homes, their devices with the mapped roles, and the devices' live states. */
export class DeviceRegistry {
  readonly store = createStore<DeviceRegistryState>(() => ({
    access: 'undetermined',
    status: 'loading',
    homes: [],
    homeId: null,
    knownDevices: [],
    devices: [],
    states: {},
    hasReadStates: false,
  }));
  readonly stateTracker: DeviceStateTracker;
  /** Loads the homes again. A platform failure ends up in `status` and `access`. */
  readonly refreshDevices = createCoalescedTask(() => this.loadHomes());
  private readonly mutex = new Mutex();

  constructor(
    private readonly dependencies: Pick<
      ServiceContext,
      'clock' | 'database' | 'homeClient' | 'settings' | 'tasks'
    >,
  ) {
    this.stateTracker = new DeviceStateTracker({ ...dependencies, store: this.store });
  }

  async start(): Promise<void> {
    const { database, homeClient, settings, tasks } = this.dependencies;
    this.setCatalog({
      knownDevices: await database.read(listDevices),
      homeId: settings.getSettings().homeId,
    });

    tasks.addSubscription(
      homeClient.subscribe((event) => {
        if (event.type === 'homesChanged') this.refreshIfPermitted();
        else this.stateTracker.handleReport(event.deviceId, event.changes);
      }),
    );
    tasks.runOnForeground('home_load_failed', () => this.refreshIfPermitted());
    settings.store.subscribe(({ isOnboarded }, previous) => {
      if (isOnboarded && !previous.isOnboarded) this.refreshIfPermitted();
    });
    this.refreshIfPermitted();
  }

  /** Shows the system's prompt, if it has not been answered yet, and loads the homes. */
  async requestAccess(): Promise<Permission> {
    // The load reports a refusal too, so this result adds nothing.
    await this.dependencies.homeClient.requestAccess();
    await this.refreshDevices();
    return this.store.getState().access;
  }

  async selectHome(homeId: string): Promise<void> {
    await this.dependencies.settings.updateSettings({ homeId });
    this.setCatalog({ ...this.store.getState(), homeId });
    this.observeMappedDevices();
  }

  /** Confirms or changes a role. Rejects if the device does not offer `role`. */
  setRole(deviceId: string, role: DeviceRole): Promise<void> {
    const { clock, database, settings } = this.dependencies;
    return this.mutex.runExclusive(async () => {
      const device = findDevice(this.store.getState(), deviceId);
      if (!device || !listRoleChoices(device).includes(role)) {
        throw new RangeError(`role "${role}" is not valid for deviceId "${deviceId}".`);
      }
      const knownDevices = this.store
        .getState()
        .knownDevices.map((other) =>
          other === device ? { ...device, role, isRoleConfirmed: true } : other,
        );
      if (role !== 'ignore') {
        await settings.updateSettings({
          homeId: device.homeId,
          homeTimeZoneId: clock.getTimeZone().id,
        });
      }
      await database.write((transaction) => replaceDevices(transaction, knownDevices));
      this.setCatalog({ ...this.store.getState(), knownDevices });
      this.observeMappedDevices();
    });
  }

  /** The first load shows the permission prompt, which must wait for onboarding. */
  private refreshIfPermitted(): void {
    const { settings, tasks } = this.dependencies;
    if (settings.getSettings().isOnboarded || this.store.getState().access !== 'undetermined') {
      tasks.runInBackground('home_load_failed', this.refreshDevices);
    }
  }

  private async loadHomes(): Promise<void> {
    const result = await this.dependencies.homeClient.listHomes();
    if (result.isOk()) await this.mutex.runExclusive(() => this.applyHomes(result.value));
    else if (result.error.code === 'denied')
      this.store.setState({ access: 'denied', status: 'failed' });
    else this.store.setState({ status: 'failed' });
  }

  private async applyHomes(homes: readonly Home[]): Promise<void> {
    const { database, settings } = this.dependencies;
    const previous = this.store.getState();
    const knownDevices = mergeDevices(previous.knownDevices, homes);
    const homeId = selectHomeId(homes, settings.getSettings().homeId);
    const haveDevicesChanged = !dequal(knownDevices, previous.knownDevices);
    if (haveDevicesChanged || homeId !== previous.homeId) this.setCatalog({ knownDevices, homeId });
    this.store.setState({
      access: 'granted',
      status: 'ready',
      homes: homes.map(({ id, name, hasHub, isAdministrator }) => ({
        id,
        name,
        hasHub,
        isAdministrator,
      })),
    });
    this.observeMappedDevices();
    if (haveDevicesChanged)
      await database.write((transaction) => replaceDevices(transaction, knownDevices));
  }

  private setCatalog({ knownDevices, homeId }: DeviceCatalog): void {
    this.store.setState({
      knownDevices,
      homeId,
      devices: listHomeDevices({ knownDevices, homeId }),
    });
  }

  /** Does not wait: an accessory can take many seconds to answer. */
  private observeMappedDevices(): void {
    const { homeClient, tasks } = this.dependencies;
    tasks.runInBackground('device_read_failed', async () => {
      const deviceIds = listMappedDevices(this.store.getState()).map((device) => device.id);
      await Promise.all([
        homeClient.observeDevices(deviceIds),
        ...deviceIds.map((deviceId) => this.stateTracker.readState(deviceId)),
      ]);
      this.store.setState({ hasReadStates: true });
    });
  }
}
