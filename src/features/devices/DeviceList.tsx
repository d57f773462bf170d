import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { needsConfirmation } from './device-status';
import { DeviceRow } from './DeviceRow';
import { ReadySummary } from './ReadySummary';
import { RoleSheet } from './RoleSheet';
import { groupByRoom } from './rooms';
import type { Device, DeviceRole } from '../../domain/devices/device';
import { formatCount } from '../../domain/format/text-format';
import { useRunAction } from '../../state/use-run-action';
import { useServices } from '../../state/use-services';
import { playHaptic } from '../../ui/haptics';
import { ListScreen } from '../../ui/ListScreen';
import { SectionHeader } from '../../ui/SectionHeader';
import { Separator } from '../../ui/Separator';
import { spacing } from '../../ui/theme';

interface DeviceListProps {
  devices: readonly Device[];
  header: ReactNode;
  /** The last home load failed, so the ready count is unknown. */
  isStale: boolean;
}

export function DeviceList({ devices, header, isStale }: DeviceListProps): ReactNode {
  const { deviceRegistry } = useServices();
  const runAction = useRunAction();
  const [editedDevice, setEditedDevice] = useState<Device | null>(null);
  const rooms = useMemo(() => groupByRoom(devices), [devices]);

  const saveRole = ({ id }: Device, role: DeviceRole): Promise<boolean> =>
    runAction('role_save_failed', () => deviceRegistry.setRole(id, role));

  const handleRolePress = async (device: Device): Promise<void> => {
    if (!needsConfirmation(device)) setEditedDevice(device);
    else if (await saveRole(device, device.suggestedRole)) playHaptic('success');
  };

  return (
    <>
      <ListScreen
        header={
          <>
            {header}
            {!isStale && <ReadySummary rooms={rooms} />}
          </>
        }
        data={rooms.flatMap((room) => room.devices.map((device) => ({ room, device })))}
        keyExtractor={({ device }) => device.id}
        renderItem={({ item: { room, device } }) => (
          <>
            {device === room.devices[0] ? (
              <SectionHeader
                title={room.name}
                detail={formatCount(room.devices.length, 'device')}
                style={styles.roomHeader}
              />
            ) : (
              <Separator />
            )}
            <DeviceRow
              device={device}
              isInBedroom={room.isLikelyBedroom}
              onRolePress={() => handleRolePress(device)}
            />
          </>
        )}
      />
      {editedDevice && (
        <RoleSheet
          device={editedDevice}
          onSelect={(role) => saveRole(editedDevice, role)}
          onClose={() => setEditedDevice(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  roomHeader: { marginTop: spacing.xs, marginBottom: -spacing.xxs },
});
