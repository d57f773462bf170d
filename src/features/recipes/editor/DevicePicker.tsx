import type { ReactNode } from 'react';

import type { Device } from '../../../domain/devices/device';
import { listMappedDevices } from '../../../domain/devices/device-roles';
import { useDeviceCatalog } from '../../../state/use-device-catalog';
import { ChoiceSheet } from '../../../ui/ChoiceSheet';
import { ROLE_ICONS } from '../../../ui/device-roles';

interface DevicePickerProps {
  usedDeviceIds: readonly string[];
  onSelect: (device: Device) => void;
  onClose: () => void;
}

export function DevicePicker({ usedDeviceIds, ...props }: DevicePickerProps): ReactNode {
  const devices = listMappedDevices(useDeviceCatalog()).filter(
    ({ id }) => !usedDeviceIds.includes(id),
  );
  return (
    <ChoiceSheet
      title={devices.length > 0 ? 'Choose a device' : 'No other devices'}
      message="To see a device here, give it a role in Devices."
      options={devices.map((device) => ({
        value: device,
        label: device.name,
        description: device.reachable ? device.room : `${device.room} · unreachable`,
        ...ROLE_ICONS[device.role],
      }))}
      {...props}
    />
  );
}
