import Heart from 'lucide-react-native/icons/heart';
import House from 'lucide-react-native/icons/house';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import type { Permission } from '../../platform/permission';
import type { HealthAccess } from '../../services/health/health-access-monitor';
import { useHealthAccess } from '../../state/use-health-access';
import { useNativeControls } from '../../state/use-native-controls';
import { useServices } from '../../state/use-services';
import { ACCESS_NOTICES } from '../../ui/AccessNotice';
import { ListRow } from '../../ui/ListRow';

const HEALTH_ACCESS_LABELS: Record<HealthAccess, string> = {
  unknown: 'Unknown',
  receiving: 'Receiving data',
  no_data: 'No data found',
};

const HOME_ACCESS_LABELS: Record<Permission, string> = {
  undetermined: 'Unknown',
  granted: 'Allowed',
  denied: 'Off',
};

export function HealthAccessRow(): ReactNode {
  const { phoneSystem } = useServices();
  const { showDialog } = useNativeControls();
  const access = useHealthAccess();

  // The app's own page in Settings has no switch for Health, so the dialog gives the path first.
  const explainAccess = async (): Promise<void> => {
    const { cause, settingsPath } = ACCESS_NOTICES.health;
    const instruction = `Choose what Sleep Home reads in Settings, under ${settingsPath}.`;
    const isConfirmed = await showDialog({
      title: 'Health access',
      message: access === 'no_data' ? `${cause} ${instruction}` : instruction,
      actions: [{ value: true, label: 'Open Settings' }],
      cancelLabel: 'Not now',
    });
    if (isConfirmed) await phoneSystem.openSettings();
  };

  return (
    <ListRow
      icon={Heart}
      title="Health access"
      value={HEALTH_ACCESS_LABELS[access]}
      hasChevron
      onPress={explainAccess}
    />
  );
}

export function HomeAccessRow(): ReactNode {
  const { deviceRegistry, phoneSystem } = useServices();
  const access = useStore(deviceRegistry.store, (state) => state.access);
  return (
    <ListRow
      icon={House}
      title="Home access"
      value={HOME_ACCESS_LABELS[access]}
      hasChevron
      onPress={() => phoneSystem.openSettings()}
    />
  );
}
