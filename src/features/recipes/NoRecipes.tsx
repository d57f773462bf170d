import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { listMappedDevices } from '../../domain/devices/device-roles';
import { useDeviceCatalog } from '../../state/use-device-catalog';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';

const MESSAGE = 'Link a sleep stage to a light, thermostat or\u00A0fan.';

export function NoRecipes(): ReactNode {
  const hasMappedDevices = listMappedDevices(useDeviceCatalog()).length > 0;
  return (
    <EmptyState
      artwork="empty-recipes"
      title="No recipes yet"
      message={hasMappedDevices ? MESSAGE : `${MESSAGE} First, choose which devices to use.`}
    >
      {!hasMappedDevices && (
        <Button
          label="Go to Devices"
          variant="secondary"
          onPress={() => router.navigate('/devices')}
        />
      )}
    </EmptyState>
  );
}
