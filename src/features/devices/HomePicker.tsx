import ChevronDown from 'lucide-react-native/icons/chevron-down';
import House from 'lucide-react-native/icons/house';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { listHomeDevices } from '../../domain/devices/device-roles';
import { formatCount } from '../../domain/format/text-format';
import { useDeviceCatalog } from '../../state/use-device-catalog';
import { useRunAction } from '../../state/use-run-action';
import { useServices } from '../../state/use-services';
import { Chip } from '../../ui/Chip';
import { ChoiceSheet } from '../../ui/ChoiceSheet';
import { spacing } from '../../ui/theme';

/** Renders nothing unless the user has several homes. */
export function HomePicker(): ReactNode {
  const { deviceRegistry } = useServices();
  const homes = useStore(deviceRegistry.store, (state) => state.homes);
  const { homeId, knownDevices } = useDeviceCatalog();
  const runAction = useRunAction();
  const [isOpen, setIsOpen] = useState(false);

  const selectedHome = homes.find((home) => home.id === homeId);
  if (!selectedHome || homes.length === 1) return null;

  return (
    <>
      <Chip
        label={selectedHome.name}
        aria-label={`Home: ${selectedHome.name}`}
        icon={House}
        trailingIcon={ChevronDown}
        onPress={() => setIsOpen(true)}
        style={styles.chip}
      />
      {isOpen && (
        <ChoiceSheet
          title="Where do you sleep?"
          message="Recipes change devices in this home only."
          options={homes.map(({ id, name }) => ({
            value: id,
            label: name,
            description: formatCount(
              listHomeDevices({ homeId: id, knownDevices }).length,
              'device',
            ),
            icon: House,
          }))}
          selectedValue={selectedHome.id}
          onSelect={(id) => runAction('home_select_failed', () => deviceRegistry.selectHome(id))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ chip: { alignSelf: 'flex-start', marginTop: spacing.sm } });
