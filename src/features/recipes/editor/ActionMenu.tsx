import Power from 'lucide-react-native/icons/power';
import PowerOff from 'lucide-react-native/icons/power-off';
import Repeat from 'lucide-react-native/icons/repeat';
import Sun from 'lucide-react-native/icons/sun';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { type ActionMode, changeActionMode, getActionMode, listActionModes } from './action-modes';
import { useValueFormat } from './use-value-format';
import type { Device } from '../../../domain/devices/device';
import { listMappedDevices } from '../../../domain/devices/device-roles';
import type { ActionDraft } from '../../../domain/recipes/recipe-draft';
import { useDeviceCatalog } from '../../../state/use-device-catalog';
import { type Choice, ChoiceSheet } from '../../../ui/ChoiceSheet';
import { ROLE_ICONS } from '../../../ui/device-roles';

const MODE_CHOICES: Record<ActionMode, Pick<Choice<never>, 'label' | 'icon'>> = {
  brightness: { label: 'Set brightness', icon: Sun },
  fanSpeed: { label: 'Set speed', icon: ROLE_ICONS.fan.icon },
  targetTemp: { label: 'Set temperature', icon: ROLE_ICONS.thermostat.icon },
  turnOn: { label: 'Turn on', icon: Power },
  turnOff: { label: 'Turn off', icon: PowerOff },
};

interface ActionMenuProps {
  row: ActionDraft;
  device: Device;
  onChange: (row: ActionDraft) => void;
  onChangeDevice: () => void;
  onRemove: () => void;
  onClose: () => void;
}

export function ActionMenu({
  row,
  device,
  onChange,
  onChangeDevice,
  onRemove,
  onClose,
}: ActionMenuProps): ReactNode {
  const format = useValueFormat();
  const isMapped = listMappedDevices(useDeviceCatalog()).includes(device);
  const otherModes = isMapped
    ? listActionModes(device).filter((mode) => mode !== getActionMode(row))
    : [];

  return (
    <ChoiceSheet
      title={device.name}
      options={[
        ...otherModes.map((mode) => ({
          ...MODE_CHOICES[mode],
          color: ROLE_ICONS[device.role].color,
          value: () => onChange(changeActionMode(row, mode, device, format)),
        })),
        { label: 'Change device', icon: Repeat, value: onChangeDevice },
        { label: 'Remove action', icon: Trash, isDestructive: true, value: onRemove },
      ]}
      onSelect={(runCommand) => runCommand()}
      onClose={onClose}
    />
  );
}
