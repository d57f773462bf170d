import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';

import { needsConfirmation } from './device-status';
import type { Device } from '../../domain/devices/device';
import { capitalizeText } from '../../domain/format/text-format';
import { Chip, type ChipProps } from '../../ui/Chip';
import type { PressHandler } from '../../ui/use-single-press';

interface RoleChipProps {
  device: Device;
  /** Whether a suggestion stands out. */
  isProminent: boolean;
  onPress: PressHandler;
}

export function RoleChip({ device, isProminent, onPress }: RoleChipProps): ReactNode {
  const appearance = getAppearance(device, isProminent);
  return (
    <Chip
      aria-label={`${device.name}: ${appearance.label}`}
      accessibilityHint={needsConfirmation(device) ? undefined : 'Changes how it is used'}
      onPress={onPress}
      {...appearance}
    />
  );
}

function getAppearance(device: Device, isProminent: boolean): ChipProps {
  if (needsConfirmation(device)) {
    const variant = isProminent ? 'prominent' : 'outlined';
    return { label: `Use as ${device.suggestedRole}`, variant };
  }
  const label = capitalizeText(device.role);
  return device.role === 'ignore'
    ? { label, variant: 'outlined', trailingIcon: ChevronDown }
    : { label, icon: Check };
}
