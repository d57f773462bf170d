import Plug from 'lucide-react-native/icons/plug';
import Power from 'lucide-react-native/icons/power';
import Trash from 'lucide-react-native/icons/trash';
import Unplug from 'lucide-react-native/icons/unplug';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionChips } from './ActionChips';
import { describeDevice } from './device-text';
import {
  findLevelControl,
  getDeviceValue,
  listSetpoints,
} from '../../../src/domain/devices/device-state';
import { Slider } from '../../../src/ui/Slider';
import { colors, spacing } from '../../../src/ui/theme';
import type { DeviceFields, FakeDevice } from '../../fakes/fake-home-device';
import { useSimulator, useSimulatorFormatter } from '../use-simulator';

/** Operates one device as a person in the room would. */
export function DeviceControls({ device }: { device: FakeDevice }): ReactNode {
  const { home } = useSimulator().phone;
  const formatter = useSimulatorFormatter();
  const { id, state, reachable } = device;
  const isOn = Boolean(getDeviceValue(device, state));
  const control = findLevelControl(device) ?? listSetpoints(device, state)[0];
  const powerChange: DeviceFields = state.mode ? { mode: isOn ? 'off' : 'cool' } : { power: !isOn };

  return (
    <View style={styles.controls}>
      {control && isOn && reachable && (
        <Slider
          label={device.name}
          valueText={describeDevice(device, formatter)}
          value={state[control.characteristic] ?? control.range.min}
          min={Math.max(control.range.min, control.range.step)}
          max={control.range.max}
          step={control.range.step}
          onChange={(value) => home.changeDevice(id, { [control.characteristic]: value })}
        />
      )}
      <ActionChips
        actions={[
          {
            label: isOn ? 'Turn off' : 'Turn on',
            icon: Power,
            disabled: !reachable,
            onPress: () => home.changeDevice(id, powerChange),
          },
          {
            label: reachable ? 'Unplug' : 'Plug in',
            icon: reachable ? Unplug : Plug,
            onPress: () => home.setReachable(id, !reachable),
          },
          {
            label: 'Delete',
            icon: Trash,
            labelColor: colors.alert,
            onPress: () => home.removeDevice(id),
          },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({ controls: { gap: spacing.xxs, paddingBottom: spacing.sm } });
