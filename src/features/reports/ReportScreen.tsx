import { router, useLocalSearchParams } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';

import { LockedReports } from './LockedReports';
import { formatReportTitle } from './report-title';
import { ReportContent } from './ReportContent';
import { ReportFooter } from './ReportFooter';
import { useReport } from './use-report';
import { useFormatter } from '../../state/use-formatter';
import { useIsUnlocked } from '../../state/use-paywall-gate';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { ErrorState } from '../../ui/ErrorState';
import { IconButton } from '../../ui/IconButton';
import { LoadingState } from '../../ui/LoadingState';
import { Screen } from '../../ui/Screen';
import { Toolbar } from '../../ui/Toolbar';

export function ReportScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const formatter = useFormatter();
  const isUnlocked = useIsUnlocked('weeklyReports');
  const { data: report, isError, refetch } = useReport(id);
  if (!isUnlocked) return <LockedReports />;

  const renderContent = (): ReactNode => {
    if (isError) return <ErrorState title="This report didn’t load" onRetry={() => refetch()} />;
    if (report === undefined) return <LoadingState label="Loading your report" />;
    if (report === null) {
      return (
        <EmptyState
          artwork="empty-report"
          title="This report isn’t here"
          message="It may have been deleted with your data."
        >
          <Button label="See all reports" variant="secondary" onPress={openReportList} />
        </EmptyState>
      );
    }
    return (
      <>
        <ReportContent report={report} />
        <ReportFooter report={report} onRegenerated={refetch} />
      </>
    );
  };

  return (
    <Screen
      toolbar={
        <Toolbar
          title={report ? formatReportTitle(report, formatter) : 'Weekly report'}
          trailing={<IconButton icon={CalendarDays} label="All reports" onPress={openReportList} />}
        />
      }
    >
      {renderContent()}
    </Screen>
  );
}

/** Returns to the list if it is in the stack, and replaces the report with it otherwise. */
function openReportList(): void {
  router.dismissTo('/reports');
}
