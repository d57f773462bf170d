import LampCeiling from 'lucide-react-native/icons/lamp-ceiling';
import LampDesk from 'lucide-react-native/icons/lamp-desk';
import LampFloor from 'lucide-react-native/icons/lamp-floor';
import type { ReactNode } from 'react';

import type { Device } from '../../domain/devices/device';
import { getDisplayRole } from '../../domain/devices/device-noun';
import { ROLE_ICONS } from '../../ui/device-roles';
import { IconTile } from '../../ui/IconTile';
import { colors } from '../../ui/theme';

/** HomeKit does not expose the icon that the user chose in the Home app. */
const LIGHT_ICONS = [
  { namePattern: /ceiling|pendant/i, icon: LampCeiling },
  { namePattern: /desk|reading/i, icon: LampDesk },
  { namePattern: /floor/i, icon: LampFloor },
];

export function DeviceIcon({ device, isOn }: { device: Device; isOn: boolean }): ReactNode {
  const role = getDisplayRole(device);
  const isLight = role === 'light';
  const isReady = device.role !== 'ignore' && device.reachable;
  const { icon } =
    LIGHT_ICONS.find(({ namePattern }) => isLight && namePattern.test(device.name)) ??
    ROLE_ICONS[role];
  return (
    <IconTile
      icon={icon}
      color={isReady ? ROLE_ICONS[role].color : colors.tertiary}
      hasGlow={isReady && isLight && isOn}
    />
  );
}
