import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useImportHistory } from '../../state/use-import-history';
import { useServices } from '../../state/use-services';
import { Button } from '../../ui/Button';

export function ImportButton(): ReactNode {
  const status = useStore(useServices().historyImporter.store, (state) => state.status);
  const importHistory = useImportHistory();
  return (
    <Button
      label="Import past nights from Health"
      variant="text"
      isLoading={status === 'importing'}
      onPress={importHistory}
    />
  );
}
