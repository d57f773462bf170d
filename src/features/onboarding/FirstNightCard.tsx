import BatteryCharging from 'lucide-react-native/icons/battery-charging';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { useServices } from '../../state/use-services';
import { Card } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { ImportStatus } from '../../ui/ImportStatus';
import { ListRow } from '../../ui/ListRow';
import { Separator } from '../../ui/Separator';
import { spacing } from '../../ui/theme';

/** Says where the phone spends the night, and offers the import, which continues past onboarding. */
export function FirstNightCard(): ReactNode {
  const { historyImporter } = useServices();
  const importState = useStore(historyImporter.store);
  const { status } = importState;

  return (
    <Card style={styles.card}>
      <ListRow
        icon={BatteryCharging}
        title="Keep your iPhone by the bed"
        subtitle="It stays open and charging all night."
      />
      <Separator />
      <ListRow
        icon={Download}
        title="Import past nights"
        subtitle={
          status === 'idle' ? 'Up to a year, from Health.' : <ImportStatus {...importState} />
        }
        trailing={
          (status === 'idle' || status === 'failed') && (
            <Chip
              label="Import"
              aria-label="Import past nights"
              onPress={() => historyImporter.importHistory()}
            />
          )
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { marginTop: spacing.sm, paddingVertical: 0 } });
