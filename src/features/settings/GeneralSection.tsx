import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Thermometer from 'lucide-react-native/icons/thermometer';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { HealthAccessRow, HomeAccessRow } from './AccessRows';
import { SettingsSection } from './SettingsSection';
import { useRestorePurchases } from '../../state/use-restore-purchases';
import { useSettings } from '../../state/use-settings';
import { useUpdateSettings } from '../../state/use-update-settings';
import { ListRow } from '../../ui/ListRow';
import { SegmentedControl } from '../../ui/SegmentedControl';

const TEMPERATURE_UNITS = [
  { value: 'C', label: '°C', accessibilityLabel: 'Celsius' },
  { value: 'F', label: '°F', accessibilityLabel: 'Fahrenheit' },
] as const;

export function GeneralSection(): ReactNode {
  const { tempUnit } = useSettings();
  const updateSettings = useUpdateSettings();
  const { restorePurchases, isRestoring } = useRestorePurchases();
  return (
    <SettingsSection>
      <ListRow
        icon={Thermometer}
        title="Temperature"
        trailing={
          <SegmentedControl
            label="Temperature unit"
            options={TEMPERATURE_UNITS}
            value={tempUnit}
            onChange={(value) => updateSettings({ tempUnit: value })}
            style={styles.unitControl}
          />
        }
      />
      <HealthAccessRow />
      <HomeAccessRow />
      <ListRow
        icon={RotateCcw}
        title="Restore purchases"
        value={isRestoring ? 'Restoring…' : undefined}
        onPress={restorePurchases}
      />
    </SettingsSection>
  );
}

// Without a width, iOS stretches the control across the row, which moves it below the title.
const styles = StyleSheet.create({ unitControl: { width: 108 } });
