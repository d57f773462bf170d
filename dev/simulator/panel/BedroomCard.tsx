import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BedroomScene } from './BedroomScene';
import { describeDevice } from './device-text';
import { useDevice } from './use-device';
import type { DeviceRole } from '../../../src/domain/devices/device';
import { Card } from '../../../src/ui/Card';
import { ROLE_ICONS } from '../../../src/ui/device-roles';
import { IconLabel } from '../../../src/ui/IconLabel';
import { Text } from '../../../src/ui/Text';
import { spacing } from '../../../src/ui/theme';
import { useSimulatorFormatter } from '../use-simulator';

export function BedroomCard(): ReactNode {
  return (
    <Card style={styles.card}>
      <BedroomScene />
      <View style={styles.readouts}>
        <DeviceReadout deviceId="lamp" deviceRole="light" label="Lamp" />
        <DeviceReadout deviceId="thermostat" deviceRole="thermostat" label="Thermostat" />
        <DeviceReadout deviceId="fan" deviceRole="fan" label="Fan" />
      </View>
    </Card>
  );
}

interface DeviceReadoutProps {
  deviceId: string;
  deviceRole: DeviceRole;
  label: string;
}

function DeviceReadout({ deviceId, deviceRole, label }: DeviceReadoutProps): ReactNode {
  const device = useDevice(deviceId);
  const formatter = useSimulatorFormatter();
  const { icon, color } = ROLE_ICONS[deviceRole];
  return (
    <View accessible style={styles.readout}>
      <Text testID={`${deviceId}-readout`} variant="sectionTitle">
        {device ? describeDevice(device, formatter) : 'Deleted'}
      </Text>
      <IconLabel icon={icon} iconColor={color} variant="caption">
        {label}
      </IconLabel>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  readouts: { flexDirection: 'row', paddingVertical: spacing.sm, paddingHorizontal: spacing.xs },
  readout: { flex: 1, alignItems: 'center' },
});
