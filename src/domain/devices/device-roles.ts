import type { Device, DeviceCatalog, DeviceKind, DeviceRole, Home, ServiceType } from './device';

const KIND_BY_SERVICE_TYPE: Record<ServiceType, DeviceKind> = {
  lightbulb: 'light',
  fan: 'fan',
  airPurifier: 'fan',
  thermostat: 'thermostat',
  heaterCooler: 'thermostat',
  outlet: 'other',
  switch: 'other',
};

/** The roles that the user can choose for a device. An outlet or switch has power only. */
export function listRoleChoices({ kind }: Pick<Device, 'kind'>): DeviceRole[] {
  return kind === 'other' ? ['light', 'fan', 'ignore'] : [kind, 'ignore'];
}

/** The devices that exist in the selected home. */
export function listHomeDevices({ knownDevices, homeId }: DeviceCatalog): Device[] {
  return knownDevices.filter((device) => device.homeId === homeId && !device.isDeleted);
}

/** The devices that recipes can use. */
export function listMappedDevices(catalog: DeviceCatalog): Device[] {
  return listHomeDevices(catalog).filter((device) => device.role !== 'ignore');
}

export function findDevice(
  { knownDevices }: DeviceCatalog,
  deviceId: string | null,
): Device | null {
  return knownDevices.find((device) => device.id === deviceId) ?? null;
}

/** Applies a successful home load: roles are kept, and a device that it omits becomes deleted. */
export function mergeDevices(knownDevices: readonly Device[], homes: readonly Home[]): Device[] {
  const devices = new Map(
    knownDevices.map((device) => [device.id, { ...device, isDeleted: true }]),
  );
  for (const home of homes) {
    for (const service of home.services) {
      const kind = KIND_BY_SERVICE_TYPE[service.serviceType];
      const knownDevice = devices.get(service.id);
      devices.set(service.id, {
        ...service,
        homeId: home.id,
        kind,
        suggestedRole: kind === 'other' ? 'ignore' : kind,
        role: knownDevice?.role ?? 'ignore',
        isRoleConfirmed: knownDevice?.isRoleConfirmed ?? false,
        isDeleted: false,
      });
    }
  }
  return [...devices.values()];
}

/** The user's choice while that home exists, or else the first home that has devices. */
export function selectHomeId(homes: readonly Home[], chosenHomeId: string | null): string | null {
  const home =
    homes.find(({ id }) => id === chosenHomeId) ??
    homes.find(({ services }) => services.length > 0) ??
    homes[0];
  return home?.id ?? null;
}
