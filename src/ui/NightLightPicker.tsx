import type { ReactNode } from 'react';

import { ChoiceSheet } from './ChoiceSheet';
import { ROLE_ICONS } from './device-roles';
import type { Device } from '../domain/devices/device';
import { NIGHT_LIGHT_DURATION_MS, NIGHT_LIGHT_PERCENT } from '../domain/devices/night-light';
import { MINUTE_MS } from '../domain/time/duration';

interface NightLightPickerProps {
  lamps: readonly Device[];
  selectedLamp: Device | null;
  onSelect: (deviceId: string) => unknown;
  onClose: () => void;
}

export function NightLightPicker({
  lamps,
  selectedLamp,
  ...props
}: NightLightPickerProps): ReactNode {
  return (
    <ChoiceSheet
      title="Choose your night light"
      message={`One tap on the bedside screen turns it on at ${NIGHT_LIGHT_PERCENT}% for ${NIGHT_LIGHT_DURATION_MS / MINUTE_MS} minutes.`}
      options={lamps.map(({ id, name, room }) => ({
        value: id,
        label: name,
        description: room,
        ...ROLE_ICONS.light,
      }))}
      selectedValue={selectedLamp?.id}
      {...props}
    />
  );
}
