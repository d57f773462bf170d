import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { listMappedDevices } from '../../../domain/devices/device-roles';
import { useDeviceCatalog } from '../../../state/use-device-catalog';
import { ROLE_ICONS } from '../../../ui/device-roles';
import { ListRow } from '../../../ui/ListRow';

export function NoActions({ onAdd }: { onAdd: () => void }): ReactNode {
  const hasMappedDevices = listMappedDevices(useDeviceCatalog()).length > 0;
  return hasMappedDevices ? (
    <ListRow
      icon={Plus}
      title="Choose a device"
      subtitle="A light, thermostat or fan"
      onPress={onAdd}
    />
  ) : (
    <ListRow
      hasChevron
      icon={ROLE_ICONS.light.icon}
      title="Go to Devices"
      subtitle="First, choose which devices to use"
      onPress={() => router.dismissTo('/devices')}
    />
  );
}
