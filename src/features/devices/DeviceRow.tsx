import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { describeDeviceStatus, needsConfirmation } from './device-status';
import { DeviceIcon } from './DeviceIcon';
import { RoleChip } from './RoleChip';
import type { Device } from '../../domain/devices/device';
import { useFormatter } from '../../state/use-formatter';
import { useServices } from '../../state/use-services';
import { IconLabel } from '../../ui/IconLabel';
import { Text } from '../../ui/Text';
import { colors, spacing } from '../../ui/theme';
import type { PressHandler } from '../../ui/use-single-press';

interface DeviceRowProps {
  device: Device;
  isInBedroom: boolean;
  onRolePress: PressHandler;
}

export function DeviceRow({ device, isInBedroom, onRolePress }: DeviceRowProps): ReactNode {
  const { deviceRegistry } = useServices();
  const state = useStore(deviceRegistry.store, ({ states }) => states[device.id] ?? null);
  const formatter = useFormatter();
  const hasNarrowChip = !needsConfirmation(device) && device.role !== 'thermostat';

  return (
    <View role="group" aria-label={device.name} style={styles.row}>
      <DeviceIcon device={device} isOn={state?.power === 1} />
      <View style={styles.body}>
        <View style={[styles.labels, hasNarrowChip && styles.wideLabels]}>
          <Text variant="rowTitle">{device.name}</Text>
          {device.reachable ? (
            <Text variant="note">{describeDeviceStatus(device, state, formatter)}</Text>
          ) : (
            <IconLabel icon={WifiOff} color={colors.alert}>
              Unreachable
            </IconLabel>
          )}
        </View>
        <RoleChip device={device} isProminent={isInBedroom} onPress={onRolePress} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: 10.5 },
  // With large text, the chip moves below the labels.
  body: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
  labels: { flexGrow: 1, flexBasis: '41%' },
  wideLabels: { flexBasis: '60%' },
});
