import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeDevice } from './device-text';
import { DeviceControls } from './DeviceControls';
import { Icon } from '../../../src/ui/Icon';
import { ListRow } from '../../../src/ui/ListRow';
import { Separator } from '../../../src/ui/Separator';
import { sizes } from '../../../src/ui/theme';
import { useSimulatorFormatter, useSimulatorState } from '../use-simulator';

export function DeviceList(): ReactNode {
  const devices = useSimulatorState(({ world }) => world.devices);
  const formatter = useSimulatorFormatter();
  const [expandedId, setExpandedId] = useState<string | null>('lamp');
  return (
    <View>
      {devices.map((device, index) => {
        const isExpanded = device.id === expandedId;
        return (
          <View key={device.id}>
            {index > 0 && <Separator />}
            <ListRow
              title={device.name}
              value={describeDevice(device, formatter)}
              trailing={<Icon icon={isExpanded ? ChevronUp : ChevronDown} size={sizes.smallIcon} />}
              aria-expanded={isExpanded}
              onPress={() => setExpandedId(isExpanded ? null : device.id)}
              style={styles.row}
            />
            {isExpanded && <DeviceControls device={device} />}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({ row: { minHeight: sizes.touchTarget } });
