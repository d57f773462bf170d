import FileBraces from 'lucide-react-native/icons/file-braces';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Share from 'lucide-react-native/icons/share';
import { type ReactNode, useState } from 'react';

import type { ExportFormat } from '../../services/export/data-exporter';
import { useServices } from '../../state/use-services';
import { type Choice, ChoiceSheet } from '../../ui/ChoiceSheet';
import { ListRow } from '../../ui/ListRow';
import { showErrorToast } from '../../ui/toasts';

const FORMATS: readonly Choice<ExportFormat>[] = [
  {
    value: 'csv',
    label: 'CSV',
    description: 'Your nights, for a spreadsheet',
    icon: FileSpreadsheet,
  },
  {
    value: 'json',
    label: 'JSON',
    description: 'Everything that Sleep Home stores',
    icon: FileBraces,
  },
];

export function ExportRow(): ReactNode {
  const { dataExporter, errorReporter } = useServices();
  const [status, setStatus] = useState<'idle' | 'choosing' | 'exporting'>('idle');

  const exportData = async (format: ExportFormat): Promise<void> => {
    setStatus('exporting');
    const result = await dataExporter.exportData(format);
    setStatus('idle');
    if (result.isOk()) return;
    errorReporter.reportError('export_failed', result.error);
    showErrorToast('Couldn’t export your data', 'Check your iPhone’s free storage and try again.');
  };

  return (
    <>
      <ListRow
        icon={Share}
        title="Export data"
        value={status === 'exporting' ? 'Exporting…' : 'CSV or JSON'}
        hasChevron
        disabled={status === 'exporting'}
        onPress={() => setStatus('choosing')}
      />
      {status === 'choosing' && (
        <ChoiceSheet
          title="Export data"
          message="It holds health data, so share it with care."
          options={FORMATS}
          onSelect={exportData}
          onClose={() => setStatus('idle')}
        />
      )}
    </>
  );
}
