import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import Shield from 'lucide-react-native/icons/shield';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { ExportRow } from './ExportRow';
import { SettingsSection } from './SettingsSection';
import { useDeleteData } from './use-delete-data';
import { useImportHistory } from '../../state/use-import-history';
import { useServices } from '../../state/use-services';
import { ImportStatus } from '../../ui/ImportStatus';
import { ListRow } from '../../ui/ListRow';
import { sizes, spacing } from '../../ui/theme';

export function DataSection(): ReactNode {
  const deleteData = useDeleteData();
  return (
    <SettingsSection title="Your data">
      <ImportRow />
      <ExportRow />
      <ListRow
        icon={Shield}
        title="Privacy"
        hasChevron
        onPress={() => router.navigate('/privacy')}
      />
      <ListRow icon={Trash} title="Delete data" isDestructive onPress={deleteData} />
    </SettingsSection>
  );
}

function ImportRow(): ReactNode {
  const importState = useStore(useServices().historyImporter.store);
  const importHistory = useImportHistory();
  return (
    <>
      <ListRow
        icon={Download}
        title="Import past nights"
        value="From Health"
        onPress={importHistory}
      />
      {importState.status !== 'idle' && (
        <View style={styles.importStatus}>
          <ImportStatus {...importState} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  importStatus: { paddingLeft: sizes.icon + spacing.sm, paddingBottom: spacing.md },
});
