import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { useStore } from 'zustand';

import { useImportHistory } from '../../state/use-import-history';
import { useServices } from '../../state/use-services';
import { Card } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { ImportStatus } from '../../ui/ImportStatus';
import { spacing } from '../../ui/theme';

/** Shown while an import runs, and after one that failed or found nothing. */
export function ImportCard({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  const importState = useStore(useServices().historyImporter.store);
  const importHistory = useImportHistory();
  const { status, nightCount } = importState;
  if (status === 'idle' || (status === 'finished' && nightCount > 0)) return null;
  return (
    <Card style={[styles.card, style]}>
      <ImportStatus {...importState} />
      {status === 'failed' && <Chip label="Try again" onPress={importHistory} />}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.sm } });
