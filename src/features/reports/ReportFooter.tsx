import Lock from 'lucide-react-native/icons/lock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCount } from '../../domain/format/text-format';
import type { WeeklyReport } from '../../domain/reports/weekly-report';
import { useRunAction } from '../../state/use-run-action';
import { useServices } from '../../state/use-services';
import { Button } from '../../ui/Button';
import { IconLabel } from '../../ui/IconLabel';
import { colors, spacing } from '../../ui/theme';
import { showSuccessToast } from '../../ui/toasts';

interface ReportFooterProps {
  report: WeeklyReport;
  onRegenerated: () => Promise<unknown>;
}

export function ReportFooter({ report, onRegenerated }: ReportFooterProps): ReactNode {
  const { reportGenerator } = useServices();
  const runAction = useRunAction();

  const regenerateReport = (): Promise<boolean> =>
    runAction('report_regenerate_failed', async () => {
      await reportGenerator.regenerateReport(report.id);
      await onRegenerated();
      // The same nights give the same text, so nothing else may show that the tap worked.
      showSuccessToast('Report is up to date');
    });

  return (
    <View style={styles.footer}>
      <Button label="Regenerate" variant="secondary" icon={RefreshCw} onPress={regenerateReport} />
      <IconLabel icon={Lock} variant="caption" color={colors.tertiary} isCentered>
        {report.recommendations.length > 0
          ? `Written on your iPhone from ${formatCount(report.nightCount, 'night')}`
          : 'Reports are written on your iPhone'}
      </IconLabel>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.sm, marginTop: 'auto', paddingTop: spacing.xs },
});
