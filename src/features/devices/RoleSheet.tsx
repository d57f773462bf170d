import type { ReactNode } from 'react';

import type { Device, DeviceRole } from '../../domain/devices/device';
import { listRoleChoices } from '../../domain/devices/device-roles';
import { findLevelControl } from '../../domain/devices/device-state';
import { capitalizeText } from '../../domain/format/text-format';
import { ChoiceSheet } from '../../ui/ChoiceSheet';
import { ROLE_ICONS } from '../../ui/device-roles';

interface RoleSheetProps {
  device: Device;
  onSelect: (role: DeviceRole) => unknown;
  onClose: () => void;
}

export function RoleSheet({ device, ...props }: RoleSheetProps): ReactNode {
  return (
    <ChoiceSheet
      title={device.name}
      message={device.kind === 'other' ? 'What does it switch on and off?' : undefined}
      options={listRoleChoices(device).map((role) => ({
        value: role,
        label: capitalizeText(role),
        description: describeRole(device, role),
        ...ROLE_ICONS[role],
      }))}
      selectedValue={device.role}
      {...props}
    />
  );
}

function describeRole(device: Device, role: DeviceRole): string {
  if (role === 'ignore') return 'Sleep Home leaves it alone';
  if (role === 'thermostat') return 'Recipes can set its temperature';
  if (!findLevelControl(device)) return 'Recipes can turn it on and off';
  return `Recipes can set its ${role === 'light' ? 'brightness' : 'speed'} and power`;
}
